import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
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
import { concatenateAudio } from '../../../../test/audio/editing';
import { synthesiseSong } from '../../../../test/audio/synthesis';
import {
  analysisPool,
  closeCatalogues,
  createEmptyCatalogue,
  importFrom,
} from '../../../../test/server/sampleCatalogue';
import { getCatalogueState } from '../database/catalogueState';
import type { CatalogueDatabase } from '../database/schema';
import { importSongs } from '../import/importSongs';
import { listSongSources } from '../import/songSources';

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

function writeCsvFile(text: string) {
  const csvPath = path.join(directory, 'songs.csv');
  writeFileSync(csvPath, text);
  return csvPath;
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
  const csvPath = writeCsvFile(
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
  writeTaggedSong('a.flac', 'Mère');
  writeTaggedSong('a.mp3', 'MÈRE');

  await importFrom(database, directory);

  expect(await getCatalogueState(database)).toMatchObject({ songCount: 1 });
});

it('skips another encoding of a song that is also stored under a second name', async () => {
  writeTaggedSong('a.wav', 'Intro (Remastered)');
  await importFrom(database, directory);
  writeTaggedSong('b.mp3', 'Intro');
  await importFrom(database, directory);
  writeTaggedSong('c.flac', 'Intro');

  await importFrom(database, directory);

  expect(await getCatalogueState(database)).toMatchObject({ songCount: 2 });
});

it('stores a file once when two imports list it under different names', async () => {
  writeTaggedSong('a.wav', 'First');
  const csvPath = writeCsvFile('path,title,artist\na.wav,Second,Zoë');

  await Promise.all([
    importFrom(database, directory),
    importFrom(database, csvPath),
  ]);

  expect(await getCatalogueState(database)).toMatchObject({ songCount: 1 });
});

it('imports a full song although its excerpt is stored under the same name', async () => {
  writeTaggedSong('excerpt.wav', 'Intro');
  await importFrom(database, directory);
  writeTaggedSong(
    'full.wav',
    'Intro',
    concatenateAudio(FIRST_SONG, SECOND_SONG),
  );

  await importFrom(database, directory);

  expect(await getCatalogueState(database)).toMatchObject({ songCount: 2 });
});

it('rejects a tag that is not UTF-8', async () => {
  const filePath = path.join(directory, 'a.wav');
  writeTaggedSong('a.wav', 'Mere');
  writeFileSync(
    filePath,
    readFileSync(filePath, 'latin1').replace('Mere', 'Mère'),
    'latin1',
  );

  const [outcome] = await importFrom(database, directory);

  expect(outcome).toEqual({
    status: 'rejected',
    message: expect.stringContaining('was not saved as UTF-8'),
  });
});

it.each(['missing.wav', ''])(
  'names the line of a CSV row with the path "%s"',
  async relativePath => {
    const csvPath = writeCsvFile(
      `path,title,artist\n${relativePath},First,Zoë`,
    );

    const [outcome] = await importFrom(database, csvPath);

    expect(outcome).toEqual({
      status: 'rejected',
      message: expect.stringMatching(/^line 2, .*no such file$/),
    });
  },
);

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

describe('the command line', () => {
  async function runImportCommand() {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', require.resolve('../import/main'), directory],
      { env: { ...process.env, CATALOGUE_DATABASE_URL: url } },
    );
    return stdout;
  }

  it('lists bad files and imports the rest', async () => {
    writeTaggedSong('good.wav', 'First');
    writeTaggedSong('short.wav', 'Short', FIRST_SONG.subarray(0, 50_000));
    writeAudioFile(path.join(directory, 'untagged.wav'), SECOND_SONG);
    writeFileSync(path.join(directory, 'broken.mp3'), 'not audio');

    const output = await runImportCommand();

    expect(output.match(/(?<=^Rejected .*\/)\w+\.\w+(?=:)/gm)).toEqual(
      expect.arrayContaining(['broken.mp3', 'short.wav', 'untagged.wav']),
    );
    expect(output).toContain(
      'Imported: 1. Already in the catalogue: 0. Rejected: 3.',
    );
  });

  it('finishes an import that was interrupted before its merge', async () => {
    writeTaggedSong('a.wav', 'First');
    await Promise.all(
      importSongs(database, analysisPool, await listSongSources(directory)),
    );

    await runImportCommand();

    expect(
      await database.selectFrom('postingLists').selectAll().execute(),
    ).not.toHaveLength(0);
  });
});
