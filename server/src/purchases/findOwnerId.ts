import { z } from 'zod';

import type { DatabaseTransaction } from '../database/schema';
import { hashText } from '../hashing';
import type {
  StoreTransaction,
  SubscriptionPeriod,
} from '../stores/storeGateway';

/** Hashes of the subscription of `period` and of the one that it replaced. */
export function getSubscriptionHashes(period: SubscriptionPeriod): Buffer[] {
  return [period.subscriptionId, period.replacedSubscriptionId]
    .filter(id => id !== undefined)
    .map(hashText);
}

/**
 * Returns the account to which an unrecorded transaction belongs: the account
 * that bought it or, if that was deleted, the one to which its subscription was
 * restored. Returns undefined when neither exists.
 */
export async function findOwnerId(
  transaction: DatabaseTransaction,
  { accountId, period }: StoreTransaction,
): Promise<string | undefined> {
  // Google Play accepts any text as an account id.
  const { data: buyerId } = z.uuid().safeParse(accountId);
  if (buyerId) {
    const buyer = await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', buyerId)
      .executeTakeFirst();
    if (buyer) {
      return buyer.id;
    }
  }
  if (!period) {
    return undefined;
  }
  const latestPeriod = await transaction
    .selectFrom('purchases')
    .select('accountId')
    .where('subscriptionHash', 'in', getSubscriptionHashes(period))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latestPeriod?.accountId;
}
