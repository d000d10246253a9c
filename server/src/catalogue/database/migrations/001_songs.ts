import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists vector;

    create table catalogue_state (
      song_count integer not null,
      feature_version integer,
      bucket_mask integer not null
    );
    insert into catalogue_state values (0, null, (1 << 24) - 1);

    create table songs (
      id integer primary key generated always as identity,
      sha256 bytea not null unique,
      title text not null,
      artist text not null
    );
    create index on songs using hash (lower(title));

    create table song_contents (
      song_id integer primary key,
      features bytea not null,
      audio bytea not null
    );
    -- Uncompressed, so that substring() reads only the bytes that it returns.
    alter table song_contents alter audio set storage external;

    create table song_embeddings (
      song_id integer not null,
      embedding halfvec(128) not null
    );
    create index song_embeddings_index on song_embeddings
      using hnsw (embedding halfvec_ip_ops);

    create table posting_lists (
      bucket integer primary key,
      postings bytea not null
    ) with (fillfactor = 90);
  `.execute(database);
}
