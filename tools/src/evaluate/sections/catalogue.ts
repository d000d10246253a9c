import { createHash } from 'node:crypto';

import { getBand, type TrackFeatures } from '@akin/engine';
import { trackProgress } from '@akin/engine-node';
import {
  createAnalysisPool,
  type AnalysisPool,
} from '@akin/server/src/catalogue/analysisPool';
import { openCatalogueDatabase } from '@akin/server/src/catalogue/database/openCatalogueDatabase';
import type { CatalogueDatabase } from '@akin/server/src/catalogue/database/schema';
import { addSong } from '@akin/server/src/catalogue/import/addSong';
import { finishImport } from '@akin/server/src/catalogue/import/finishImport';
import { encodePreviewAudio } from '@akin/server/src/catalogue/previewAudio';
import { searchSongs } from '@akin/server/src/catalogue/search/searchSongs';
import { estimateChanceSimilarity } from '@akin/server/src/checks/chanceSimilarity';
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

interface SearchOutcome {
  /** Of the query's work, from 1. Infinity if it is not among the results. */
  readonly versionRank: number;
  readonly versionSimilarity: number;
  /** Of the nearest song of another work. */
  readonly unrelatedSimilarity: number;
  readonly chanceSimilarity: number;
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
    return computeMetrics(
      await searchWorks(database, pool, songs, queries).finally(() =>
        database.destroy(),
      ),
    );
  } finally {
    await pool.close();
    await temporaryDatabase.drop();
  }
}

function computeMetrics(outcomes: readonly SearchOutcome[]): Metric[] {
  return [
    {
      name: 'Catalogue: other version in the top 10',
      value: computeFraction(outcomes, outcome => outcome.versionRank <= 10),
      target: { min: 0.8 },
    },
    {
      name: 'Catalogue: other version first',
      value: computeFraction(outcomes, outcome => outcome.versionRank === 1),
    },
    {
      name: 'Catalogue: other version above chance',
      value: computeFraction(
        outcomes,
        outcome => outcome.versionSimilarity > outcome.chanceSimilarity,
      ),
    },
    {
      name: 'Catalogue: nearest unrelated song above Low',
      value: computeFraction(
        outcomes,
        outcome => getBand(outcome.unrelatedSimilarity) !== 'Low',
      ),
    },
    {
      name: 'Catalogue: nearest unrelated song above chance',
      value: computeFraction(
        outcomes,
        outcome => outcome.unrelatedSimilarity > outcome.chanceSimilarity,
      ),
    },
  ];
}

async function searchWorks(
  database: CatalogueDatabase,
  pool: AnalysisPool,
  songs: readonly Recording[],
  queries: readonly Recording[],
): Promise<SearchOutcome[]> {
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

  async function searchWork({
    workId,
    features,
  }: Recording): Promise<SearchOutcome> {
    const matches = await searchSongs(database, pool, features);
    const index = matches.findIndex(({ title }) => title === workId);
    return {
      versionRank: index === -1 ? Infinity : index + 1,
      versionSimilarity: matches[index]?.similarity ?? 0,
      unrelatedSimilarity:
        matches.find(({ title }) => title !== workId)?.similarity ?? 0,
      chanceSimilarity: estimateChanceSimilarity(matches) ?? 0,
    };
  }

  await trackProgress(
    'Indexing',
    songs.map(song => enqueue(indexSong, song)),
  );
  await finishImport(database);
  return trackProgress(
    'Searching',
    queries.map(query => enqueue(searchWork, query)),
  );
}
