import {
  dragSlider,
  openResults,
  pressControl,
} from '@akin/test/app/listeningSteps';
import { pressButton } from '@akin/test/app/renderApp';
import { act, screen } from '@testing-library/react-native';

async function openSongChords() {
  const phone = await openResults();
  await pressButton('Chords of the whole song');
  return phone;
}

it('marks the chord at the playback position', async () => {
  const { audioPlayer } = await openSongChords();
  await pressButton('Play Paper Lanterns');

  act(() =>
    audioPlayer.listener!.onProgress({ positionMs: 5000, durationMs: 12_000 }),
  );

  expect(
    await screen.findByRole('button', { name: 'F at 0:04', selected: true }),
  ).toBeOnTheScreen();
});

it('plays from a tapped chord', async () => {
  const { audioPlayer } = await openSongChords();

  await pressButton('F at 0:04');

  expect(audioPlayer.positionMs).toBe(4000);
});

it('plays from the position of a drag on the waveform', async () => {
  const { audioPlayer } = await openSongChords();

  await dragSlider('Position', 0.5);

  await screen.findByRole('adjustable', { value: { text: '0:06' } });
  expect(audioPlayer.positionMs).toBe(6000);
});

it('resumes from the paused position', async () => {
  const { audioPlayer } = await openSongChords();
  await pressButton('Play Paper Lanterns');
  act(() =>
    audioPlayer.listener!.onProgress({ positionMs: 5000, durationMs: 12_000 }),
  );

  await pressButton('Pause Paper Lanterns');
  await pressButton('Play Paper Lanterns');

  expect(audioPlayer.positionMs).toBe(5000);
});

it('stops song A when the chords of song B are chosen', async () => {
  const { audioPlayer } = await openSongChords();
  await pressButton('Play Paper Lanterns');

  await pressControl('tab', 'Song B');

  expect(screen.getByLabelText('F♯m at 0:00')).toBeOnTheScreen();
  expect(audioPlayer.playingUri).toBeNull();
});

it('reports a song that cannot be played', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { audioPlayer } = await openSongChords();
  audioPlayer.start = () => Promise.reject(new Error('No such file'));

  await pressButton('Play Paper Lanterns');

  expect(
    await screen.findByText('This song could not be played'),
  ).toBeOnTheScreen();
});

it('keeps the screen awake while a song plays', async () => {
  const { keepAwake } = await openSongChords();

  await pressButton('Play Paper Lanterns');

  expect(keepAwake.isActive).toBe(true);
});
