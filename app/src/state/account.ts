import type { Account } from '@akin/protocol';
import { useRecoilValue } from 'recoil';

import type { DeletionResult } from '../services/account/deletionService';
import type { PurchaseActivity } from '../services/account/purchaseActivity';
import type { SessionState } from '../services/account/sessionService';
import { createObservableAtom } from './observableAtom';

const sessionState = createObservableAtom(
  'session',
  services => services.sessionService.session,
);
const isOfflineState = createObservableAtom(
  'isOffline',
  services => services.sessionService.isOffline,
);
const purchaseActivityState = createObservableAtom(
  'purchaseActivity',
  services => services.purchaseService.activity,
);
const deletionResultState = createObservableAtom(
  'deletionResult',
  services => services.deletionService.result,
);

export function useSession(): SessionState {
  return useRecoilValue(sessionState);
}

/** The last known account, or null unless signed in. */
export function useAccount(): Account | null {
  const session = useSession();
  return session.status === 'signed_in' ? session.account : null;
}

/** True when the signed-in account could not be refreshed. */
export function useIsAccountStale(): boolean {
  const isOffline = useRecoilValue(isOfflineState);
  return useAccount() !== null && isOffline;
}

export function usePurchaseActivity(): PurchaseActivity | null {
  return useRecoilValue(purchaseActivityState);
}

export function useDeletionResult(): DeletionResult | null {
  return useRecoilValue(deletionResultState);
}
