import { links } from '#domain/links';
import { wallTime } from '#domain/pickup-window';
import type { ReservationEvent } from '#domain/reservation-machine';
import { countOf, firstName } from '#domain/text';
import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { type NewNotice, notify } from '../notices/notify.ts';
import type { Locked, Role } from './lock.ts';

interface Facts {
  /** The first name of the other of the two. */
  name: string;
  dish: string;
  portions: string;
  slot: string;
}

type Wording = (facts: Facts) => Pick<NewNotice, 'kind' | 'title' | 'body'>;
type Occasion = ReservationEvent | 'reminder' | 'problem';

const WORDING: Partial<Record<Occasion, Wording>> = {
  pay: ({ name, dish, portions, slot }) => ({
    kind: 'reservation',
    title: `${name} reserved ${dish}`,
    body: `${portions}, for pickup at ${slot}.`,
  }),
  diner_cancel: ({ name, dish, portions }) => ({
    kind: 'cancellation',
    title: `${name} cancelled`,
    body: `${portions} of ${dish} can be reserved again.`,
  }),
  diner_cancel_late: ({ name, dish, portions }) => ({
    kind: 'cancellation',
    title: `${name} cancelled late`,
    body: `You are still paid for ${portions} of ${dish}.`,
  }),
  remove_diner: ({ dish, portions }) => ({
    kind: 'cancellation',
    title: 'A reservation was cancelled',
    body: `${portions} of ${dish} can be reserved again.`,
  }),
  cook_cancel: ({ dish }) => ({
    kind: 'cancellation',
    title: `${dish} is cancelled`,
    body: 'Sorry, your reservation is off. You get a full refund.',
  }),
  reminder: ({ name, dish, slot }) => ({
    kind: 'reminder',
    title: `Pickup at ${slot}`,
    body: `${name} is expecting you for ${dish}. Have your pickup code ready.`,
  }),
  pick_up: ({ name, dish }) => ({
    kind: 'reservation',
    title: `Enjoy your ${dish}`,
    body: `Afterwards, leave ${name} a warm note.`,
  }),
  miss: ({ dish }) => ({
    kind: 'reservation',
    title: `${dish} wasn't picked up`,
    body: 'If you went and nobody was there, report a problem today.',
  }),
  problem: ({ dish }) => ({
    kind: 'money',
    title: 'A diner reported a problem',
    body: `Your earnings for one reservation of ${dish} are on hold while we look into it.`,
  }),
  grant_refund: ({ dish }) => ({
    kind: 'money',
    title: 'A diner was refunded',
    body: `One reservation of ${dish} was refunded, so it no longer counts towards your earnings.`,
  }),
};

/** Gives one side of a reservation the notice for what has just happened. */
export async function tell(
  ctx: Context,
  trx: Trx,
  role: Role,
  occasion: Occasion,
  reservation: Locked,
): Promise<void> {
  const { id, listingId, cookId, dinerId, pickupSlot, pickupStart, timeZone } = reservation;
  const [userId, actorId] = role === 'cook' ? [cookId, dinerId] : [dinerId, cookId];
  const { displayName } = await trx
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', actorId)
    .executeTakeFirstOrThrow();
  const notice = WORDING[occasion]?.({
    name: firstName(displayName),
    dish: reservation.dishName,
    portions: countOf(reservation.portions, 'portion'),
    slot: wallTime(pickupSlot ?? pickupStart, timeZone),
  });
  if (!notice) throw new Error(`There is no notice for ${occasion}.`);
  const link = role === 'cook' ? links.myListing(listingId) : links.reservation(id);
  await notify(ctx, trx, [userId], { ...notice, actorId, link });
}
