import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../database/schema';
import { NOW } from '../database/time';
import type { Dependencies } from '../dependencies';
import { hashText } from '../hashing';
import type { StoreNotification } from '../stores/storeGateway';
import { markRedeemed } from './redemptions';
import { verifyPurchase } from './verifyPurchase';

/** A lapsed plan can resume after 60 days of billing retries or a 3-month pause. */
const IS_RECENT_PLAN = sql`expires_at > now() - interval '100 days'`;

/** Unsettled purchases and plans at their renewal are due on every run, other plans daily. */
const IS_DUE = sql<SqlBool>`(
  (
    (state = 'pending' or (state = 'granted' and not is_acknowledged))
    and created_at > now() - interval '30 days'
  )
  or (
    renewal_product_id is not null
    and expires_at between now() - interval '1 day' and now() + interval '1 hour'
  )
  or (${IS_RECENT_PLAN} and verified_at < now() - interval '1 day')
)`;

/** Verifies matching purchases again. One that fails keeps its stored state. */
async function refreshPurchases(
  dependencies: Dependencies,
  filter: Expression<SqlBool>,
): Promise<void> {
  const purchases = await dependencies.database
    .updateTable('purchases')
    .set({ verifiedAt: NOW })
    .where('isSuperseded', '=', false)
    .where(filter)
    .returning(['productId', 'token'])
    .execute();
  for (const purchase of purchases) {
    try {
      await verifyPurchase(dependencies, purchase);
    } catch (error) {
      dependencies.logger.warn({ err: error }, 'Purchase refresh failed');
    }
  }
}

/** Picks up renewals, expiries, cancellations and completed payments. */
export function refreshDuePurchases(dependencies: Dependencies): Promise<void> {
  return refreshPurchases(dependencies, IS_DUE);
}

/** Refreshes the plans and pending purchases of one account. */
export function refreshAccountPurchases(
  dependencies: Dependencies,
  accountId: string,
): Promise<void> {
  return refreshPurchases(
    dependencies,
    sql<SqlBool>`account_id = ${accountId} and (state = 'pending' or ${IS_RECENT_PLAN})`,
  );
}

/** Applies polled refunds. A refunded transaction not yet submitted can never grant. */
export async function applyStoreRefunds({
  database,
  storeGateway,
}: Dependencies): Promise<void> {
  for (const transactionId of await storeGateway.listRefundedTransactionIds()) {
    await markRedeemed(database, transactionId);
    await setPurchaseState(database, transactionId, 'refunded');
  }
}

/**
 * Notifications can be late, repeated or out of order, so one only prompts a
 * fetch of the current state.
 */
export async function applyNotification(
  dependencies: Dependencies,
  notification: StoreNotification,
): Promise<void> {
  const { database, storeGateway } = dependencies;
  if (notification.isRefundReversal) {
    const storeTransaction = await storeGateway.fetchTransaction(notification);
    if (storeTransaction?.state === 'paid') {
      await setPurchaseState(
        database,
        storeTransaction.transactionId,
        'granted',
      );
    }
  }
  await verifyPurchase(dependencies, notification);
}

async function setPurchaseState(
  database: Database,
  transactionId: string,
  state: 'granted' | 'refunded',
): Promise<void> {
  await database
    .updateTable('purchases')
    .set({ state })
    .where('transactionHash', '=', hashText(transactionId))
    .where('state', '!=', state)
    .execute();
}
