import { sql } from 'kysely';
import { links } from '#domain/links';
import { after, MINUTE, SECOND } from '#domain/time';
import type { Context, Sweep } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { notify } from './notify.ts';

const REMIND_BEFORE_SLOT = 30 * MINUTE;

interface DuePickup {
  id: string;
  dinerId: string;
  cookId: string;
  pickupSlot: Date;
  timeZone: string;
  dishName: string;
}

export const remindOfPickups: Sweep = {
  name: 'remind-of-pickups',
  everyMs: 30 * SECOND,
  async run(ctx) {
    const now = ctx.clock.now();
    // Someone who reserved within the last half hour before their slot needs no reminding.
    const { rows } = await sql<DuePickup>`
      select r.id, r.diner_id, r.cook_id, r.pickup_slot, l.time_zone,
        l.dish_snapshot ->> 'name' as dish_name
      from reservations r join listings l on l.id = r.listing_id
      where r.status = 'confirmed'
        and r.pickup_slot between ${now} and ${after(now, REMIND_BEFORE_SLOT)}
        and extract(epoch from r.pickup_slot - r.confirmed_at) > ${REMIND_BEFORE_SLOT / SECOND}
        and not exists (select from pickup_reminders where reservation_id = r.id)`.execute(ctx.db);
    for (const pickup of rows) {
      await ctx.db.transaction().execute((trx) => remind(ctx, trx, pickup));
    }
  },
};

async function remind(ctx: Context, trx: Trx, pickup: DuePickup): Promise<void> {
  const claimed = await trx
    .insertInto('pickupReminders')
    .values({ reservationId: pickup.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reservationId')
    .executeTakeFirst();
  if (!claimed) return;
  const { timeZone } = pickup;
  const time = pickup.pickupSlot.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  await notify(ctx, trx, [pickup.dinerId], {
    kind: 'reminder',
    actorId: pickup.cookId,
    title: `Pick up at ${time}`,
    body: `${pickup.dishName} is nearly ready. Open your reservation for the way there.`,
    link: links.reservation(pickup.id),
  });
}
