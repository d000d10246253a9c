import type { ProductId, PurchaseFailureReason } from '@akin/protocol';

import { ApiError } from '../../api/apiError';
import { BillingError } from '../capabilities/billing';
import { logUnlessRecoverable } from '../recoverableErrors';

/** The running or latest purchase or restore. */
export interface PurchaseActivity {
  /** Null for a restore. */
  readonly productId: ProductId | null;
  readonly status:
    | 'running'
    | 'granted'
    | 'restored'
    | 'pending'
    /** Paid, but the server has not been reached since. */
    | 'unverified'
    /** Nothing was paid, because the server or the store was unreachable. */
    | 'no_connection'
    | 'store_unavailable'
    | 'failed'
    | PurchaseFailureReason;
}

export type PurchaseStatus = PurchaseActivity['status'];

/** Returns null for an expired session, which leads to Sign in and needs no message. */
export function classifyPurchaseError(error: unknown): PurchaseStatus | null {
  logUnlessRecoverable(error);
  if (error instanceof ApiError) {
    return error.code === 'invalid_session' ? null : 'no_connection';
  }
  if (error instanceof BillingError && error.code !== 'failed') {
    return error.code === 'network' ? 'no_connection' : 'store_unavailable';
  }
  return 'failed';
}
