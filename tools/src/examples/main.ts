import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { program } from 'commander';

import { resolveArgumentPath } from '../commandLine';
import { arrangePiece, type Piece } from './arrangePiece';
import { PIECES_BY_OUTPUT_PATH } from './pieces';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

function renderPiece(
  piece: Piece,
  soundfontPath: string,
  outputPath: string,
): void {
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
      ...'-af loudnorm=I=-16:TP=-1.5 -ar 44100 -b:a 112k'.split(' '),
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
