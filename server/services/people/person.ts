import { type RawBuilder, sql } from 'kysely';
import type { Person } from '#domain/api/fields';

/** Selects the user in the row of `table`, which is `users` or its alias, as a `Person`. */
export function personFrom(table: string): RawBuilder<Person> {
  const column = (name: string): RawBuilder<unknown> => sql.ref(`${table}.${name}`);
  return sql`json_build_object(
    'id', ${column('id')},
    'displayName', ${column('displayName')},
    'photoUrl', ${column('photoUrl')},
    'isSample', ${column('isSample')})`;
}
