import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices } from '../../state/services';
import { useCoverCheckSetting } from '../../state/settings';
import { useIsSlotImporting, useSlotTrack } from '../../state/songSlots';
import { useAsyncAction, type AsyncAction } from '../../state/useAsyncAction';

interface NewComparison {
  readonly hint: string;
  readonly isReady: boolean;
  readonly areTracksIdentical: boolean;
  readonly coverCheck: boolean;
  readonly setCoverCheck: (coverCheck: boolean) => void;
  readonly start: AsyncAction<[]>;
}

export function useNewComparison(): NewComparison {
  const navigation = useNavigation();
  const { comparisonService } = useServices();
  const trackA = useSlotTrack('A');
  const trackB = useSlotTrack('B');
  const isImportingA = useIsSlotImporting('A');
  const isImportingB = useIsSlotImporting('B');
  const [coverCheck, setCoverCheck] = useCoverCheckSetting();
  const isReady = Boolean(trackA && trackB);
  const nextStep = describeNextStep(
    Boolean(trackA) || isImportingA,
    Boolean(trackB) || isImportingB,
  );

  const start = useAsyncAction(async () => {
    if (trackA && trackB) {
      const comparisonId = await comparisonService.startComparison({
        trackAId: trackA.id,
        trackBId: trackB.id,
        coverCheck,
      });
      if (navigation.isFocused()) {
        navigation.dispatch(
          StackActions.replace('Analysing', { comparisonId }),
        );
      }
    }
  });

  return {
    hint: `${nextStep} Nothing is uploaded.`,
    isReady,
    areTracksIdentical: isReady && trackA?.sha256 === trackB?.sha256,
    coverCheck,
    setCoverCheck,
    start,
  };
}

function describeNextStep(hasTrackA: boolean, hasTrackB: boolean): string {
  if (hasTrackA === hasTrackB) {
    return hasTrackA ? 'Comparing is free.' : 'Add two songs.';
  }
  return `Add song ${hasTrackA ? 'B' : 'A'} to compare.`;
}
