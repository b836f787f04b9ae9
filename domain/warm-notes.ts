import { after, DAY } from './time.ts';

export function canWriteNote(pickedUpAt: Date, now: Date): boolean {
  return now <= after(pickedUpAt, 7 * DAY);
}

export function canEditNote(createdAt: Date, now: Date): boolean {
  return now <= after(createdAt, DAY);
}
