export const RESERVATION_STATUSES = [
  'pending_payment',
  'confirmed',
  'picked_up',
  'no_show',
  'cancelled',
  'cancelled_by_diner',
  'cancelled_by_cook',
  'refunded',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** These keep portions from others, and can still be cancelled. */
export const LIVE_RESERVATION_STATUSES = ['pending_payment', 'confirmed'] as const;

export function isLiveReservation(status: ReservationStatus): boolean {
  return LIVE_RESERVATION_STATUSES.some((live) => live === status);
}

/** Why a reservation ended without a dinner. It stays visible after the refund. */
export const END_REASONS = [
  'declined',
  'dismissed',
  'replaced',
  'expired',
  'withdrawn',
  'diner_cancelled',
  'diner_cancelled_late',
  'cook_cancelled',
] as const;
export type EndReason = (typeof END_REASONS)[number];

export type Effect =
  'restore_portions' | 'cancel_intent' | 'refund' | 'cook_earns' | 'notify_cook' | 'notify_diner';

export interface Transition {
  from: readonly ReservationStatus[];
  /** Left out, the status stays as it is. */
  to?: ReservationStatus;
  actor: 'diner' | 'cook' | 'provider' | 'clock' | 'operator';
  reason?: EndReason;
  effects: readonly Effect[];
}

const endHold = (actor: Transition['actor'], reason: EndReason): Transition => ({
  from: ['pending_payment'],
  to: 'cancelled',
  actor,
  reason,
  effects: ['restore_portions', 'cancel_intent'],
});

/** The whole life of a reservation. The server changes a status only through this table. */
export const TRANSITIONS = {
  pay: { from: ['pending_payment'], to: 'confirmed', actor: 'provider', effects: ['notify_cook'] },
  decline: endHold('provider', 'declined'),
  dismiss: endHold('diner', 'dismissed'),
  replace: endHold('diner', 'replaced'),
  expire: endHold('clock', 'expired'),
  withdraw: endHold('cook', 'withdrawn'),
  pay_late: { from: ['cancelled'], actor: 'provider', effects: ['refund'] },
  diner_cancel: {
    from: ['confirmed'],
    to: 'cancelled_by_diner',
    actor: 'diner',
    reason: 'diner_cancelled',
    effects: ['restore_portions', 'refund', 'notify_cook'],
  },
  diner_cancel_late: {
    from: ['confirmed'],
    to: 'cancelled_by_diner',
    actor: 'diner',
    reason: 'diner_cancelled_late',
    effects: ['restore_portions', 'cook_earns', 'notify_cook'],
  },
  cook_cancel: {
    from: ['confirmed'],
    to: 'cancelled_by_cook',
    actor: 'cook',
    reason: 'cook_cancelled',
    effects: ['restore_portions', 'refund', 'notify_diner'],
  },
  remove_diner: {
    from: ['confirmed'],
    to: 'cancelled_by_diner',
    actor: 'operator',
    reason: 'withdrawn',
    effects: ['restore_portions', 'refund', 'notify_cook'],
  },
  pick_up: {
    from: ['confirmed'],
    to: 'picked_up',
    actor: 'cook',
    effects: ['cook_earns', 'notify_diner'],
  },
  miss: {
    from: ['confirmed'],
    to: 'no_show',
    actor: 'clock',
    effects: ['cook_earns', 'notify_diner'],
  },
  /** The dinner is off, so a diner who cancelled late has cost the cook nothing. */
  waive_late_charge: { from: ['cancelled_by_diner'], actor: 'cook', effects: ['refund'] },
  grant_refund: {
    from: ['picked_up', 'no_show', 'cancelled_by_diner'],
    actor: 'operator',
    effects: ['refund', 'notify_cook'],
  },
  refund_accepted: {
    from: ['picked_up', 'no_show', 'cancelled', 'cancelled_by_diner', 'cancelled_by_cook'],
    to: 'refunded',
    actor: 'provider',
    effects: [],
  },
} as const satisfies Record<string, Transition>;

export type ReservationEvent = keyof typeof TRANSITIONS;

export function transitionFor(
  status: ReservationStatus,
  event: ReservationEvent,
): Transition | undefined {
  const transition: Transition = TRANSITIONS[event];
  return transition.from.includes(status) ? transition : undefined;
}
