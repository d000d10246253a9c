import { getTrackProfile, type TrackFeatures } from '@akin/engine';
import { exitWithError, resolveArgumentPath } from '@akin/engine-node';
import { program } from 'commander';

import { createFilePool } from '../createFilePool';
import { printJsonLines } from '../printJsonLines';

function describeTrack(features: TrackFeatures): object {
  const { melody, rhythm } = features;
  return {
    ...getTrackProfile(features),
    beatGrid: rhythm.beatGrid,
    drumOnsets: rhythm.drumOnsets,
    melody: {
      hopMs: melody.hopMs,
      pitches: Array.from(melody.pitches, pitch => Number(pitch.toFixed(2))),
    },
  };
}

program
  .name('npm run -s analyse --')
  .description('Prints the measurements of each audio file as one JSON line.')
  .argument('<FILE...>', 'MP3, M4A, WAV or FLAC files')
  .action(async (paths: string[]) => {
    const pool = createFilePool(paths.length);
    await printJsonLines('Analysing', paths, async path => {
      const outcome = await pool.runTask(
        'analyseFile',
        resolveArgumentPath(path),
      );
      return {
        path,
        ...('errorCode' in outcome ? outcome : describeTrack(outcome)),
      };
    });
    await pool.close();
  })
  .parseAsync()
  .catch(exitWithError);
