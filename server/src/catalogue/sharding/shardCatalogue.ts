import { sql } from 'kysely';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';

import { getConnectionString } from '../../database/connection';
import { lockCatalogueState } from '../database/catalogueState';
import { HNSW_SEARCH_WIDTH } from '../database/embeddings';
import { openCatalogueDatabase } from '../database/openCatalogueDatabase';
import type { CatalogueDatabase } from '../database/schema';

const PARTITION_KEYS = {
  song_contents: 'song_id',
  song_embeddings: 'song_id',
  // Replaced first, because its rule depends on `posting_lists`.
  posting_additions: 'bucket',
  posting_lists: 'bucket',
};

/** Gives each hash its own posting list, which keeps the lists of millions of songs short. */
const WHOLE_HASH_MASK = -1;

/** Replaces the large tables of an empty catalogue by hash partitions on `shardUrls`. */
export async function shardCatalogue(
  database: CatalogueDatabase,
  shardUrls: readonly string[],
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const { featureVersion, bucketMask } =
      await lockCatalogueState(transaction);
    if (featureVersion !== null || bucketMask === WHOLE_HASH_MASK) {
      throw new Error(
        'Only a new catalogue can be sharded. Set CATALOGUE_DATABASE_URL to an empty database.',
      );
    }
    await sql`create extension if not exists postgres_fdw`.execute(transaction);
    await transaction
      .updateTable('catalogueState')
      .set({ bucketMask: WHOLE_HASH_MASK })
      .execute();

    for (const [tableName, keyName] of Object.entries(PARTITION_KEYS)) {
      await sql`
        alter table ${sql.id(tableName)} rename to unpartitioned;
        create table ${sql.id(tableName)} (like unpartitioned) partition by hash (${sql.id(keyName)});
        drop table unpartitioned;
      `.execute(transaction);
    }
    for (const [shardIndex, shardUrl] of shardUrls.entries()) {
      await prepareShard(shardUrl);
      await attachShard(transaction, shardUrl, shardIndex, shardUrls.length);
    }
  });
}

async function prepareShard(shardUrl: string): Promise<void> {
  const shard = await openCatalogueDatabase(shardUrl);
  const storedSong = await shard
    .selectFrom('songContents')
    .select('songId')
    .limit(1)
    .executeTakeFirst()
    .finally(() => shard.destroy());
  if (storedSong) {
    const { host, pathname } = new URL(shardUrl);
    throw new Error(`The shard ${host}${pathname} already holds songs`);
  }
}

async function attachShard(
  transaction: CatalogueDatabase,
  shardUrl: string,
  shardIndex: number,
  shardCount: number,
): Promise<void> {
  const { host, port, database, user, password } = new Client(
    getConnectionString(shardUrl),
  );
  const server = sql.id(`shard_${shardIndex}`);
  const serverOptions = {
    ...Object.fromEntries(new URL(shardUrl).searchParams),
    host,
    port: String(port),
    dbname: database,
    options: `-c hnsw.ef_search=${HNSW_SEARCH_WIDTH}`,
    extensions: 'vector',
    async_capable: 'true',
    batch_size: '1000',
    fetch_size: '10000',
  };
  await sql`
    create server ${server} foreign data wrapper postgres_fdw options (${sql.raw(formatOptions(serverOptions))});
    create user mapping for current_user server ${server} options (${sql.raw(formatOptions({ user, password }))});
  `.execute(transaction);

  for (const tableName of Object.keys(PARTITION_KEYS)) {
    await sql`
      create foreign table ${sql.id(`${tableName}_${shardIndex}`)} partition of ${sql.id(tableName)}
      for values with (modulus ${sql.lit(shardCount)}, remainder ${sql.lit(shardIndex)})
      server ${server} options (table_name ${sql.lit(tableName)})
    `.execute(transaction);
  }
}

/** These statements take no parameters, so the values are escaped. Empty options are omitted. */
function formatOptions(options: Record<string, string | undefined>): string {
  return Object.entries(options)
    .flatMap(([name, value]) =>
      value ? [`${escapeIdentifier(name)} ${escapeLiteral(value)}`] : [],
    )
    .join(', ');
}
