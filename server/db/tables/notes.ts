import type { Generated } from 'kysely';

export interface WarmNoteTable {
  id: Generated<string>;
  reservationId: string;
  authorId: string | null;
  cookId: string;
  text: string;
  hearts: number | null;
  photoUrl: string | null;
  createdAt: Date;
  /** Set by the operator. The row stays, so that no second note can replace it. */
  removedAt: Date | null;
}

export interface NoteTables {
  warmNotes: WarmNoteTable;
}
