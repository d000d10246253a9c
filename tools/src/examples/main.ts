import { execFileSync } from 'node:child_process';
import { accessSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { resolveArgumentPath } from '@akin/engine-node';
import { program } from 'commander';

import { arrangePiece, type Piece } from './arrangePiece';
import { PIECES_BY_OUTPUT_PATH } from './pieces';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
/** Raises the level, limits the peaks and trims the silence at the end. */
const MASTERING_FILTERS =
  'volume=15dB,alimiter=limit=0.85:level=false,silenceremove=stop_periods=1:stop_duration=0.5:stop_threshold=-55dB';

function renderPiece(
  piece: Piece,
  soundfontPath: string,
  outputPath: string,
): void {
  // FluidSynth only warns about a missing soundfont.
  accessSync(soundfontPath);
  const directory = mkdtempSync(path.join(tmpdir(), 'akin-examples-'));
  const midiPath = path.join(directory, 'piece.mid');
  const wavPath = path.join(directory, 'piece.wav');
  try {
    writeFileSync(midiPath, arrangePiece(piece).toArray());
    execFileSync('fluidsynth', [
      ...'-niq -r 44100 -O float -o synth.reverb.room-size=0.6 -F'.split(' '),
      wavPath,
      soundfontPath,
      midiPath,
    ]);
    execFileSync('ffmpeg', [
      ...['-v', 'error', '-y', '-i', wavPath],
      ...['-af', MASTERING_FILTERS, '-b:a', '112k'],
      ...['-metadata', `title=${piece.title}`, '-metadata', 'artist=Akin'],
      outputPath,
    ]);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

program
  .name('npm run examples --')
  .description(
    'Renders the example pair and the sample catalogue piece with FluidSynth and ffmpeg.',
  )
  .argument('<soundfont>', 'path of FluidR3_GM.sf2')
  .action((soundfont: string) => {
    for (const [outputPath, piece] of Object.entries(PIECES_BY_OUTPUT_PATH)) {
      renderPiece(
        piece,
        resolveArgumentPath(soundfont),
        path.join(REPOSITORY_DIRECTORY, outputPath),
      );
      console.log(outputPath);
    }
  })
  .parse();
