import { computeSum } from '@akin/engine/src/math/statistics';
import { sql, type RawBuilder } from 'kysely';
import { toSql } from 'pgvector';

import type { CatalogueDatabase } from './schema';

const NEIGHBOUR_COUNT = 200;
/** `hnsw.ef_search`. An index scan returns no more rows than this. */
export const HNSW_SEARCH_WIDTH = 500;
/** A song is scored by this many of the query's embeddings, so that one matching section suffices. */
const SCORED_EMBEDDING_COUNT = 3;

interface Neighbour {
  readonly songId: number;
  readonly distance: number;
}

export async function insertEmbeddings(
  database: CatalogueDatabase,
  songId: number,
  embeddings: readonly Float32Array[],
): Promise<void> {
  if (embeddings.length > 0) {
    await database
      .insertInto('songEmbeddings')
      .values(
        embeddings.map(values => ({ songId, embedding: toSql([...values]) })),
      )
      .execute();
  }
}

/**
 * Returns the ids of the songs with the nearest segments, best first. Each is measured
 * against the farthest neighbour, which discounts segments that resemble many songs.
 */
export async function findNearestSongIds(
  database: CatalogueDatabase,
  embeddings: readonly Float32Array[],
): Promise<number[]> {
  const tableNames = await listEmbeddingTables(database);
  const neighbourLists = await Promise.all(
    embeddings.map(embedding =>
      findNeighbours(database, createNeighbourQuery(tableNames, embedding)),
    ),
  );

  const marginsBySong = new Map<number, number[]>();
  neighbourLists.forEach((neighbours, embeddingIndex) => {
    const maxDistance = Math.max(...neighbours.map(({ distance }) => distance));
    for (const { songId, distance } of neighbours) {
      const margins = marginsBySong.get(songId) ?? embeddings.map(() => 0);
      margins[embeddingIndex] = Math.max(
        margins[embeddingIndex],
        maxDistance - distance,
      );
      marginsBySong.set(songId, margins);
    }
  });

  return [...marginsBySong]
    .map(([songId, margins]) => ({
      songId,
      score: computeSum(
        margins
          .sort((left, right) => right - left)
          .slice(0, SCORED_EMBEDDING_COUNT),
      ),
    }))
    .sort((left, right) => right.score - left.score)
    .map(({ songId }) => songId);
}

/** Returns one foreign table per shard, or else the table itself. */
async function listEmbeddingTables(
  database: CatalogueDatabase,
): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relid::text as name from pg_partition_tree('song_embeddings') where isleaf
  `.execute(database);
  return rows.length > 0 ? rows.map(({ name }) => name) : ['song_embeddings'];
}

export function createNeighbourQuery(
  tableNames: readonly string[],
  embedding: Float32Array,
): RawBuilder<Neighbour> {
  const nearestFirst = sql`order by distance limit ${sql.lit(NEIGHBOUR_COUNT)}`;
  // postgres_fdw sends the order and limit to a shard only from its own branch of a union.
  const branches = tableNames.map(
    tableName => sql`(
      select song_id, embedding <#> ${toSql([...embedding])}::halfvec as distance
      from ${sql.table(tableName)} ${nearestFirst}
    )`,
  );
  return sql`select * from (${sql.join(branches, sql` union all `)}) as neighbours ${nearestFirst}`;
}

function findNeighbours(
  database: CatalogueDatabase,
  query: RawBuilder<Neighbour>,
): Promise<Neighbour[]> {
  return database.transaction().execute(async transaction => {
    await sql`set local hnsw.ef_search = ${sql.lit(HNSW_SEARCH_WIDTH)}`.execute(
      transaction,
    );
    return (await query.execute(transaction)).rows;
  });
}
