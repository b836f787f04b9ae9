import { type Expression, type RawBuilder, sql } from 'kysely';

/** A time as the API gives it. Parsing one into a `Date` only to print it again is far slower. */
export function isoInstant(time: Expression<unknown>): RawBuilder<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
