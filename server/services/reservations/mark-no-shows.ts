import { sql } from 'kysely';
import { NO_SHOW_AFTER } from '#domain/reservation-terms';
import { before, SECOND } from '#domain/time';
import type { Sweep } from '../../common/context.ts';
import { sweepRows } from '../../common/sweep-rows.ts';
import { advance } from './advance.ts';
import { lockReservation } from './lock.ts';

export const markNoShows: Sweep = {
  name: 'mark-no-shows',
  everyMs: 30 * SECOND,
  async run(ctx) {
    const missed = await ctx.db
      .selectFrom('reservations')
      .innerJoin('listings', 'listings.id', 'reservations.listingId')
      .select('reservations.id')
      .where('reservations.status', '=', sql.lit('confirmed'))
      .where('pickupEnd', '<=', before(ctx.clock.now(), NO_SHOW_AFTER))
      .execute();
    await sweepRows(ctx, missed, ({ id }) =>
      ctx.db.transaction().execute(async (trx) => {
        const reservation = await lockReservation(trx, id);
        if (reservation.status === 'confirmed') await advance(ctx, trx, reservation, 'miss');
      }),
    );
  },
};
