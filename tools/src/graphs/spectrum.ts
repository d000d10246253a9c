import {
  getChunkSampleCount,
  getPaddedFrameCount,
  type Framing,
} from '@akin/engine/src/signal/framing';
import { INT16_FULL_SCALE } from '@akin/engine/src/signal/signal';

import type { GraphBuilder, Value } from './graphBuilder';

/** Length of the second DFT stage. It must divide both the window and the DFT size. */
const INNER_SIZE = 32;

export interface SpectrumOptions {
  /** At least the window size; a longer DFT pads the window with zeros. */
  readonly dftSize: number;
  /** Number of lowest bins to compute. Bin `k` is at `k * sampleRateHz / dftSize`. */
  readonly binCount: number;
}

/** Adds the int16 input `samples` that `mapChunks` supplies, and returns it as amplitudes. */
export function addSamplesInput(graph: GraphBuilder, framing: Framing): Value {
  const samples = graph.addInput('samples', 'int16', [
    getChunkSampleCount(framing),
  ]);
  return graph.addNode('Mul', [
    graph.addCast(samples, 'float32'),
    1 / INT16_FULL_SCALE,
  ]);
}

/**
 * Returns Hann-windowed magnitudes as `[binCount, frame]`; a sine of amplitude 1 peaks at 1.
 *
 * The DFT is two matrix products (Cooley and Tukey, 1965), which ONNX Runtime runs
 * several times faster than its STFT operator. With sample index
 * `outerIndex * INNER_SIZE + innerIndex`, the first sums over `outerIndex` for each
 * residue of the bin index, and the second sums over `innerIndex`.
 */
export function addMagnitudeSpectrum(
  graph: GraphBuilder,
  samples: Value,
  framing: Framing,
  { dftSize, binCount }: SpectrumOptions,
): Value {
  const frameCount = getPaddedFrameCount(framing);
  const outerSize = dftSize / INNER_SIZE;
  const outerCount = framing.windowSizeSamples / INNER_SIZE;
  const binsByResidue = groupBinsByResidue(binCount, outerSize);
  const residueCount = binsByResidue.length;
  const slotCount = Math.max(...binsByResidue.map(bins => bins.length));

  const outerBasis = graph.addConstant(
    [2 * residueCount, outerCount],
    (row, outerIndex) => {
      const angle =
        (-2 * Math.PI * Math.floor(row / 2) * outerIndex) / outerSize;
      return row % 2 === 0 ? Math.cos(angle) : Math.sin(angle);
    },
  );
  const frames = graph.addNode('Reshape', [
    addWindowedFrames(graph, samples, framing),
    [outerCount, -1],
  ]);
  // [residue, real parts then imaginary parts, frame]
  const partialSums = graph.addNode('Reshape', [
    graph.addNode('MatMul', [outerBasis, frames]),
    [residueCount, 2 * INNER_SIZE, frameCount],
  ]);

  // A phase offset of a quarter turn gives the imaginary part instead of the real part.
  const [realPower, imaginaryPower] = [0, Math.PI / 2].map(phaseOffset => {
    const innerBasis = graph.addConstant(
      [residueCount, slotCount, 2 * INNER_SIZE],
      (residue, slot, column) => {
        const bin = binsByResidue[residue][slot] ?? 0;
        const angle =
          (-2 * Math.PI * bin * (column % INNER_SIZE)) / dftSize - phaseOffset;
        const conjugateSign = bin % outerSize === residue ? 1 : -1;
        return column < INNER_SIZE
          ? Math.cos(angle)
          : -conjugateSign * Math.sin(angle);
      },
    );
    const part = graph.addNode('MatMul', [innerBasis, partialSums]);
    return graph.addNode('Mul', [part, part]);
  });
  const power = graph.addNode('Reshape', [
    graph.addNode('Add', [realPower, imaginaryPower]),
    [-1, frameCount],
  ]);

  const rowByBin: number[] = [];
  binsByResidue.forEach((bins, residue) =>
    bins.forEach((bin, slot) => {
      rowByBin[bin] = residue * slotCount + slot;
    }),
  );
  return graph.addNode('Sqrt', [
    graph.addNode('Gather', [power, rowByBin], { axis: 0 }),
  ]);
}

/** For real input, residues `r` and `outerSize - r` are complex conjugates and form one group. */
function groupBinsByResidue(binCount: number, outerSize: number): number[][] {
  const groups = Array.from(
    { length: Math.floor(outerSize / 2) + 1 },
    (): number[] => [],
  );
  for (let bin = 0; bin < binCount; bin++) {
    groups[Math.min(bin % outerSize, outerSize - (bin % outerSize))].push(bin);
  }
  return groups;
}

/** Returns `[windowSizeSamples, frame]`. */
function addWindowedFrames(
  graph: GraphBuilder,
  samples: Value,
  framing: Framing,
): Value {
  const { windowSizeSamples, hopSizeSamples } = framing;
  const hops = graph.addNode('Transpose', [
    graph.addNode('Reshape', [samples, [-1, hopSizeSamples]]),
  ]);
  const shiftedHops = Array.from(
    { length: windowSizeSamples / hopSizeSamples },
    (_, shift) =>
      graph.addNode('Slice', [
        hops,
        [shift],
        [shift + getPaddedFrameCount(framing)],
        [1],
      ]),
  );
  const window = graph.addConstant(
    [windowSizeSamples, 1],
    index =>
      (4 / windowSizeSamples) *
      Math.sin((Math.PI * index) / windowSizeSamples) ** 2,
  );
  return graph.addNode('Mul', [
    graph.addNode('Concat', shiftedHops, { axis: 0 }),
    window,
  ]);
}
