import type { ColumnType } from 'kysely';

/** Read as a value, written as JSON text: `pg` would turn an array into a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;

/** A point in space as `toCube` writes it. It is only compared in SQL, never read. */
export type Cube = ColumnType<never, string, string>;
