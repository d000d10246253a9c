import type { ComparisonResult } from '@akin/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notation } from '../../components/Notation';
import { Text } from '../../components/Text';
import { splitSummary } from './splitSummary';

/** Word joiners keep a time range on one line. */
const UNBREAKABLE_DASH = '\u2060–\u2060';

interface SummaryProps {
  readonly result: ComparisonResult;
  readonly onOpenPassage: (passageIndex: number) => void;
}

export function Summary({ result, onOpenPassage }: SummaryProps): ReactElement {
  return (
    <Text style={styles.summary}>
      {splitSummary(result).map(({ text, passageIndex }, index) =>
        passageIndex === null ? (
          <Notation key={index} text={text} />
        ) : (
          <Text
            key={index}
            role="link"
            aria-label={`Play the passage at ${text}`}
            color="accent"
            onPress={() => onOpenPassage(passageIndex)}
            style={[styles.summary, styles.link]}
          >
            {text.replace('–', UNBREAKABLE_DASH)}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { fontSize: 16, lineHeight: 24 },
  link: { textDecorationLine: 'underline' },
});
