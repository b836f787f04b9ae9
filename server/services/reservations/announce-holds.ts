import { setTimeout as sleep } from 'node:timers/promises';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import { EVENT_COLUMNS, portionsChanged } from '../listings/listing-events.ts';

interface Hold {
  listingId: string;
  dinerId: string;
}

const GATHERED_FOR = 50;
const waitingByServer = new WeakMap<object, Hold[]>();

/**
 * Tells open apps of a committed hold, together with others of the same moment. PostgreSQL syncs
 * transactions that notify one at a time, which would cap holds a second for all servers together.
 * A server that is killed just then leaves a count stale until the dinner's next change.
 */
export function announceHold(ctx: Context, hold: Hold): void {
  const waiting = waitingByServer.get(ctx.db);
  if (waiting) return void waiting.push(hold);
  const holds = [hold];
  waitingByServer.set(ctx.db, holds);
  announceSoon(ctx, holds).catch((err: unknown) => {
    ctx.log.warn({ err }, 'Could not announce new holds');
  });
}

async function announceSoon(ctx: Context, holds: Hold[]): Promise<void> {
  await sleep(GATHERED_FOR, undefined, { signal: ctx.stopping }).catch(() => undefined);
  waitingByServer.delete(ctx.db);
  const busy = await ctx.db.transaction().execute(async (trx) => {
    // Read afresh and locked, so that an older count never overtakes a newer one. A dinner that is
    // locked already goes with the next batch: waiting for it could deadlock.
    const listings = await trx
      .selectFrom('listings')
      .select(EVENT_COLUMNS)
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(holds.map(({ listingId }) => listingId)))))
      .forShare()
      .skipLocked()
      .execute();
    const read = new Set(listings.map(({ id }) => id));
    const { told = [], left = [] } = Object.groupBy(holds, ({ listingId }) =>
      read.has(listingId) ? 'told' : 'left',
    );
    const toDiners = told.map(({ dinerId }) => changed('reservations', dinerId));
    await publish(trx, ...listings.map(portionsChanged), ...toDiners);
    return left;
  });
  if (!ctx.stopping.aborted) for (const hold of busy) announceHold(ctx, hold);
}
