import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import {
  isCheckUnfinished,
  type SavedCheck,
} from '../../repositories/catalogueCheck';
import type { CheckRun } from '../../services/catalogue/checkRunner';
import { useCheckRun, useCheckWithTrack } from '../../state/catalogue';
import { HistoryRow, PlaceholderRow } from './HistoryRow';

function describeStatus(check: SavedCheck, run: CheckRun): string | undefined {
  if (run.errorCode) {
    return 'Paused – see why';
  }
  switch (check.status) {
    case 'pending':
    case 'uploading':
      return `Uploading – ${Math.round(100 * run.uploadFraction)}%`;
    case 'searching':
      return 'Searching';
    case 'refunded':
      return 'Refunded';
    case 'failed':
      return 'Failed';
    case 'done':
      return undefined;
  }
}

export const CheckRow = memo(function CheckRow({
  checkId,
}: {
  readonly checkId: string;
}): ReactElement {
  const navigation = useNavigation();
  const records = useCheckWithTrack(checkId);
  const run = useCheckRun(checkId);
  const openCheck = (): void =>
    navigation.navigate('CatalogueResults', { checkId });

  if (records === undefined) {
    return <PlaceholderRow />;
  }
  if (records === null) {
    return (
      <ListRow
        title="Unreadable catalogue check"
        subtitle="Its saved data is damaged."
        onPress={openCheck}
      />
    );
  }
  const { check, track } = records;
  return (
    <HistoryRow
      symbol={
        isCheckUnfinished(check) && !run.errorCode ? (
          <Spinner />
        ) : (
          <Icon icon={faMagnifyingGlass} />
        )
      }
      title={track.title}
      subtitle="Catalogue check"
      createdAt={check.createdAt}
      statusText={describeStatus(check, run)}
      onPress={openCheck}
    />
  );
});
