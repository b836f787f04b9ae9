import * as z from 'zod';

export const BACKUP_FORMAT = 1;

/** A backup is a gzipped tar of this `manifest.json`, `tables/*.jsonl`, `jobs.jsonl` and `photos/`. */
export const manifestSchema = z.object({
  format: z.int(),
  /** The last migration that the database had, which fixes the shape of the rows. */
  migration: z.string(),
  rowsByTable: z.record(z.string().regex(/^\w+$/), z.int()),
});
export type Manifest = z.output<typeof manifestSchema>;
