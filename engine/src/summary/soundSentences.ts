import type { Production, TrackProfile } from '../result/schemas';
import { formatList } from './format';

/** For each production attribute: its values in ascending order, and how B compares with A. */
const PRODUCTION_SCALES = [
  {
    attribute: 'brightness',
    values: ['warm', 'balanced', 'bright'],
    lower: 'warmer',
    higher: 'brighter',
  },
  {
    attribute: 'bassWeight',
    values: ['light', 'balanced', 'heavy'],
    lower: 'lighter in the bass',
    higher: 'heavier in the bass',
  },
  {
    attribute: 'dynamics',
    values: ['dense', 'balanced', 'open'],
    lower: 'denser',
    higher: 'more open',
  },
  {
    attribute: 'stereoWidth',
    values: ['mono', 'narrow', 'wide'],
    lower: 'narrower',
    higher: 'wider',
  },
] satisfies {
  attribute: keyof Production;
  values: string[];
  lower: string;
  higher: string;
}[];

export function describeSound(
  trackA: TrackProfile,
  trackB: TrackProfile,
): string[] {
  if (!trackA.production || !trackB.production) {
    return [];
  }
  const sharedInstruments = trackA.instruments.filter(instrument =>
    trackB.instruments.includes(instrument),
  );
  const differences = listProductionDifferences(
    trackA.production,
    trackB.production,
  );
  if (sharedInstruments.length === 0) {
    return differences.length === 0
      ? []
      : [`B’s mix is ${formatList(differences)}.`];
  }
  const mixClause =
    differences.length === 0
      ? ', in a similar mix'
      : `; B’s mix is ${formatList(differences)}`;
  return [`Both feature ${formatList(sharedInstruments)}${mixClause}.`];
}

function listProductionDifferences(
  productionA: Production,
  productionB: Production,
): string[] {
  return PRODUCTION_SCALES.flatMap(({ attribute, values, lower, higher }) => {
    const difference =
      values.indexOf(productionB[attribute]) -
      values.indexOf(productionA[attribute]);
    if (difference === 0) {
      return [];
    }
    return difference > 0 ? higher : lower;
  });
}
