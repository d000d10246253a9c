import { isPlanId, PRODUCT_CHECK_COUNTS, type Account } from '@akin/protocol';
import {
  sql,
  type SelectQueryBuilder,
  type ShallowDehydrateObject,
  type SqlBool,
} from 'kysely';

import type { Database, Purchase, Schema } from '../database/schema';

type ActivePurchase = Pick<
  Purchase,
  'id' | 'productId' | 'remainingChecks' | 'expiresAt' | 'renewalProductId'
>;
type Balance = Omit<Account, 'userId' | 'email'>;

const IS_ACTIVE = sql<SqlBool>`
  state = 'granted' and not is_superseded and (expires_at is null or expires_at > now())`;
const SPENDING_ORDER = sql`expires_at nulls last, created_at`;

/**
 * Selects the purchases whose checks can be spent, in spending order: plan
 * periods, then packs from the oldest. A refunded, expired or superseded
 * purchase drops out of this list, and its unspent checks with it.
 */
export function selectActivePurchases(
  database: Database,
  accountId: string,
): SelectQueryBuilder<Schema, 'purchases', ActivePurchase> {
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
    .where(IS_ACTIVE)
    .orderBy(SPENDING_ORDER);
}

/** With a plan in each store, the allowances add up and the longer-lasting plan is named. */
export function computeBalance(
  activePurchases: readonly ShallowDehydrateObject<ActivePurchase>[],
): Balance {
  const balance: Balance = {
    plan: 'none',
    planRenewsAt: null,
    planEndsAt: null,
    nextPlan: null,
    checkBalance: 0,
    monthlyAllowance: 0,
    allowanceUsed: 0,
  };
  for (const purchase of activePurchases) {
    const { productId, remainingChecks, expiresAt, renewalProductId } =
      purchase;
    balance.checkBalance += remainingChecks;
    if (expiresAt !== null && isPlanId(productId)) {
      const periodEnd = new Date(expiresAt).toISOString();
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
