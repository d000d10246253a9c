import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@akin/test/audio/audioFiles';

import { readCsvFile } from '../readCsvFile';

const filePath = path.join(createTemporaryDirectory(), 'pairs.csv');

function readText(text) {
  writeFileSync(filePath, text);
  return readCsvFile(filePath, ['path_a', 'path_b']);
}

it.each([
  ['commas', 'path_a,path_b\né.mp3,b.mp3\n'],
  ['a byte order mark and CRLF', '\uFEFFpath_a,path_b\r\né.mp3,b.mp3\r\n'],
  ['semicolons', 'sep=;\npath_a;path_b\né.mp3;b.mp3'],
  ['tabs', 'path_a\tpath_b\né.mp3\tb.mp3'],
  [
    'tabs around an empty cell',
    'note\tpath_a\tlabel\tpath_b\n\té.mp3\t\tb.mp3',
  ],
  ['a title above the header', 'My pairs,\n\npath_a,path_b\né.mp3,b.mp3'],
  ['capitals and spaces', 'Path A , PATH_B\n é.mp3 , "b.mp3"'],
  ['further and reordered columns', 'note,path_b,path_a\n"x, y",b.mp3,é.mp3'],
  ['a trailing delimiter', 'path_a,path_b,note\né.mp3,b.mp3,x,'],
  ['empty rows', 'path_a,path_b\n\n,\né.mp3,b.mp3\n,\n'],
])('reads a file with %s', async (_, text) => {
  expect((await readText(text)).map(row => row.values)).toEqual([
    { path_a: 'é.mp3', path_b: 'b.mp3' },
  ]);
});

it('numbers rows by their line in the file', async () => {
  expect(await readText('Title\npath_a,path_b\n\na,b')).toMatchObject([
    { lineNumber: 4 },
  ]);
});

it.each([
  ['a missing column', 'path_a,other\na,b', 'with the columns path_a, path_b'],
  [
    'a duplicate column',
    'path_a,path_b,path_b\na,b,c',
    'column "path_b" appears twice',
  ],
  [
    'an unquoted delimiter',
    'path_a,path_b\nHello, you.mp3,b.mp3',
    'line 2: expected 2 cells, received 3',
  ],
  [
    'an unquoted delimiter before an empty last cell',
    'path_a,path_b,note\na.mp3,b.mp3,\nHello, you.mp3,b.mp3,',
    'line 3: expected 3 cells, received 4',
  ],
  [
    'Windows-1252 text',
    Buffer.from('path_a,path_b\né,b', 'latin1'),
    'save it as "CSV UTF-8"',
  ],
  ['an unclosed quote', 'path_a,path_b\n"a,b', 'Quote Not Closed'],
])('names the cause for %s', async (_, text, expectedMessage) => {
  await expect(readText(text)).rejects.toThrow(expectedMessage);
});
