import { SECOND } from '#domain/time';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context, Sweep } from '../../common/context.ts';
import { EVENT_COLUMNS, portionsChanged } from './listing-events.ts';
import { hasLiveStatus } from './visibility.ts';

const BATCH_SIZE = 200;

export const closeListings: Sweep = {
  name: 'close-listings',
  everyMs: 5 * SECOND,
  async run(ctx) {
    let closed: number;
    do closed = await closeBatch(ctx);
    while (closed === BATCH_SIZE && !ctx.stopping.aborted);
  },
};

function closeBatch({ db, clock }: Context): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const ended = await trx
      .selectFrom('listings')
      .select('id')
      .where(hasLiveStatus)
      .where('pickupEnd', '<=', clock.now())
      .orderBy('pickupEnd')
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (ended.length === 0) return 0;
    const closed = await trx
      .updateTable('listings')
      .set({ status: 'closed' })
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(ended.map(({ id }) => id)))))
      .returning(EVENT_COLUMNS)
      .execute();
    await publish(
      trx,
      ...closed.flatMap((listing) => [
        portionsChanged(listing),
        changed('listings', listing.cookId),
        changed('dishes', listing.cookId),
      ]),
    );
    return closed.length;
  });
}
