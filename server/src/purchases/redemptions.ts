import type { Database } from '../database/schema';
import { hashText } from '../hashing';

export async function isRedeemed(
  database: Database,
  transactionId: string,
): Promise<boolean> {
  const redemption = await database
    .selectFrom('redeemedTransactions')
    .select('transactionHash')
    .where('transactionHash', '=', hashText(transactionId))
    .executeTakeFirst();
  return redemption !== undefined;
}

/** Returns true only for the first call with `transactionId`. */
export async function markRedeemed(
  database: Database,
  transactionId: string,
): Promise<boolean> {
  const redemption = await database
    .insertInto('redeemedTransactions')
    .values({ transactionHash: hashText(transactionId) })
    .onConflict(conflict => conflict.doNothing())
    .returning('transactionHash')
    .executeTakeFirst();
  return redemption !== undefined;
}
