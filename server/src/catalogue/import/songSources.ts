import { stat } from 'node:fs/promises';
import path from 'node:path';

import {
  getInputArguments,
  readCsvFile,
  runFfmpegProgram,
} from '@akin/engine-node';
import { glob } from 'tinyglobby';

import type { SongName } from '../database/songs';

/** Includes unsupported audio formats, so that they are reported and not silently left out. */
const AUDIO_FILE_PATTERN =
  '**/*.{mp3,m4a,mp4,wav,wave,flac,aac,aif,aiff,ogg,opus,wma}';

/** Stands for bytes that are not UTF-8, as in ID3v1 and WAV tags with accents. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface SongSource {
  readonly filePath: string;
  /** Locates the source in a message. */
  readonly description: string;
  /** Absent when the file's tags name the song. */
  readonly name?: SongName;
}

/** Lists the audio files under a directory, or the rows of a CSV file. */
export async function listSongSources(
  inputPath: string,
): Promise<SongSource[]> {
  if ((await stat(inputPath)).isDirectory()) {
    const filePaths = await glob(AUDIO_FILE_PATTERN, {
      cwd: inputPath,
      absolute: true,
      caseSensitiveMatch: false,
    });
    return filePaths
      .sort()
      .map(filePath => ({ filePath, description: filePath }));
  }
  const rows = await readCsvFile(inputPath, ['path', 'title', 'artist']);
  return rows.map(({ lineNumber, values: { path: relativePath, ...name } }) => {
    const filePath = path.resolve(
      path.dirname(inputPath),
      relativePath.replaceAll('\\', '/'),
    );
    return { filePath, description: `line ${lineNumber}, ${filePath}`, name };
  });
}

/** Returns the title and artist, each on one line. Throws if either is missing or garbled. */
export async function getSongName({
  filePath,
  name,
}: SongSource): Promise<SongName> {
  const fields = name ?? (await readTags(filePath));

  function getField(fieldName: keyof SongName): string {
    const value = fields[fieldName]
      ?.normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (!value) {
      throw new Error(
        name
          ? `its row has no ${fieldName}`
          : `it has no ${fieldName} tag; tag it or list it in a CSV file`,
      );
    }
    if (value.includes(REPLACEMENT_CHARACTER)) {
      throw new Error(
        `its ${fieldName} "${value}" was not saved as UTF-8; correct it`,
      );
    }
    return value;
  }

  return { title: getField('title'), artist: getField('artist') };
}

async function readTags(filePath: string): Promise<Partial<SongName>> {
  const output = await runFfmpegProgram('ffprobe', [
    ...getInputArguments(filePath),
    ...'-show_entries format_tags=title,artist -of json'.split(' '),
  ]);
  const { tags = {} } = JSON.parse(output.toString()).format;
  // The names of FLAC tags have any letter case.
  return Object.fromEntries(
    Object.entries(tags).map(([key, value]) => [key.toLowerCase(), value]),
  );
}
