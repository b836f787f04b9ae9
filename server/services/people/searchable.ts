import { type RawBuilder, sql } from 'kysely';

/** An index entry holds 2,700 bytes, which thirty heavily accented letters can exceed. */
const MAX_CODE_POINTS = 600;

/** A name without case or accents, the same for what is stored and what is searched. */
export function searchable(name: string): RawBuilder<string> {
  return sql`left(lower(unaccent(${name.toLowerCase()})), ${sql.lit(MAX_CODE_POINTS)})`;
}
