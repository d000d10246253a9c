import { DISCLAIMER, formatReport } from '@akin/engine';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { FinishedComparison } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { SPACING } from '../../theme';
import { DeleteComparisonSheet } from '../comparison/DeleteComparisonSheet';
import { ChordProgressions } from './ChordProgressions';
import { DimensionList } from './DimensionList';
import { DrumPatterns } from './DrumPatterns';
import { GoFurther } from './GoFurther';
import { MatchMap } from './MatchMap';
import { PassageList } from './PassageList';
import { Score } from './Score';
import { SongTitles } from './SongTitles';
import { Summary } from './Summary';
import { TrackFacts } from './TrackFacts';

export function ResultsView({
  records,
}: {
  readonly records: FinishedComparison;
}): ReactElement {
  const {
    comparison: { id: comparisonId },
    result,
    trackA,
    trackB,
  } = records;
  const navigation = useNavigation();
  const { shareSheet } = useServices().capabilities;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const sharing = useAsyncAction(() =>
    shareSheet.shareText({
      title: `${trackA.title} and ${trackB.title}`,
      message: formatReport(trackA.title, trackB.title, result),
    }),
  );

  function openPassage(passageIndex: number): void {
    navigation.navigate('PassagePlayer', { comparisonId, passageIndex });
  }

  return (
    <Screen
      header={
        <Header
          title="Results"
          actions={
            <>
              <IconButton
                icon={faArrowUpFromBracket}
                accessibilityLabel="Share"
                onPress={sharing.runAction}
              />
              <IconButton
                icon={faTrashCan}
                accessibilityLabel="Delete comparison"
                onPress={() => setIsConfirmingDeletion(true)}
              />
            </>
          }
        />
      }
      footerNote={DISCLAIMER}
      footer={
        sharing.errorCode && (
          <Notice title="The report was not shared. Try again." />
        )
      }
    >
      <FadeIn>
        <SongTitles records={records} />
        <Score result={result} />
        <View style={styles.overview}>
          {trackA.sha256 === trackB.sha256 && (
            <Notice
              icon={faEquals}
              title="These tracks are identical"
              message="The same file was compared with itself."
            />
          )}
          <Summary result={result} onOpenPassage={openPassage} />
          <MatchMap records={records} onOpenPassage={openPassage} />
        </View>
        <DimensionList records={records} />
        <PassageList passages={result.passages} onOpenPassage={openPassage} />
        <TrackFacts result={result} />
        <ChordProgressions
          result={result}
          onOpenWholeSong={() =>
            navigation.navigate('SongChords', { comparisonId })
          }
        />
        <DrumPatterns result={result} />
        <GoFurther comparisonId={comparisonId} />
      </FadeIn>
      <DeleteComparisonSheet
        comparisonId={comparisonId}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 20, marginTop: 20, marginBottom: SPACING.xs },
});
