import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SONG_IN_A_MINOR } from '@akin/test/audio/arrangements';
import {
  createTemporaryDirectory,
  writeAudioFile,
} from '@akin/test/audio/audioFiles';
import { createSilence, synthesiseSong } from '@akin/test/audio/synthesis';

const directory = createTemporaryDirectory();

beforeAll(() => {
  writeAudioFile(
    path.join(directory, 'song.mp3'),
    synthesiseSong(SONG_IN_A_MINOR),
  );
  writeAudioFile(path.join(directory, 'silence.wav'), createSilence(12));
});

/** Runs an npm script of the repository from the temporary directory. */
function runScript(scriptName, ...scriptArguments) {
  const npmArguments = [
    '--prefix',
    path.resolve(__dirname, '../../..'),
    'run',
    '-s',
    scriptName,
    '--',
    ...scriptArguments,
  ];
  return spawnSync('npm', npmArguments, { cwd: directory, encoding: 'utf8' });
}

function parseJsonLines({ stdout }) {
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

describe('analyse', () => {
  it('prints one line per file and continues after a rejected file', () => {
    expect(
      parseJsonLines(runScript('analyse', 'silence.wav', 'song.mp3')),
    ).toMatchObject([
      { path: 'silence.wav', errorCode: 'silent' },
      {
        path: 'song.mp3',
        key: 'A minor',
        bpm: expect.closeTo(120, 0),
        melody: { pitches: expect.any(Array) },
      },
    ]);
  });
});

describe('compare', () => {
  it('prints a readable report', () => {
    expect(runScript('compare', 'song.mp3', 'song.mp3').stdout).toContain(
      'Akin score: 100 of 100 (Very high)',
    );
  });

  it('prints dimension values as numbers with --json', () => {
    expect(
      parseJsonLines(
        runScript('compare', 'song.mp3', 'song.mp3', '--json', '--cover-check'),
      ),
    ).toMatchObject([
      {
        pathA: 'song.mp3',
        pathB: 'song.mp3',
        score: 100,
        dimensions: { melody: 100, other_version: 100 },
      },
    ]);
  });

  it('resolves --pairs paths against the CSV file and continues after a rejected file', () => {
    mkdirSync(path.join(directory, 'lists'));
    writeFileSync(
      path.join(directory, 'lists/pairs.csv'),
      'path_a,path_b\n../song.mp3,../silence.wav\n../song.mp3,../song.mp3\n',
    );

    expect(
      parseJsonLines(runScript('compare', '--pairs', 'lists/pairs.csv')),
    ).toMatchObject([
      { pathA: '../song.mp3', pathB: '../silence.wav', errorCode: 'silent' },
      { pathA: '../song.mp3', pathB: '../song.mp3', score: 100 },
    ]);
  });

  it('exits with status 1 and names a rejected file in place of the report', () => {
    expect(runScript('compare', 'song.mp3', 'silence.wav')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/silent: .*silence\.wav/),
    });
  });
});
