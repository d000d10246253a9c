import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '@akin/test/audio/arrangements';
import { concatenateAudio } from '@akin/test/audio/editing';
import { context } from '@akin/test/audio/engine';
import { createNoise, synthesiseSong } from '@akin/test/audio/synthesis';

import { CATALOGUE_EMBEDDING_SIZE, computeCatalogueEmbeddings } from '..';
import { extractTestHarmony } from '../../harmony/__tests__/extractTestHarmony';

const song = synthesiseSong(SONG_IN_A_MINOR);
const unrelatedSong = synthesiseSong(SONG_IN_E_FLAT_MAJOR);

async function embedAudio(source) {
  return computeCatalogueEmbeddings(await extractTestHarmony(source), context);
}

function computeDistance(left: Float32Array, right: Float32Array) {
  return Math.hypot(...left.map((value, index) => value - right[index]));
}

it('summarises a long track as ten unit vectors', async () => {
  const embeddings = await embedAudio(
    concatenateAudio(song, unrelatedSong, song, song),
  );

  expect(
    embeddings.map(vector => [vector.length, Math.hypot(...vector)]),
  ).toEqual(Array(10).fill([CATALOGUE_EMBEDDING_SIZE, expect.closeTo(1, 4)]));
});

it('is unchanged when the activations are transposed', async () => {
  const features = await extractTestHarmony(song);
  const activations = features.activations.map(
    (_, index, all) => all[index - (index % 12) + ((index + 5) % 12)],
  );

  const [original] = await computeCatalogueEmbeddings(features, context);
  const [transposed] = await computeCatalogueEmbeddings(
    { ...features, activations },
    context,
  );

  expect(computeDistance(original, transposed)).toBeCloseTo(0, 3);
});

it('places another version nearer than an unrelated song', async () => {
  const [original] = await embedAudio(song);
  const [version] = await embedAudio({
    ...SONG_IN_A_MINOR,
    bpm: 104,
    transposeSemitones: 4,
    seed: 3,
  });
  const [unrelated] = await embedAudio(unrelatedSong);

  expect(computeDistance(original, version)).toBeLessThan(
    computeDistance(original, unrelated),
  );
});

it('returns no embeddings for noise', async () => {
  expect(await embedAudio(createNoise(12))).toEqual([]);
});
