import {
  closeCatalogues,
  createEmptyCatalogue,
  createShardedCatalogue,
} from '../../../../test/server/sampleCatalogue';
import { insertPendingPostings } from '../database/pendingPostings';
import { findPostings } from '../database/postingLists';
import type { CatalogueDatabase } from '../database/schema';
import { finishImport } from '../import/finishImport';

afterAll(closeCatalogues);

function createLandmarks(hashes: number[]) {
  return hashes.map((hash, timeIndex) => ({ hash, timeIndex }));
}

// The tests stay independent by using different hashes.
describe.each([
  ['an unsharded catalogue', () => createEmptyCatalogue()],
  ['a sharded catalogue', createShardedCatalogue],
])('%s', (_, createCatalogue) => {
  let database: CatalogueDatabase;
  beforeAll(async () => {
    ({ database } = await createCatalogue());
  });

  async function indexSong(songId: number, hashes: number[]) {
    await insertPendingPostings(database, songId, createLandmarks(hashes));
    await finishImport(database);
  }

  async function findSongIds(hash: number) {
    const postings = await findPostings(database, createLandmarks([hash]));
    return postings.map(({ recordingId }) => recordingId).sort();
  }

  it('returns the song and the time of exactly the requested hashes', async () => {
    // The first two hashes share a bucket in an unsharded catalogue.
    const hashes = [-1, 2 ** 31 - 1, -(2 ** 31), 7];
    await indexSong(14_000_000, hashes);
    const landmarks = createLandmarks(hashes).slice(1);

    const postings = await findPostings(database, landmarks);

    expect(new Set(postings)).toEqual(
      new Set(
        landmarks.map(landmark => ({ ...landmark, recordingId: 14_000_000 })),
      ),
    );
  });

  it('appends to an existing list', async () => {
    await indexSong(1, [100]);

    await indexSong(2, [100]);

    expect(await findSongIds(100)).toEqual([1, 2]);
  });

  it('merges the postings that an interrupted import left', async () => {
    await insertPendingPostings(database, 1, createLandmarks([200]));

    await indexSong(2, [200]);

    expect(await findSongIds(200)).toEqual([1, 2]);
  });

  it('merges each posting once when imports run at the same time', async () => {
    await Promise.all([1, 2, 3, 4].map(songId => indexSong(songId, [300])));

    expect(await findSongIds(300)).toEqual([1, 2, 3, 4]);
  });

  it('ignores a hash that is too frequent to identify a song', async () => {
    await indexSong(1, Array(4096).fill(400));

    expect(await findSongIds(400)).toEqual([]);
  });
});
