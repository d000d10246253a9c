import { runtime } from '@akin/test/audio/engine';
import { createSine, toDecodedAudio } from '@akin/test/audio/synthesis';

import { inspectAudio } from '../inspectAudio';

it('returns levels relative to the loudest part', async () => {
  const samples = createSine(20).map((sample, index, all) =>
    index < all.length / 2 ? sample / 4 : sample,
  );

  const { waveform } = await inspectAudio(toDecodedAudio(samples), { runtime });

  expect([waveform[0], waveform.at(-1)]).toEqual([25, 100]);
});
