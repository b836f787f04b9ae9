import { before, HOUR, MINUTE } from './time.ts';

export const HOLD_DURATION = 10 * MINUTE;
export const FREE_CANCELLATION_NOTICE = 60 * MINUTE;
export const NO_SHOW_AFTER = HOUR;
export const EARNINGS_RELEASE_AFTER = 24 * HOUR;
export const PICKUP_CODE = { digits: 4, maxFailures: 5, lockDuration: 10 * MINUTE } as const;

export function freeCancellationDeadline(pickupStart: Date): Date {
  return before(pickupStart, FREE_CANCELLATION_NOTICE);
}

/** Whether a diner who cancels now gets their money back. An added allergen lifts the deadline. */
export function cancelsForFree(
  reservation: { pickupStart: Date; allergensAdded: readonly string[] },
  now: Date,
): boolean {
  return (
    reservation.allergensAdded.length > 0 ||
    now <= freeCancellationDeadline(reservation.pickupStart)
  );
}
