import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (account_id);

    create table one_time_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table rate_limits (
      key_hash bytea primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );

    create table purchases (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      transaction_hash bytea not null unique,
      product_id text not null,
      token text not null,
      state text not null
        check (state in ('pending', 'granted', 'refunded', 'failed')),
      remaining_checks integer not null default 0 check (remaining_checks >= 0),
      is_acknowledged boolean not null,
      subscription_hash bytea,
      started_at timestamptz,
      expires_at timestamptz,
      renewal_product_id text,
      is_superseded boolean not null default false,
      verified_at timestamptz not null,
      created_at timestamptz not null default now()
    );
    create index on purchases (account_id);
    create index on purchases (subscription_hash);

    create table ledger_entries (
      id uuid primary key default gen_random_uuid(),
      purchase_id uuid not null references purchases on delete cascade,
      type text not null check (type in ('grant', 'reservation', 'refund')),
      amount integer not null,
      reservation_id uuid unique references ledger_entries on delete cascade,
      created_at timestamptz not null default now()
    );
    create index on ledger_entries (purchase_id);

    create table redeemed_transactions (
      transaction_hash bytea primary key
    );
  `.execute(database);
}
