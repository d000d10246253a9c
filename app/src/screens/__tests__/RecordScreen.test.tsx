import { changeAppState } from '@akin/test/app/appState';
import {
  keepTake,
  listStoredTracks,
  openRecordScreen,
  startRecording,
} from '@akin/test/app/listeningSteps';
import { createTestCapabilities, pressButton } from '@akin/test/app/renderApp';
import { createAudioFile, SONG_A_PATH } from '@akin/test/app/storedComparisons';
import { createSilence } from '@akin/test/audio/synthesis';
import { act, screen } from '@testing-library/react-native';

import { StorageFullError } from '../../services/capabilities/storageFullError';

async function recordTake({ takePath = SONG_A_PATH, levelDb = -12 } = {}) {
  const phone = await openRecordScreen();
  phone.audioRecorder.takePath = takePath;
  await startRecording(phone, 12_000, levelDb);
  await pressButton('Stop');
  return phone;
}

/** As on Android, where only `request` can report a refusal. */
async function refusePermission() {
  const phone = createTestCapabilities();
  jest.spyOn(phone.microphonePermission, 'request').mockResolvedValue('denied');
  await openRecordScreen(phone);
  await screen.findByText('The microphone is off');
  return phone;
}

describe('permission', () => {
  it('explains the request while the system prompt is open', async () => {
    const phone = createTestCapabilities();
    phone.microphonePermission.request = () => new Promise(() => {});

    await openRecordScreen(phone);

    expect(await screen.findByText('Allow the microphone')).toBeOnTheScreen();
  });

  it('recovers when the permission is granted in the settings', async () => {
    const { microphonePermission } = await refusePermission();
    await pressButton('Open Settings');

    microphonePermission.status = 'granted';
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('does not prompt again when the app returns from a refused prompt', async () => {
    const { microphonePermission } = await refusePermission();

    await changeAppState('active');

    expect(microphonePermission.request).toHaveBeenCalledTimes(1);
  });

  it('fills the slot from a file instead', async () => {
    const { filePicker } = await refusePermission();
    filePicker.queueFile(SONG_A_PATH, 'Demo.wav');

    await pressButton('Choose a file');

    expect(await screen.findByLabelText('Play Demo')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('shows whole elapsed seconds', async () => {
    await startRecording(await openRecordScreen(), 9900);

    expect(screen.getByRole('timer')).toHaveTextContent('0:09');
  });

  it.each([
    [-55, 'Quiet'],
    [-12, 'Good'],
    [0, 'Loud'],
  ])('calls a level of %i dBFS "%s"', async (levelDb, expectedText) => {
    await startRecording(await openRecordScreen(), 1000, levelDb);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the screen awake only while recording', async () => {
    const phone = await openRecordScreen();

    await startRecording(phone, 3000);
    expect(phone.keepAwake.isActive).toBe(true);

    await pressButton('Stop');
    expect(phone.keepAwake.isActive).toBe(false);
  });

  it('stops at 10 minutes', async () => {
    const phone = await openRecordScreen();

    await startRecording(phone, 600_000);

    expect(screen.getByText('That is the 10-minute limit')).toBeOnTheScreen();
    expect(phone.audioRecorder.isRecording).toBe(false);
  });

  it('stops and offers the take when a call arrives', async () => {
    const phone = await openRecordScreen();
    await startRecording(phone, 12_000);

    await act(async () =>
      phone.audioInterruptions.emitInterruption('focus_lost'),
    );

    expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Keep')).toBeEnabled();
  });

  it('stops and offers the take when the app goes to the background', async () => {
    await startRecording(await openRecordScreen(), 12_000);

    await changeAppState('background');

    expect(screen.getByLabelText('Keep')).toBeEnabled();
  });

  it('continues when headphones are unplugged', async () => {
    const phone = await openRecordScreen();
    await startRecording(phone, 12_000);

    await act(async () =>
      phone.audioInterruptions.emitInterruption('output_lost'),
    );

    expect(phone.audioRecorder.isRecording).toBe(true);
  });

  it('reports a microphone that is in use', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { audioRecorder } = await openRecordScreen();
    audioRecorder.start = () =>
      Promise.reject(new Error('The microphone is busy'));

    await pressButton('Start');

    expect(await screen.findByText('Nothing was recorded')).toBeOnTheScreen();
  });

  it('releases the microphone on leaving the screen', async () => {
    const phone = await openRecordScreen();
    await startRecording(phone, 3000);

    await pressButton('Close');

    expect(phone.audioRecorder.isRecording).toBe(false);
  });
});

describe('a finished take', () => {
  it('fills the slot with a microphone track on Keep', async () => {
    const phone = await recordTake();

    await keepTake();

    expect(screen.getByText('0:12 · Recording')).toBeOnTheScreen();
    expect(await listStoredTracks(phone)).toMatchObject([{ source: 'mic' }]);
  });

  it('plays back', async () => {
    const { audioPlayer } = await recordTake();

    await pressButton('Listen');

    expect(audioPlayer.playingUri).toContain(SONG_A_PATH);
  });

  it('gets a warning when it is very quiet', async () => {
    await recordTake({ levelDb: -55 });

    expect(screen.getByText('This take is very quiet')).toBeOnTheScreen();
  });

  it('is refused when it is silent', async () => {
    await recordTake({ takePath: createAudioFile(createSilence(12)) });

    await pressButton('Keep');

    expect(
      await screen.findByText('Track too short / unreadable / silent'),
    ).toBeOnTheScreen();
  });

  it('can still be kept after saving has failed', async () => {
    const { fileStore } = await recordTake();
    jest
      .spyOn(fileStore, 'moveFile')
      .mockRejectedValueOnce(new StorageFullError());
    await pressButton('Keep');
    await screen.findByText('This phone is full');

    await keepTake();

    expect(screen.getByText('0:12 · Recording')).toBeOnTheScreen();
  });

  it('is replaced by a new recording after confirmation', async () => {
    const { audioRecorder } = await recordTake();

    await pressButton('Record again');
    await pressButton('Discard');

    expect(audioRecorder.isRecording).toBe(true);
    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  it('survives a cancelled attempt to leave', async () => {
    await recordTake();

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Keep')).toBeEnabled();
  });

  it('is deleted after a confirmed attempt to leave', async () => {
    const { audioRecorder } = await recordTake();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Choose two songs')).toBeOnTheScreen();
    expect(audioRecorder.hasTake).toBe(false);
  });
});
