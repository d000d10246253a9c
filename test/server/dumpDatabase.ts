import type { Dependencies } from '@akin/server';
import { sql } from 'kysely';

/** Returns every value of every table whose name matches, with binary values read as text. */
export async function dumpDatabase(
  database: Dependencies['database'],
  tablePattern = '%',
) {
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
      and tablename like ${tablePattern}
  `.execute(database);

  const values = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } =
      await sql<object>`select * from ${sql.id(schemaname, tablename)}`.execute(
        database,
      );
    values.push(...rows.flatMap(Object.values));
  }
  return values
    .map(value =>
      Buffer.isBuffer(value) ? value.toString('latin1') : JSON.stringify(value),
    )
    .join('\n');
}
