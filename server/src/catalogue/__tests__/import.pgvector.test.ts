import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  SONG_IN_A_MINOR,
  SONG_IN_E_FLAT_MAJOR,
} from '../../../../test/audio/arrangements';
import {
  createTemporaryDirectory,
  writeAudioFile,
} from '../../../../test/audio/audioFiles';
import { synthesiseSong } from '../../../../test/audio/synthesis';
import {
  closeCatalogues,
  createEmptyCatalogue,
  importFrom,
} from '../../../../test/server/sampleCatalogue';
import { getCatalogueState } from '../database/catalogueState';
import type { CatalogueDatabase } from '../database/schema';

const FIRST_SONG = synthesiseSong({ ...SONG_IN_A_MINOR, durationSeconds: 11 });
const SECOND_SONG = synthesiseSong({
  ...SONG_IN_E_FLAT_MAJOR,
  durationSeconds: 11,
});

const rootDirectory = createTemporaryDirectory();
let directory: string;
let database: CatalogueDatabase;
let url: string;

beforeEach(async () => {
  directory = mkdtempSync(path.join(rootDirectory, 'songs [1] '));
  ({ database, url } = await createEmptyCatalogue());
});
afterAll(closeCatalogues);

function writeTaggedSong(
  fileName: string,
  title: string,
  samples = FIRST_SONG,
) {
  const filePath = path.join(directory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeAudioFile(filePath, samples, [
    '-metadata',
    `title=${title}`,
    '-metadata',
    'ARTIST=Zoë',
  ]);
}

function listSongs() {
  return database
    .selectFrom('songs')
    .select(['title', 'artist'])
    .orderBy('title')
    .execute();
}

it('reads the tags of all four formats in nested directories', async () => {
  ['a.mp3', 'album/b.M4A', 'album/c #1.wav', 'album/disc 2/d.flac'].forEach(
    (fileName, index) => writeTaggedSong(fileName, `Mère ${index}`),
  );

  await importFrom(database, directory);

  expect(await listSongs()).toEqual(
    [0, 1, 2, 3].map(index => ({ title: `Mère ${index}`, artist: 'Zoë' })),
  );
});

it('names songs from a CSV file as a spreadsheet saves it', async () => {
  writeTaggedSong('audio/a.wav', 'Tagged title');
  const csvPath = path.join(directory, 'songs.csv');
  writeFileSync(
    csvPath,
    '\uFEFFArtist;Title;Path\r\nLAW\';"Mère; ""nature""";audio\\a.wav\r\n;;\r\n',
  );

  await importFrom(database, csvPath);

  expect(await listSongs()).toEqual([
    { title: 'Mère; "nature"', artist: "LAW'" },
  ]);
});

it('imports only the new files when it is repeated', async () => {
  writeTaggedSong('a.wav', 'First');
  await importFrom(database, directory);
  writeTaggedSong('b.wav', 'Second', SECOND_SONG);

  const outcomes = await importFrom(database, directory);

  expect(outcomes).toEqual([{ status: 'duplicate' }, { status: 'imported' }]);
});

it('skips another encoding of the same song', async () => {
  writeTaggedSong('a.flac', 'Intro');
  writeTaggedSong('a.mp3', 'INTRO');

  await importFrom(database, directory);

  expect(await getCatalogueState(database)).toMatchObject({ songCount: 1 });
});

it('keeps different recordings that have one name', async () => {
  writeTaggedSong('a.wav', 'Intro');
  writeTaggedSong('b.wav', 'Intro', SECOND_SONG);

  await importFrom(database, directory);

  expect(await getCatalogueState(database)).toMatchObject({ songCount: 2 });
});

it('refuses a catalogue of another feature version', async () => {
  await database
    .updateTable('catalogueState')
    .set({ featureVersion: 0 })
    .execute();
  writeTaggedSong('a.wav', 'First');

  await expect(importFrom(database, directory)).rejects.toThrow(
    'feature version 0',
  );
});

it('lists bad files and imports the rest from the command line', async () => {
  writeTaggedSong('good.wav', 'First');
  writeTaggedSong('short.wav', 'Short', FIRST_SONG.subarray(0, 50_000));
  writeAudioFile(path.join(directory, 'untagged.wav'), SECOND_SONG);
  writeFileSync(path.join(directory, 'broken.mp3'), 'not audio');

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', require.resolve('../import/main'), directory],
    { env: { ...process.env, CATALOGUE_DATABASE_URL: url } },
  );

  expect(stdout.match(/(?<=^Rejected .*\/)\w+\.\w+(?=:)/gm)).toEqual(
    expect.arrayContaining(['broken.mp3', 'short.wav', 'untagged.wav']),
  );
  expect(stdout).toContain(
    'Imported: 1. Already in the catalogue: 0. Rejected: 3.',
  );
});
