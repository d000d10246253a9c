import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import type { ComparisonWithTracks } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { AnalysingLayout } from './AnalysingLayout';

export function CancelledAnalysis({
  comparison,
}: ComparisonWithTracks): ReactElement {
  const navigation = useNavigation();
  const { comparisonService } = useServices();
  const { trackAId, trackBId } = comparison;

  return (
    <AnalysingLayout
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Change songs"
            ignoresEarlyPress
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('NewComparison', { trackAId, trackBId }),
              )
            }
          />
          <Button
            label="Start again"
            ignoresEarlyPress
            onPress={() => comparisonService.retryComparison(comparison)}
          />
        </ButtonRow>
      }
    >
      <MessageState
        icon={faBan}
        title="Comparison cancelled"
        message="Nothing was saved. Both songs stay ready until you leave this screen."
      />
    </AnalysingLayout>
  );
}
