import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactRow } from '../../components/FactRow';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { TextLink } from '../../components/TextLink';
import type { Comparison } from '../../repositories/comparison';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { SPACING } from '../../theme';
import { describeError } from '../errors/describeError';

interface CoverCheckOfferProps {
  readonly comparison: Comparison;
  /** The check was requested, and its model could not be run. */
  readonly hasFailed: boolean;
}

/** Adds the other-version check to a finished comparison. */
export function CoverCheckOffer({
  comparison,
  hasFailed,
}: CoverCheckOfferProps): ReactElement {
  const { comparisonService } = useServices();
  const { runAction, isRunning, errorCode } = useAsyncAction(() =>
    comparisonService.addCoverCheck(comparison),
  );
  const isFailureShown = (hasFailed || errorCode !== null) && !isRunning;
  const actionLabel = isFailureShown ? 'Try again' : 'Run the check';

  return (
    <View style={styles.offer}>
      <FactRow
        label="Other version"
        isCentred
        trailing={isRunning && <Spinner />}
      >
        <View style={styles.link}>
          <TextLink
            label={isRunning ? 'Checking' : actionLabel}
            accessibilityLabel="Run the other-version check"
            isUnderlined={!isRunning}
            disabled={isRunning}
            onPress={runAction}
          />
        </View>
      </FactRow>
      {isFailureShown && (
        <Notice
          title="The other-version check could not run"
          message={
            errorCode
              ? describeError(errorCode).message
              : 'The other results are not affected.'
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.md },
  link: { alignItems: 'flex-start' },
});
