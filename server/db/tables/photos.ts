import type { ColumnType } from 'kysely';

export interface PhotoTable {
  id: string;
  ownerId: string;
  /** Set for a chat photo, which only its owner and this person may fetch. */
  sharedWith: string | null;
  createdAt: Date;
  /** When the sweep for orphans last found it in use. */
  checkedAt: ColumnType<never, never, Date>;
}

export interface PhotoTables {
  photos: PhotoTable;
}
