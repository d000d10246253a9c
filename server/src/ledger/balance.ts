import { isPlanId, PRODUCT_CHECK_COUNTS, type Account } from '@akin/protocol';

import type { Database, Purchase } from '../database/schema';
import { NOW } from '../database/time';

type ActivePurchase = Pick<
  Purchase,
  'id' | 'productId' | 'remainingChecks' | 'expiresAt' | 'renewalProductId'
>;
type Balance = Omit<Account, 'userId' | 'email'>;

/**
 * Returns the purchases whose checks can be spent, in spending order: plan
 * periods, then packs from the oldest. A refunded, expired or superseded
 * purchase drops out of this list, and its unspent checks with it.
 */
export function listActivePurchases(
  database: Database,
  accountId: string,
): Promise<ActivePurchase[]> {
  return database
    .selectFrom('purchases')
    .select([
      'id',
      'productId',
      'remainingChecks',
      'expiresAt',
      'renewalProductId',
    ])
    .where('accountId', '=', accountId)
    .where('state', '=', 'granted')
    .where('isSuperseded', '=', false)
    .where(builder =>
      builder('expiresAt', 'is', null).or('expiresAt', '>', NOW),
    )
    .orderBy('expiresAt', order => order.asc().nullsLast())
    .orderBy('createdAt')
    .execute();
}

/** With a plan in each store, the allowances add up and the longer-lasting plan is named. */
export async function getBalance(
  database: Database,
  accountId: string,
): Promise<Balance> {
  const balance: Balance = {
    plan: 'none',
    planRenewsAt: null,
    planEndsAt: null,
    nextPlan: null,
    checkBalance: 0,
    monthlyAllowance: 0,
    allowanceUsed: 0,
  };
  for (const purchase of await listActivePurchases(database, accountId)) {
    const { productId, remainingChecks, renewalProductId } = purchase;
    balance.checkBalance += remainingChecks;
    if (isPlanId(productId)) {
      const periodEnd = purchase.expiresAt?.toISOString() ?? null;
      const allowance = PRODUCT_CHECK_COUNTS[productId];
      balance.plan = productId;
      balance.nextPlan = renewalProductId;
      balance.planRenewsAt = renewalProductId ? periodEnd : null;
      balance.planEndsAt = renewalProductId ? null : periodEnd;
      balance.monthlyAllowance += allowance;
      balance.allowanceUsed += allowance - remainingChecks;
    }
  }
  return balance;
}
