import { ApiError } from '../api/apiError';
import { BillingError } from './capabilities/billing';
import { logError } from './errors';

/** For background work, where an unreachable server or store is normal and not a fault. */
export function logUnlessRecoverable(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof BillingError)) {
    logError(error);
  }
}
