import type { Production, TrackProfile } from '@akin/engine';

/** Below this confidence the key is shown as uncertain. */
const MIN_KEY_CONFIDENCE = 0.5;

export interface TrackFact {
  /** Null when the track lacks what the fact is about. */
  readonly value: string | null;
  readonly note?: string;
}

export function describeKey({ key, keyConfidence }: TrackProfile): TrackFact {
  if (key === null) {
    return { value: null, note: 'No clear key' };
  }
  return {
    value: key,
    note: keyConfidence < MIN_KEY_CONFIDENCE ? 'Uncertain' : undefined,
  };
}

export function describeTempo({ bpm }: TrackProfile): TrackFact {
  return bpm === null
    ? { value: null, note: 'No steady beat' }
    : { value: `${Math.round(bpm)} BPM` };
}

export function describeInstruments({
  instruments,
  isSoloMelody,
}: TrackProfile): TrackFact {
  return instruments.length === 0
    ? { value: null, note: isSoloMelody ? 'Unaccompanied' : 'None identified' }
    : { value: formatTerms(instruments) };
}

export function describeProduction({ production }: TrackProfile): TrackFact {
  return production
    ? { value: formatTerms(listProductionTerms(production)) }
    : { value: null, note: 'No mix' };
}

/** Names the stereo width and whatever departs from a balanced mix. */
function listProductionTerms({
  brightness,
  bassWeight,
  dynamics,
  stereoWidth,
}: Production): string[] {
  const terms = [brightness, `${bassWeight} bass`, dynamics].filter(
    term => !term.startsWith('balanced'),
  );
  return [
    ...(terms.length > 0 ? terms : ['balanced']),
    stereoWidth === 'mono' ? 'mono' : `${stereoWidth} stereo`,
  ];
}

function formatTerms(terms: readonly string[]): string {
  const text = terms.join(', ');
  return text[0].toUpperCase() + text.slice(1);
}
