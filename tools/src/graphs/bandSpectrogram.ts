import type { Framing } from '@akin/engine/src/signal/framing';
import { SAMPLE_RATE_HZ } from '@akin/engine/src/signal/signal';

import type { GraphBuilder, Value } from './graphBuilder';
import { addMagnitudeSpectrum, addSamplesInput } from './spectrum';

/** Bands that are evenly spaced in `log(frequency + offsetHz)`. */
export interface BandScale {
  readonly bandCount: number;
  readonly lowestHz: number;
  readonly highestHz: number;
  readonly offsetHz: number;
  /** Relative magnitude below which the compression is linear. */
  readonly floorMagnitude: number;
}

/** Adds the inputs `samples` and `rmsLevel`, and returns magnitudes relative to that level as `[bin, frame]`. */
export function addRelativeSpectrum(
  graph: GraphBuilder,
  framing: Framing,
): Value {
  const samples = graph.addNode('Div', [
    addSamplesInput(graph, framing),
    graph.addInput('rmsLevel', 'float32', [1]),
  ]);
  return addMagnitudeSpectrum(graph, samples, framing, {
    dftSize: framing.windowSizeSamples,
    binCount: framing.windowSizeSamples / 2,
  });
}

/** Returns the log-compressed means of `spectrum` in triangular bands, as `[frame, band]`. */
export function addBandSpectrogram(
  graph: GraphBuilder,
  spectrum: Value,
  framing: Framing,
  scale: BandScale,
): Value {
  const binWidthHz = SAMPLE_RATE_HZ / framing.windowSizeSamples;
  const binCount = Math.ceil(getCentreHz(scale, scale.bandCount) / binWidthHz);
  const filterbank = graph.addConstant(
    [binCount, scale.bandCount],
    (bin, band) => {
      const centreBin = getCentreHz(scale, band) / binWidthHz;
      const nextCentreBin = getCentreHz(scale, band + 1) / binWidthHz;
      const radius = Math.max(1, nextCentreBin - centreBin);
      const weight = Math.max(0, 1 - Math.abs(bin - centreBin) / radius);
      return weight / radius / scale.floorMagnitude;
    },
  );
  const bands = graph.addNode(
    'Gemm',
    [graph.addNode('Slice', [spectrum, [0], [binCount]]), filterbank],
    { transA: 1 },
  );
  return graph.addNode('Log', [graph.addNode('Add', [bands, 1])]);
}

function getCentreHz(
  { bandCount, lowestHz, highestHz, offsetHz }: BandScale,
  band: number,
): number {
  const ratio = (highestHz + offsetHz) / (lowestHz + offsetHz);
  return (lowestHz + offsetHz) * ratio ** (band / (bandCount - 1)) - offsetHz;
}
