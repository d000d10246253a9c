import type { ReactElement } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { formatListDate } from '../../components/formatDate';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useServices } from '../../state/services';
import { useAsyncValue } from '../../state/useAsyncValue';
import { describeTrack } from './slotLabels';

interface RecentSongListProps {
  readonly onChoose: (trackId: string) => void;
}

interface RecentSongsSheetProps extends RecentSongListProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

export function RecentSongsSheet({
  isVisible,
  onClose,
  onChoose,
}: RecentSongsSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Recent songs"
      onClose={onClose}
      footer={<Button variant="secondary" label="Close" onPress={onClose} />}
    >
      <RecentSongList onChoose={onChoose} />
    </BottomSheet>
  );
}

function RecentSongList({ onChoose }: RecentSongListProps): ReactElement {
  const { trackService } = useServices();
  const { value: tracks = [], isLoading } = useAsyncValue(
    trackService.listRecentTracks,
  );

  if (isLoading) {
    return <Spinner />;
  }
  if (tracks.length === 0) {
    return (
      <Notice
        title="No recent song could be opened"
        message="Choose a file or record instead."
      />
    );
  }
  return (
    <>
      {tracks.map(track => (
        <ListRow
          key={track.id}
          title={track.title}
          subtitle={`${describeTrack(track)} · ${formatListDate(track.createdAt)}`}
          isTruncated
          onPress={() => onChoose(track.id)}
        />
      ))}
    </>
  );
}
