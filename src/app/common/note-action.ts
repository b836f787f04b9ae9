import type { Reservation } from '#domain/api/reservations';
import { canEditNote, canWriteNote } from '#domain/warm-notes';

/** What a diner can still do about the note for a reservation, as the words of its button. */
export function noteAction(
  { status, pickedUpAt, noteWrittenAt }: Reservation,
  now: Date,
): 'Leave a warm note' | 'Edit your note' | undefined {
  if (noteWrittenAt)
    return canEditNote(new Date(noteWrittenAt), now) ? 'Edit your note' : undefined;
  const mayWrite = status === 'picked_up' && pickedUpAt && canWriteNote(new Date(pickedUpAt), now);
  return mayWrite ? 'Leave a warm note' : undefined;
}
