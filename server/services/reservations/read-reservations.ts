import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Page, PageQuery, Person } from '#domain/api/fields';
import type { DinnerSummary } from '#domain/api/listings';
import type { Reservation } from '#domain/api/reservations';
import { canReportProblem } from '#domain/reservation-terms';
import type { Context } from '../../common/context.ts';
import { notFound } from '../../common/errors.ts';
import { pageByTime } from '../../common/paging.ts';
import { type Arg, precompile } from '../../db/precompile.ts';
import type { Db, Tables } from '../../db/schema.ts';
import type { ListingTable } from '../../db/tables/dinners.ts';
import type { ReservationTable } from '../../db/tables/reservations.ts';
import { dinnerSummaryFrom } from '../listings/dinner-summary.ts';
import { personFrom } from '../people/person.ts';
import { IS_LIVE } from './lock.ts';

type Row = Selectable<ReservationTable> &
  Pick<ListingTable, 'addressLine' | 'addressLat' | 'addressLng' | 'pickupStart'> & {
    diner: Person;
    dinner: DinnerSummary;
    refundStatus: Reservation['refundStatus'];
    noteWrittenAt: Date | null;
  };

export function selectReservations(
  db: Pick<Db, 'selectFrom'>,
): SelectQueryBuilder<Tables, 'reservations' | 'listings' | 'users', Row> {
  return db
    .selectFrom('reservations')
    .innerJoin('listings', 'listings.id', 'reservations.listingId')
    .innerJoin('users', 'users.id', 'reservations.dinerId')
    .selectAll('reservations')
    .select(['addressLine', 'addressLat', 'addressLng', 'pickupStart'])
    .select((eb) => [
      personFrom('users').as('diner'),
      dinnerSummaryFrom().as('dinner'),
      eb
        .selectFrom('refunds')
        .select('refunds.status')
        .whereRef('refunds.intentId', '=', 'reservations.paymentIntentId')
        .as('refundStatus'),
      eb
        .selectFrom('warmNotes')
        .select('warmNotes.createdAt')
        .whereRef('warmNotes.reservationId', '=', 'reservations.id')
        .as('noteWrittenAt'),
    ]);
}

const PROBLEM_STATES = { open: 'reported', decided: 'settled' } as const;

const iso = (time: Date | null): string | null => time?.toISOString() ?? null;

export function toReservation(row: Row, viewerId: string, now: Date): Reservation {
  const { addressLine: line, addressLat: lat, addressLng: lng, codeLockedUntil } = row;
  const isDiner = row.dinerId === viewerId;
  const mayCollect = isDiner && row.status === 'confirmed';
  const mayReport = isDiner && canReportProblem(row, now);
  return {
    id: row.id,
    listingId: row.listingId,
    dinerId: row.dinerId,
    diner: row.diner,
    dinner: row.dinner,
    portions: row.portions,
    amountMinor: row.amountMinor,
    feeMinor: row.feeMinor,
    currency: row.currency,
    status: row.status,
    endReason: row.endReason,
    refundStatus: row.refundStatus,
    holdExpiresAt: row.status === 'pending_payment' ? iso(row.holdExpiresAt) : null,
    pickupSlot: iso(row.pickupSlot),
    allergensAdded: row.allergensAdded,
    confirmedAt: iso(row.confirmedAt),
    pickedUpAt: iso(row.pickedUpAt),
    codeLockedUntil: codeLockedUntil && codeLockedUntil > now ? iso(codeLockedUntil) : null,
    noteWrittenAt: iso(row.noteWrittenAt),
    problem: row.problem ? PROBLEM_STATES[row.problem] : mayReport ? 'can_report' : null,
    createdAt: row.createdAt.toISOString(),
    ...(isDiner && row.paymentIntentId && { paymentIntentId: row.paymentIntentId }),
    ...(mayCollect && { pickupCode: row.pickupCode }),
    ...(mayCollect &&
      line !== null &&
      lat !== null &&
      lng !== null && { address: { line, lat, lng } }),
  };
}

const selectOne = precompile((arg: Arg<{ id: string; viewerId: string }>, db) =>
  selectReservations(db)
    .where('reservations.id', '=', arg('id'))
    .where((eb) => eb.or({ dinerId: arg('viewerId'), 'reservations.cookId': arg('viewerId') })),
);

export async function getReservation(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  viewerId: string,
  id: string,
): Promise<Reservation> {
  const [row] = await selectOne(db, { id, viewerId });
  if (!row) throw notFound();
  return toReservation(row, viewerId, clock.now());
}

/** A diner's reservations, without the holds that came to nothing. Upcoming ones soonest first. */
export function listReservations(
  { db, clock }: Context,
  dinerId: string,
  { when, ...page }: PageQuery & { when?: 'upcoming' | 'past' },
): Promise<Page<Reservation>> {
  const query = selectReservations(db)
    .where('dinerId', '=', dinerId)
    .where(
      sql<boolean>`(reservations.status <> 'cancelled'
        or exists (select from refunds where refunds.intent_id = payment_intent_id))`,
    )
    .$if(when === 'upcoming', (all) => all.where(IS_LIVE))
    .$if(when === 'past', (all) => all.where(({ not }) => not(IS_LIVE)));
  const order =
    when === 'upcoming'
      ? ({ time: 'listings.pickupStart', id: 'reservations.id', direction: 'asc' } as const)
      : { time: 'reservations.createdAt', id: 'reservations.id' };
  return pageByTime(query, page, order, (row) => toReservation(row, dinerId, clock.now()));
}

/** Everyone who paid for a cook's dinner, and so was given the address. */
export async function listDiners(
  { db, clock }: Context,
  cookId: string,
  listingId: string,
  page: PageQuery,
): Promise<Page<Reservation>> {
  await db
    .selectFrom('listings')
    .select('id')
    .where((eb) => eb.and({ id: listingId, cookId }))
    .executeTakeFirstOrThrow(notFound);
  const query = selectReservations(db)
    .where('listingId', '=', listingId)
    .where('confirmedAt', 'is not', null);
  const order = { time: 'pickupSlot', id: 'reservations.id', direction: 'asc' } as const;
  return pageByTime(query, page, order, (row) => toReservation(row, cookId, clock.now()));
}
