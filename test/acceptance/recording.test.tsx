import { screen } from '@testing-library/react-native';

import {
  listStoredTracks,
  openRecordScreen,
  startRecording,
} from '../app/listeningSteps';
import { createTestCapabilities, pressButton } from '../app/renderApp';

it('acceptance check 3: with the microphone refused, Record explains, links to the settings and creates no track', async () => {
  const phone = createTestCapabilities();
  phone.microphonePermission.status = 'denied';

  await openRecordScreen(phone);
  await pressButton('Open Settings');

  expect(screen.getByText(/^Akin needs the microphone/)).toBeOnTheScreen();
  expect(phone.microphonePermission.openSettings).toHaveBeenCalledTimes(1);
  expect(await listStoredTracks(phone)).toEqual([]);
});

it('acceptance check 4: a take stopped at 6 seconds cannot be kept, and a hint gives the minimum', async () => {
  await startRecording(await openRecordScreen(), 6000);

  await pressButton('Stop');

  expect(
    await screen.findByText('Too short to keep. Record at least 10 seconds.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep' })).toBeDisabled();
});
