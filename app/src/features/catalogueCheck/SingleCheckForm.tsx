import { getTrackProfile } from '@akin/engine';
import { useCallback, type ReactElement } from 'react';
import { useRecoilValue } from 'recoil';

import { Notice } from '../../components/Notice';
import { useServices } from '../../state/services';
import { slotContentState, useSlotTrack } from '../../state/songSlots';
import { useAsyncValue } from '../../state/useAsyncValue';
import { describeRequestError } from '../errors/describeRequestError';
import { LeaveConfirmation } from '../songSlot/LeaveConfirmation';
import { SongSlot } from '../songSlot/SongSlot';
import { CheckForm } from './CheckForm';

/** Checks a song that has no comparison. The phone analyses it first, to warn about a hummed take. */
export function SingleCheckForm({
  initialTrackId,
}: {
  readonly initialTrackId?: string;
}): ReactElement {
  const { featureService } = useServices();
  const slotContent = useRecoilValue(slotContentState('single'));
  const track = useSlotTrack('single');
  const profile = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) =>
        track &&
        getTrackProfile(await featureService.loadFeatures(track, { signal })),
      [featureService, track],
    ),
  );

  return (
    <>
      <CheckForm
        track={profile.errorCode ? null : track}
        isSoloMelody={profile.value?.isSoloMelody}
        hasUnsavedSong={slotContent.status !== 'empty'}
      >
        <SongSlot slot="single" initialTrackId={initialTrackId} />
        {profile.errorCode && (
          <Notice {...describeRequestError(profile.errorCode, track?.title)} />
        )}
      </CheckForm>
      <LeaveConfirmation />
    </>
  );
}
