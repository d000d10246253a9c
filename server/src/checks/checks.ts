import type { RefundReason } from '@akin/protocol';

import type { CatalogueMatch } from '../catalogue/catalogue';
import type { Check, Database } from '../database/schema';
import { addSecondsToNow, MINUTE_SECONDS, NOW } from '../database/time';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { lockAccount, refundCheck, reserveCheck } from '../ledger/ledger';
import { deleteUploadFiles } from './uploadFiles';

/** Short, because the app may never have learnt of a check whose upload does not start. */
const RESERVATION_TIMEOUT_SECONDS = 5 * MINUTE_SECONDS;

export interface CheckKey {
  readonly id: string;
  readonly accountId: string;
}

export type CheckOutcome =
  | { readonly matches: readonly CatalogueMatch[] }
  | { readonly refundReason: RefundReason };

/** Reserves one check. A retry gets the track's unfinished check, and is not charged. */
export function createCheck(
  database: Database,
  accountId: string,
  trackId: string,
): Promise<Check> {
  return database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    const unfinishedCheck = await transaction
      .selectFrom('catalogueChecks')
      .selectAll()
      .where(builder => builder.and({ accountId, trackId }))
      .where('expiresAt', '>', NOW)
      .executeTakeFirst();
    if (unfinishedCheck) {
      return unfinishedCheck;
    }

    const reservationId = await reserveCheck(transaction, accountId);
    if (reservationId === null) {
      throw new HttpError('insufficient_balance', 'checkBalance is 0');
    }
    return transaction
      .insertInto('catalogueChecks')
      .values({
        accountId,
        trackId,
        reservationId,
        status: 'pending',
        expiresAt: addSecondsToNow(RESERVATION_TIMEOUT_SECONDS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Throws `not_found`, also for the check of another account. */
export function getCheck(database: Database, key: CheckKey): Promise<Check> {
  return database
    .selectFrom('catalogueChecks')
    .selectAll()
    .where(builder => builder.and(key))
    .executeTakeFirstOrThrow(
      () => new HttpError('not_found', `The account has no check ${key.id}`),
    );
}

/** Deletes the audio and records `outcome`. Only the first outcome of a check counts. */
export async function finishCheck(
  { config, database }: Dependencies,
  { id, accountId }: CheckKey,
  outcome: CheckOutcome,
): Promise<void> {
  await deleteUploadFiles(config, id);
  await database.transaction().execute(async transaction => {
    await lockAccount(transaction, accountId);
    const check = await transaction
      .updateTable('catalogueChecks')
      .set(
        'matches' in outcome
          ? { status: 'done', matches: JSON.stringify(outcome.matches) }
          : { status: 'refunded', refundReason: outcome.refundReason },
      )
      .set({ expiresAt: null })
      .where('id', '=', id)
      .where('expiresAt', 'is not', null)
      .returning(['status', 'reservationId'])
      .executeTakeFirst();
    if (check?.status === 'refunded') {
      await refundCheck(transaction, check.reservationId);
    }
  });
}

/** Refunds the checks that an abandoned upload or a crashed process left unfinished. */
export async function refundExpiredChecks(
  dependencies: Dependencies,
  filter: Partial<CheckKey> = {},
): Promise<void> {
  const expiredChecks = await dependencies.database
    .selectFrom('catalogueChecks')
    .select(['id', 'accountId', 'status'])
    .where(builder => builder.and(filter))
    .where('expiresAt', '<=', NOW)
    .execute();
  for (const check of expiredChecks) {
    await finishCheck(dependencies, check, {
      refundReason:
        check.status === 'searching' ? 'search_timeout' : 'upload_incomplete',
    });
  }
}

/** Deletes the check with its audio and results, and refunds it unless it was done. */
export async function deleteCheck(
  { config, database }: Dependencies,
  key: CheckKey,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await lockAccount(transaction, key.accountId);
    const check = await transaction
      .deleteFrom('catalogueChecks')
      .where(builder => builder.and(key))
      .returning(['id', 'status', 'reservationId'])
      .executeTakeFirst();
    if (check && check.status !== 'done') {
      await refundCheck(transaction, check.reservationId);
      await deleteUploadFiles(config, check.id);
    }
  });
}
