import { computeMean } from '../math/statistics';

/** Power, relative to the mean band, below which differences are not heard in a mix. */
const RELATIVE_POWER_FLOOR = 1e-3;
const FLUX_WEIGHT = 2;
const INSTRUMENT_WEIGHT = 5;

/**
 * Joins the log power of each band, the log share of that power which changes from frame
 * to frame, and the instrument confidences. Gain and silence do not affect it.
 */
export function computeTimbre(
  bandPowers: readonly number[],
  fluxPowers: readonly number[],
  instrumentConfidences: readonly number[],
): Float32Array {
  const floor = RELATIVE_POWER_FLOOR * computeMean(bandPowers) + Number.EPSILON;
  const logPowers = bandPowers.map(power => Math.log(power + floor));
  const meanLogPower = computeMean(logPowers);
  return Float32Array.of(
    ...logPowers.map(logPower => logPower - meanLogPower),
    ...fluxPowers.map(
      (power, band) =>
        FLUX_WEIGHT * (Math.log(power + floor) - logPowers[band]),
    ),
    ...instrumentConfidences.map(confidence => INSTRUMENT_WEIGHT * confidence),
  );
}
