import type { PickupWindow } from './pickup-window.ts';
import { MINUTE } from './time.ts';

export const SLOT_LENGTH = 15 * MINUTE;

export interface PickupSlot {
  start: Date;
  /** The window's last slot once it has begun, which the app calls "Now". */
  isNow: boolean;
}

/** The slots a diner can still choose, earliest first; none once the window is over. */
export function pickupSlots({ pickupStart, pickupEnd }: PickupWindow, now: Date): PickupSlot[] {
  if (now >= pickupEnd) return [];
  const starts: Date[] = [];
  for (let time = pickupStart.getTime(); time < pickupEnd.getTime(); time += SLOT_LENGTH) {
    starts.push(new Date(time));
  }
  const lastStart = starts.at(-1);
  if (lastStart && lastStart <= now) return [{ start: lastStart, isNow: true }];
  return starts.filter((start) => start >= now).map((start) => ({ start, isNow: false }));
}
