import { findSteadyRuns } from './findSteadyRuns';

export function detectMelody(pitches: Float32Array): boolean {
  const held = findSteadyRuns(pitches).filter(note => note.length >= 4);
  return (
    held.length >= 5 &&
    new Set(held.map(note => Math.round(note.pitch))).size >= 3
  );
}
