import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button, ButtonRow } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { PairTitle } from '../../components/PairTitle';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MAX_TITLE_LENGTH } from '../../repositories/track';
import { createPair, SIDES, type Pair } from '../../services/sides';
import type { ComparisonWithTracks } from '../../state/comparisons';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';
import { SPACING } from '../../theme';
import { describeError } from '../errors/describeError';

/** The titles of both songs, which open a sheet for renaming them. */
export function SongTitles({
  records,
}: {
  readonly records: ComparisonWithTracks;
}): ReactElement {
  const { trackA, trackB } = records;
  const { trackService } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Edits survive a tap outside the sheet. Only Cancel and Save clear them.
  const [edits, setEdits] = useState<Partial<Pair<string>>>({});
  const titles = createPair(
    side => edits[side] ?? records[`track${side}`].title,
  );
  const isBlank = createPair(side => titles[side].trim() === '');

  function endEditing(): void {
    setIsSheetVisible(false);
    setEdits({});
  }

  const saving = useAsyncAction(async () => {
    for (const side of SIDES.filter(name => name in edits)) {
      await trackService.renameTrack(records[`track${side}`].id, titles[side]);
    }
    endEditing();
  });

  return (
    <>
      <Touchable
        accessibilityLabel={`Rename ${trackA.title} and ${trackB.title}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <View style={styles.titles}>
          <PairTitle titleA={trackA.title} titleB={trackB.title} />
        </View>
        <Icon icon={faPen} size={10} color="textSecondary" />
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title="Rename songs"
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ButtonRow>
            <Button variant="secondary" label="Cancel" onPress={endEditing} />
            <Button
              label="Save"
              disabled={isBlank.A || isBlank.B}
              isBusy={saving.isRunning}
              onPress={saving.runAction}
            />
          </ButtonRow>
        }
      >
        <View style={styles.fields}>
          {SIDES.map(side => (
            <TextField
              key={side}
              label={`Song ${side}`}
              value={titles[side]}
              error={isBlank[side] ? 'Enter a title.' : null}
              maxLength={MAX_TITLE_LENGTH}
              autoCapitalize="words"
              returnKeyType="done"
              onChangeText={title => setEdits({ ...edits, [side]: title })}
            />
          ))}
          {saving.errorCode && <Notice {...describeError(saving.errorCode)} />}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  titles: { flexShrink: 1 },
  fields: { gap: SPACING.lg },
});
