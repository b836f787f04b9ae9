import { type SelectQueryBuilder, sql } from 'kysely';
import type { Reservation } from '#domain/api/reservations';
import { canReportProblem } from '#domain/reservation-terms';
import { isoInstant } from '../../db/iso-instant.ts';
import type { Db, Tables } from '../../db/schema.ts';
import type { ListingTable } from '../../db/tables/dinners.ts';
import { dinnerSummaryFrom } from '../listings/dinner-summary.ts';
import { personFrom } from '../people/person.ts';
import type { Locked } from './lock.ts';

const OWN_COLUMNS = [
  'paymentIntentId',
  'pickupCode',
  'codeLockedUntil',
  'problem',
  'releaseAt',
] as const;
const ADDRESS_COLUMNS = ['addressLine', 'addressLat', 'addressLng'] as const;

type Shared = Omit<
  Reservation,
  'paymentIntentId' | 'pickupCode' | 'address' | 'codeLockedUntil' | 'problem'
>;
type Row = { shared: Shared } & Pick<Locked, (typeof OWN_COLUMNS)[number]> &
  Pick<ListingTable, (typeof ADDRESS_COLUMNS)[number]>;

/** What the diner and the cook both see, whatever the time. */
const SHARED = sql<Shared>`json_build_object(
  'id', reservations.id,
  'listingId', listing_id,
  'dinerId', diner_id,
  'diner', ${personFrom('users')},
  'dinner', ${dinnerSummaryFrom()},
  'portions', portions,
  'amountMinor', amount_minor,
  'feeMinor', fee_minor,
  'currency', reservations.currency,
  'status', reservations.status,
  'endReason', end_reason,
  'refundStatus', (select status from refunds where intent_id = payment_intent_id),
  'holdExpiresAt', case when reservations.status = 'pending_payment'
    then ${isoInstant(sql`hold_expires_at`)} end,
  'pickupSlot', ${isoInstant(sql`pickup_slot`)},
  'allergensAdded', allergens_added,
  'confirmedAt', ${isoInstant(sql`confirmed_at`)},
  'pickedUpAt', ${isoInstant(sql`picked_up_at`)},
  'noteWrittenAt', (select ${isoInstant(sql`warm_notes.created_at`)} from warm_notes
    where reservation_id = reservations.id),
  'createdAt', ${isoInstant(sql`reservations.created_at`)})`;

export function selectReservations(
  db: Pick<Db, 'selectFrom'>,
): SelectQueryBuilder<Tables, 'reservations' | 'listings' | 'users', Row> {
  return db
    .selectFrom('reservations')
    .innerJoin('listings', 'listings.id', 'reservations.listingId')
    .innerJoin('users', 'users.id', 'reservations.dinerId')
    .select([SHARED.as('shared'), ...OWN_COLUMNS, ...ADDRESS_COLUMNS]);
}

const PROBLEM_STATES = { open: 'reported', decided: 'settled' } as const;

export function toReservation(row: Row, viewerId: string, now: Date): Reservation {
  const { addressLine: line, addressLat: lat, addressLng: lng, codeLockedUntil, releaseAt } = row;
  const { dinerId, status, dinner } = row.shared;
  const isDiner = dinerId === viewerId;
  const mayCollect = isDiner && status === 'confirmed';
  const pickupStart = new Date(dinner.pickupStart);
  const mayReport = isDiner && canReportProblem({ status, pickupStart, releaseAt }, now);
  return {
    ...row.shared,
    codeLockedUntil:
      codeLockedUntil && codeLockedUntil > now ? codeLockedUntil.toISOString() : null,
    problem: row.problem ? PROBLEM_STATES[row.problem] : mayReport ? 'can_report' : null,
    ...(isDiner && row.paymentIntentId && { paymentIntentId: row.paymentIntentId }),
    ...(mayCollect && { pickupCode: row.pickupCode }),
    ...(mayCollect &&
      line !== null &&
      lat !== null &&
      lng !== null && { address: { line, lat, lng } }),
  };
}
