import { App } from '@akin/app/src/App';
import type { Capabilities } from '@akin/app/src/services/capabilities';
import {
  configure,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import { createAccountDoubles } from './accountDoubles';
import { createCatalogueDoubles } from './catalogueDoubles';
import { createCoreDoubles } from './coreDoubles';
import { createListeningDoubles } from './listeningDoubles';

// Screens wait for real decoding and analysis.
configure({ asyncUtilTimeout: 100_000 });

/** One phone. Pass the same object to `renderApp` again to relaunch the app on it. */
export function createTestCapabilities<
  Overrides extends Partial<Capabilities> = object,
>(overrides?: Overrides) {
  return Object.assign(
    {
      ...createCoreDoubles(),
      ...createListeningDoubles(),
      ...createAccountDoubles(),
      ...createCatalogueDoubles(),
    },
    overrides,
  );
}

export type TestCapabilities = ReturnType<
  typeof createTestCapabilities<object>
>;

/** Launches the whole app on Home and returns its capabilities. */
export async function renderApp(
  capabilities: TestCapabilities = createTestCapabilities(),
) {
  await renderAsync(<App capabilities={capabilities} />);
  return capabilities;
}

/** Waits until the button named `name` is enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}
