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
      artist text not null,
      name_hash bytea not null,
      duration_ms integer not null
    );
    create index on songs (name_hash);

    create table song_contents (
      song_id integer primary key,
      features bytea not null,
      fingerprint bytea not null,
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

    create table pending_postings (
      slice_index smallint not null,
      song_id integer not null,
      hashes integer[] not null,
      time_indices smallint[] not null
    );
    create index on pending_postings (slice_index);

    -- A foreign table has no "on conflict do update", so a shard applies it through this rule.
    -- A list stops growing at 28,672 bytes, which is MAX_LIST_BYTES.
    create table posting_additions (like posting_lists);
    create rule append_postings as on insert to posting_additions do instead
      insert into posting_lists values (new.bucket, new.postings)
      on conflict (bucket) do update
      set postings = posting_lists.postings || excluded.postings
      where length(posting_lists.postings) < 28672;
  `.execute(database);
}
