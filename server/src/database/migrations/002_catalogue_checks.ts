import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalogue_checks (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      reservation_id uuid not null unique
        references ledger_entries on delete cascade,
      track_id text not null,
      status text not null
        check (status in ('pending', 'uploading', 'searching', 'done', 'refunded')),
      refund_reason text,
      matches jsonb not null default '[]',
      expires_at timestamptz,
      created_at timestamptz not null default now(),
      check ((expires_at is null) = (status in ('done', 'refunded')))
    );
    create index on catalogue_checks (account_id);
    create index on catalogue_checks (expires_at) where expires_at is not null;
  `.execute(database);
}
