import type { DatabaseTransaction, LedgerEntryType } from '../database/schema';
import { selectActivePurchases } from './balance';

interface LedgerEntry {
  readonly purchaseId: string;
  readonly type: LedgerEntryType;
  readonly amount: number;
  readonly reservationId?: string;
}

/**
 * Serialises changes to one account's balance until `transaction` ends. Call it before
 * changing any of the account's rows, or the transaction can deadlock with the account's deletion.
 */
export async function lockAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<void> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
}

/**
 * Appends `entry` and applies it to its purchase. Returns the entry's id, or
 * null for a second refund of one reservation, which changes nothing.
 */
async function appendEntry(
  transaction: DatabaseTransaction,
  entry: LedgerEntry,
): Promise<string | null> {
  const insertedEntry = await transaction
    .insertInto('ledgerEntries')
    .values(entry)
    .onConflict(conflict => conflict.column('reservationId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedEntry) {
    return null;
  }
  await transaction
    .updateTable('purchases')
    .set(builder => ({
      remainingChecks: builder('remainingChecks', '+', entry.amount),
    }))
    .where('id', '=', entry.purchaseId)
    .execute();
  return insertedEntry.id;
}

export async function grantChecks(
  transaction: DatabaseTransaction,
  purchaseId: string,
  checkCount: number,
): Promise<void> {
  await appendEntry(transaction, {
    purchaseId,
    type: 'grant',
    amount: checkCount,
  });
}

/**
 * Takes one check, from the plan allowance first and then from the oldest pack.
 * Returns the reservation's id for `refundCheck`, or null when the balance is 0.
 */
export async function reserveCheck(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<string | null> {
  await lockAccount(transaction, accountId);
  const purchases = await selectActivePurchases(
    transaction,
    accountId,
  ).execute();
  const source = purchases.find(purchase => purchase.remainingChecks > 0);
  if (!source) {
    return null;
  }
  return appendEntry(transaction, {
    purchaseId: source.id,
    type: 'reservation',
    amount: -1,
  });
}

/**
 * Returns a reserved check to the purchase that it came from. Does nothing when
 * the reservation is already refunded or was deleted with its account.
 */
export async function refundCheck(
  transaction: DatabaseTransaction,
  reservationId: string,
): Promise<void> {
  const reservation = await transaction
    .selectFrom('ledgerEntries')
    .select('purchaseId')
    .where('id', '=', reservationId)
    .where('type', '=', 'reservation')
    .executeTakeFirst();
  if (reservation) {
    await appendEntry(transaction, {
      purchaseId: reservation.purchaseId,
      type: 'refund',
      amount: 1,
      reservationId,
    });
  }
}
