import { createServices } from '@akin/app/src/services/createServices';
import type { ComparisonResult } from '@akin/engine';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { signInWithBalance } from '../server/checkServer';
import type { TestServer, TestUser } from '../server/testServer';
import { createConnectedPhone } from './connectedPhone';
import { createPhoneWithResult } from './listeningSteps';
import { pressButton, renderApp, type TestCapabilities } from './renderApp';
import { createResult } from './resultFixtures';

export const HUMMED_SONG_A: Partial<ComparisonResult> = {
  trackA: { ...createResult().trackA, isSoloMelody: true },
};

/** Launches a phone that reaches `server` and holds one comparison, and opens its Results. */
export async function openConnectedResults(
  server: TestServer,
  user?: TestUser,
  result?: Partial<ComparisonResult>,
) {
  const phone = await createConnectedPhone(
    server,
    user,
    await createPhoneWithResult(result),
  );
  await renderApp(phone);
  await pressButton(/^Paper Lanterns and/);
  return phone;
}

/** Opens Catalogue check from Results, signed in with `checkBalance`. */
export async function openCheckForm(
  server: TestServer,
  checkBalance = 1,
  result?: Partial<ComparisonResult>,
) {
  const user = await signInWithBalance(server, checkBalance);
  const phone = await openConnectedResults(server, user, result);
  await pressButton(/^Catalogue check/);
  await screen.findByText(/^[\d,]+ songs?$/);
  return { phone, user };
}

export async function giveConsent() {
  await fireEventAsync.press(
    await screen.findByRole('checkbox', { checked: false }),
  );
}

export async function startSearch() {
  await giveConsent();
  await pressButton('Search for 1 check');
}

/** Makes the next upload stop at 40% until it is aborted. */
export function stallNextUpload({ fileTransfer }: TestCapabilities) {
  jest
    .spyOn(fileTransfer, 'uploadFile')
    .mockImplementationOnce(({ onProgress, signal }) => {
      onProgress(0.4);
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    });
}

export async function listSavedChecks(phone: TestCapabilities) {
  const { checks } = createServices(phone);
  return checks.getRecords(await checks.listIds());
}

/** Waits for the results of the fixed catalogue. */
export function findResults() {
  return screen.findByText(/^6 songs like/);
}
