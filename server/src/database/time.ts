import { sql, type RawBuilder } from 'kysely';

/** The database's clock, on which all server instances agree. */
export const NOW = sql<Date>`now()`;

/** `seconds` is negative for a time in the past. */
export function addSecondsToNow(seconds: number): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${seconds})`;
}

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;
