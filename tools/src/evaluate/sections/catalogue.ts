import { createHash } from 'node:crypto';

import type { TrackFeatures } from '@akin/engine';
import { trackProgress } from '@akin/engine-node';
import {
  createAnalysisPool,
  type AnalysisPool,
} from '@akin/server/src/catalogue/analysisPool';
import { openCatalogueDatabase } from '@akin/server/src/catalogue/database/openCatalogueDatabase';
import type { CatalogueDatabase } from '@akin/server/src/catalogue/database/schema';
import { addSong } from '@akin/server/src/catalogue/import/addSong';
import { encodePreviewAudio } from '@akin/server/src/catalogue/previewAudio';
import { searchSongs } from '@akin/server/src/catalogue/search/searchSongs';
import { createTemporaryDatabase } from '@akin/server/src/database/provisioning';
import pLimit from 'p-limit';

import type { Dataset } from '../../dataset/dataset';
import { computeFraction, type Metric } from '../metrics';

interface Recording {
  readonly path: string;
  /** Stored as the title. Versions of one work share it. */
  readonly workId: string;
  readonly features: TrackFeatures;
}

/** Indexes one version of each work among the key and tempo clips, and searches with the others. Needs pgvector. */
export async function evaluateCatalogue(dataset: Dataset): Promise<Metric[]> {
  const coverRows = await dataset.readRows('covers.csv', ['path', 'work_id']);
  const clipRows = await dataset.readRows('key_tempo.csv', ['path']);
  const rows = [
    ...coverRows,
    ...clipRows.map(({ path }) => ({ path, work_id: path })),
  ];
  const clips = rows.map(({ path }) => dataset.getClip(path));
  const recordings = (await dataset.getTrackFeatures(clips)).map(
    (features, index) => ({
      path: clips[index].path,
      workId: rows[index].work_id,
      features,
    }),
  );
  const songs = recordings.filter(
    recording =>
      recording ===
      recordings.find(({ workId }) => workId === recording.workId),
  );
  const queries = recordings.filter(recording => !songs.includes(recording));

  const temporaryDatabase = await createTemporaryDatabase();
  const pool = createAnalysisPool();
  try {
    const database = await openCatalogueDatabase(temporaryDatabase.url);
    const ranks = await rankWorks(database, pool, songs, queries).finally(() =>
      database.destroy(),
    );
    return [
      {
        name: 'Catalogue: other version in the top 10',
        value: computeFraction(ranks, rank => rank <= 10),
        target: { min: 0.8 },
      },
      {
        name: 'Catalogue: other version first',
        value: computeFraction(ranks, rank => rank === 1),
      },
    ];
  } finally {
    await pool.close();
    await temporaryDatabase.drop();
  }
}

/** Returns the rank, from 1, of each query's work, or Infinity if it is not among the results. */
async function rankWorks(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  songs: readonly Recording[],
  queries: readonly Recording[],
): Promise<number[]> {
  const enqueue = pLimit(1);

  async function indexSong({
    path,
    workId,
    features,
  }: Recording): Promise<void> {
    await addSong(database, {
      ...(await pool.runTask('createIndexEntry', features)),
      title: workId,
      artist: '',
      sha256: createHash('sha256').update(path).digest(),
      audio: await encodePreviewAudio(path),
    });
  }

  async function findRank({ workId, features }: Recording): Promise<number> {
    const matches = await searchSongs(database, pool, features);
    const index = matches.findIndex(({ title }) => title === workId);
    return index === -1 ? Infinity : index + 1;
  }

  await trackProgress(
    'Indexing',
    songs.map(song => enqueue(indexSong, song)),
  );
  return trackProgress(
    'Searching',
    queries.map(query => enqueue(findRank, query)),
  );
}
