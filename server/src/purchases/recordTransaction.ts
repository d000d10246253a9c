import { PRODUCT_CHECK_COUNTS, type PurchaseResult } from '@akin/protocol';
import { sql } from 'kysely';

import type {
  DatabaseTransaction,
  Purchase,
  PurchaseState,
} from '../database/schema';
import { NOW } from '../database/time';
import { hashText } from '../hashing';
import { grantChecks, lockAccount } from '../ledger/ledger';
import type {
  StoreTransaction,
  SubscriptionPeriod,
} from '../stores/storeGateway';
import { findOwnerId, getSubscriptionHashes } from './findOwnerId';
import { isRedeemed, markRedeemed } from './redemptions';

export type VerificationResult = Omit<PurchaseResult, 'account'>;

const PURCHASE_STATES: Record<StoreTransaction['state'], PurchaseState> = {
  paid: 'granted',
  pending: 'pending',
  cancelled: 'failed',
  refunded: 'refunded',
};

function getVerificationResult({
  state,
  isSuperseded,
  expiresAt,
}: Purchase): VerificationResult {
  switch (state) {
    case 'pending':
      return { status: 'pending' };
    case 'failed':
      return { status: 'failed', reason: 'cancelled' };
    case 'refunded':
      return { status: 'failed', reason: 'refunded' };
    case 'granted':
      return isSuperseded || (expiresAt !== null && expiresAt <= new Date())
        ? { status: 'failed', reason: 'expired' }
        : { status: 'granted' };
  }
}

/** Google Play reports a token as expired when its period continues under a new token. */
function isReplacedSubscription(
  { subscriptionId, expiresAt }: SubscriptionPeriod,
  { subscriptionHash }: Pick<Purchase, 'subscriptionHash'>,
): boolean {
  return (
    expiresAt <= new Date() &&
    !subscriptionHash?.equals(hashText(subscriptionId))
  );
}

function savePurchase(
  transaction: DatabaseTransaction,
  accountId: string,
  storeTransaction: StoreTransaction,
): Promise<Purchase> {
  const { transactionId, productId, token, isAcknowledged, period } =
    storeTransaction;
  const mutableColumns = {
    state: PURCHASE_STATES[storeTransaction.state],
    token,
    isAcknowledged,
    subscriptionHash: period ? hashText(period.subscriptionId) : null,
    expiresAt: period?.expiresAt ?? null,
    renewalProductId: period?.renewalProductId ?? null,
    verifiedAt: NOW,
  };
  return transaction
    .insertInto('purchases')
    .values({
      accountId,
      productId,
      transactionHash: hashText(transactionId),
      startedAt: period?.startedAt,
      ...mutableColumns,
    })
    .onConflict(conflict =>
      conflict.column('transactionHash').doUpdateSet({
        ...mutableColumns,
        // A refund is final: Google Play can still report a voided purchase as paid.
        state: sql`case when purchases.state = 'refunded' then 'refunded' else excluded.state end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Ends all periods of a subscription but the latest, which resets the allowance.
 * That is `purchase`, unless a later one was recorded while it was being fetched.
 */
async function supersedeEarlierPeriods(
  transaction: DatabaseTransaction,
  purchase: Purchase,
  period: SubscriptionPeriod,
): Promise<void> {
  const subscriptionHashes = getSubscriptionHashes(period);
  const laterPurchase = await transaction
    .selectFrom('purchases')
    .select('id')
    .where('subscriptionHash', 'in', subscriptionHashes)
    .where('startedAt', '>', purchase.startedAt)
    .orderBy('startedAt', 'desc')
    .executeTakeFirst();
  await transaction
    .updateTable('purchases')
    .set({ isSuperseded: true })
    .where('subscriptionHash', 'in', subscriptionHashes)
    .where('id', '!=', laterPurchase?.id ?? purchase.id)
    .execute();
}

/**
 * Stores what a store reported and grants its checks, once. `submitterId` is the
 * account that sent the receipt; it is absent for notifications and polling.
 */
export async function recordTransaction(
  transaction: DatabaseTransaction,
  storeTransaction: StoreTransaction,
  submitterId?: string,
): Promise<VerificationResult> {
  const { transactionId, productId, quantity, period } = storeTransaction;
  // Serialises submissions of one receipt, also from different accounts.
  await sql`select pg_advisory_xact_lock(hashtext(${transactionId}))`.execute(
    transaction,
  );

  const previous = await transaction
    .selectFrom('purchases')
    .select(['accountId', 'subscriptionHash'])
    .where('transactionHash', '=', hashText(transactionId))
    .executeTakeFirst();
  const ownerId =
    previous?.accountId ??
    (await findOwnerId(transaction, storeTransaction)) ??
    submitterId;
  if (!ownerId || (submitterId && submitterId !== ownerId)) {
    return { status: 'failed', reason: 'other_account' };
  }
  // A redeemed period is still recorded, without checks, so that its renewals follow.
  if (!previous && !period && (await isRedeemed(transaction, transactionId))) {
    return { status: 'failed', reason: 'already_redeemed' };
  }
  if (previous && period && isReplacedSubscription(period, previous)) {
    return { status: 'failed', reason: 'expired' };
  }

  await lockAccount(transaction, ownerId);
  const purchase = await savePurchase(transaction, ownerId, storeTransaction);
  if (purchase.state === 'granted') {
    if (period && !purchase.isSuperseded) {
      await supersedeEarlierPeriods(transaction, purchase, period);
    }
    if (await markRedeemed(transaction, transactionId)) {
      const checkCount = PRODUCT_CHECK_COUNTS[productId] * quantity;
      await grantChecks(transaction, purchase.id, checkCount);
    }
  }
  return getVerificationResult(purchase);
}
