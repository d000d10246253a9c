import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import type { SavedCheck } from '../repositories/catalogueCheck';
import type { Track } from '../repositories/track';
import {
  INITIAL_CHECK_RUN,
  type CheckRun,
} from '../services/catalogue/checkRunner';
import { createObservableAtom } from './observableAtom';
import { createRecordHooks, type Loaded } from './recordState';
import { useTrack } from './tracks';

export interface CheckWithTrack {
  readonly check: SavedCheck;
  readonly track: Track;
}

const { useRecord: useCheck, useRecordIds: useCheckIds } = createRecordHooks(
  'catalogueCheck',
  services => services.checks,
);

export { useCheckIds };

export const { useRecord: useIdentification } = createRecordHooks(
  'identification',
  services => services.identifications,
);

const checkRunsState = createObservableAtom(
  'checkRuns',
  services => services.checkRunner.runs,
);

export function useCheckWithTrack(checkId: string): Loaded<CheckWithTrack> {
  const check = useCheck(checkId);
  const track = useTrack(check?.trackId);
  return useMemo(() => check && track && { check, track }, [check, track]);
}

export function useCheckRun(checkId: string): CheckRun {
  return useRecoilValue(checkRunsState)[checkId] ?? INITIAL_CHECK_RUN;
}
