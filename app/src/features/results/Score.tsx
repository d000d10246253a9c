import { BANDS, type Band, type ComparisonResult } from '@akin/engine';
import { useState, type ReactElement } from 'react';

import { FactRow } from '../../components/FactRow';
import { Text } from '../../components/Text';
import { ExplanationSheet } from './ExplanationSheet';
import { ScoreRing } from './ScoreRing';

const BAND_MEANINGS: Readonly<
  Record<Band, { range: string; meaning: string }>
> = {
  Low: { range: '0–24', meaning: 'Usual for unrelated songs' },
  Moderate: { range: '25–49', meaning: 'Some common ground' },
  High: { range: '50–74', meaning: 'Rare by chance' },
  'Very high': { range: '75–100', meaning: 'Much the same music' },
};

/** The score ring, which opens an explanation of the score and its bands. */
export function Score({
  result,
}: {
  readonly result: ComparisonResult;
}): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  return (
    <>
      <ScoreRing
        score={result.score}
        band={result.band}
        onPress={() => setIsExplained(true)}
      />
      <ExplanationSheet
        isVisible={isExplained}
        title={`${result.score} out of 100`}
        description="The score is an average of melody, harmony, rhythm and sound, in which melody counts most. Shared audio or the other-version check can raise it."
        onClose={() => setIsExplained(false)}
      >
        {BANDS.map(band => {
          const color = band === result.band ? 'foreground' : 'textSecondary';
          return (
            <FactRow key={band} label={band} labelColor={color}>
              <Text variant="figure" color={color}>
                {BAND_MEANINGS[band].range}
              </Text>
              <Text variant="caption" color={color}>
                {BAND_MEANINGS[band].meaning}
              </Text>
            </FactRow>
          );
        })}
      </ExplanationSheet>
    </>
  );
}
