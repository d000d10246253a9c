import { screen } from '@testing-library/react-native';

import {
  chooseSongFile,
  fillBothSlots,
  findScoreRing,
} from '../app/comparisonSteps';
import { pressButton, renderApp } from '../app/renderApp';
import { SONG_A_PATH } from '../app/storedComparisons';

it('acceptance check 1: a fresh install opens Home with the empty-state message', async () => {
  await renderApp();

  expect(
    await screen.findByText('Compare your first two songs'),
  ).toBeOnTheScreen();
});

it('acceptance check 2: Compare is disabled with only slot A filled', async () => {
  const capabilities = await renderApp();
  await pressButton('New comparison');

  await chooseSongFile(capabilities, 'A', SONG_A_PATH, 'Paper Lanterns');

  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

it('acceptance check 2: with both slots filled, Compare reaches Results with a score from 0 to 100', async () => {
  await fillBothSlots(await renderApp());

  await pressButton('Compare');

  expect(await findScoreRing()).toBeOnTheScreen();
});
