import { sql } from 'kysely';

import {
  analysisPool,
  closeCatalogues,
  createEmptyCatalogue,
  createShardedCatalogue,
  EXAMPLE_A_PATH,
  getSamplePath,
  importFrom,
} from '../../../../test/server/sampleCatalogue';
import { extractFileFeatures } from '../analysisPool';
import { recordFeatureVersion } from '../database/catalogueState';
import { createNeighbourQuery } from '../database/embeddings';
import type { CatalogueDatabase } from '../database/schema';
import { identifySong } from '../search/identifySong';
import { searchSongs } from '../search/searchSongs';
import { shardCatalogue } from '../sharding/shardCatalogue';

let shards: { url: string; database: CatalogueDatabase }[];
let shardedCatalogue: CatalogueDatabase;
let plainCatalogue: CatalogueDatabase;

beforeAll(async () => {
  ({ database: shardedCatalogue, shards } = await createShardedCatalogue());
  plainCatalogue = (await createEmptyCatalogue()).database;
  await importFrom(shardedCatalogue, getSamplePath('songs.csv'));
  await importFrom(plainCatalogue, getSamplePath('songs.csv'));
}, 300_000);
afterAll(closeCatalogues);

it.each(['songContents', 'songEmbeddings', 'postingLists'] as const)(
  'stores rows of %s on every shard',
  async tableName => {
    for (const { database } of shards) {
      expect(
        await database.selectFrom(tableName).selectAll().limit(1).execute(),
      ).toHaveLength(1);
    }
  },
);

it.each([
  ['a new song', EXAMPLE_A_PATH],
  ['a catalogue song', getSamplePath('vibe-ace.mp3')],
])(
  'gives the results of an unsharded catalogue for %s',
  async (_, filePath) => {
    const features = await extractFileFeatures(analysisPool, filePath);

    const matches = await searchSongs(shardedCatalogue, analysisPool, features);

    expect(matches).toHaveLength(6);
    expect(matches).toEqual(
      await searchSongs(plainCatalogue, analysisPool, features),
    );
  },
);

it('names a song from the postings of both shards', async () => {
  const features = await extractFileFeatures(
    analysisPool,
    getSamplePath('bad-side.mp3'),
  );
  const { landmarks } = await analysisPool.runTask(
    'createSearchKeys',
    features,
  );

  expect(await identifySong(shardedCatalogue, landmarks)).toMatchObject({
    title: 'Bad Side',
  });
});

it('lets each shard find its own nearest neighbours', async () => {
  const query = createNeighbourQuery(
    ['song_embeddings_0', 'song_embeddings_1'],
    new Float32Array(128).fill(0.5),
  );

  const { rows } = await sql`explain verbose ${query}`.execute(
    shardedCatalogue,
  );

  expect(
    rows
      .flatMap(Object.values)
      .filter(line => /Remote SQL.*ORDER BY.*<#>.*LIMIT/.test(line)),
  ).toHaveLength(2);
});

it('refuses to shard a catalogue that has songs', async () => {
  await expect(shardCatalogue(plainCatalogue, [shards[0].url])).rejects.toThrow(
    'Only a new catalogue',
  );
});

it('refuses to shard a catalogue whose first import has started', async () => {
  const { database } = await createEmptyCatalogue();
  await recordFeatureVersion(database);

  await expect(shardCatalogue(database, [shards[0].url])).rejects.toThrow(
    'Only a new catalogue',
  );
});

it('refuses a shard that another catalogue uses', async () => {
  const { database } = await createEmptyCatalogue();

  await expect(shardCatalogue(database, [shards[0].url])).rejects.toThrow(
    'already holds songs',
  );
});
