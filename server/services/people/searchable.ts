import { type RawBuilder, sql } from 'kysely';

/** A name without case or accents, the same for what is stored and what is searched. */
export function searchable(name: string): RawBuilder<string> {
  return sql`lower(unaccent(${name.toLowerCase()}))`;
}
