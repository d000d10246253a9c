import type { Account } from '@akin/protocol';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { createInvalidSessionError } from '../auth/requireSession';
import { deleteOrphanedUploadFiles } from '../checks/uploadFiles';
import type { Database } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { computeBalance, selectActivePurchases } from '../ledger/balance';

export async function findOrCreateAccountId(
  database: Database,
  email: string,
): Promise<string> {
  const { id } = await database
    .insertInto('accounts')
    .values({ email })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Throws `invalid_session` if the account was deleted during the request. */
export async function getAccount(
  database: Database,
  accountId: string,
): Promise<Account> {
  const { email, purchases } = await database
    .selectFrom('accounts')
    .select([
      'email',
      jsonArrayFrom(selectActivePurchases(database, accountId)).as('purchases'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => createInvalidSessionError());
  return { userId: accountId, email, ...computeBalance(purchases) };
}

/** Deletes the account, if it exists, and its uploads. Every table that refers to it cascades. */
export async function deleteAccount(
  dependencies: Dependencies,
  filter: { id: string } | { email: string },
): Promise<void> {
  await dependencies.database
    .deleteFrom('accounts')
    .where(builder => builder.and(filter))
    .execute();
  await deleteOrphanedUploadFiles(dependencies);
}
