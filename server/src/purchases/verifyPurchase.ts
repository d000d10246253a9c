import type { PurchaseRequest } from '@akin/protocol';

import type { Dependencies } from '../dependencies';
import { hashText } from '../hashing';
import type { StoreTransaction } from '../stores/storeGateway';
import {
  recordTransaction,
  type VerificationResult,
} from './recordTransaction';

/** A failure is only logged: the checks are granted, and `refreshDuePurchases` retries. */
async function acknowledgeTransaction(
  { database, logger, storeGateway }: Dependencies,
  storeTransaction: StoreTransaction,
): Promise<void> {
  try {
    await storeGateway.acknowledgeTransaction(storeTransaction);
    await database
      .updateTable('purchases')
      .set({ isAcknowledged: true })
      .where('transactionHash', '=', hashText(storeTransaction.transactionId))
      .execute();
  } catch (error) {
    logger.warn({ err: error }, 'Purchase acknowledgement failed');
  }
}

/** Fetches the current state of a purchase from its store and records it. Idempotent. */
export async function verifyPurchase(
  dependencies: Dependencies,
  request: PurchaseRequest,
  submitterId?: string,
): Promise<VerificationResult> {
  const { database, storeGateway } = dependencies;
  const storeTransaction = await storeGateway.fetchTransaction(request);
  if (!storeTransaction) {
    return { status: 'failed', reason: 'invalid' };
  }
  const result = await database
    .transaction()
    .execute(transaction =>
      recordTransaction(transaction, storeTransaction, submitterId),
    );
  // Google Play does not sell a pack again while an earlier one is unconsumed.
  const isDelivered =
    result.status === 'granted' || result.reason === 'already_redeemed';
  if (isDelivered && !storeTransaction.isAcknowledged) {
    await acknowledgeTransaction(dependencies, storeTransaction);
  }
  return result;
}
