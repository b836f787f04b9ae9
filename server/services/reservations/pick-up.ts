import type { Reservation } from '#domain/api/reservations';
import { PICKUP_CODE } from '#domain/reservation-terms';
import { countOf } from '#domain/text';
import { after, MINUTE } from '#domain/time';
import { changed, publish } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import { AppError } from '../../common/errors.ts';
import type { Trx } from '../../db/schema.ts';
import { advance } from './advance.ts';
import { type Locked, lockReservation, requireRole } from './lock.ts';
import { getReservation } from './read-reservations.ts';

export async function pickUp(
  ctx: Context,
  cookId: string,
  id: string,
  code: string,
): Promise<Reservation> {
  await requireRole(ctx.db, id, cookId, 'cook');
  const isHandedOver = await ctx.db.transaction().execute(async (trx) => {
    const reservation = await lockReservation(trx, id);
    const isRight = code === reservation.pickupCode;
    if (reservation.pickedUpAt && isRight) return true;
    requireWaiting(reservation, ctx.clock.now());
    if (isRight) await advance(ctx, trx, reservation, 'pick_up');
    else await countFailure(ctx, trx, reservation);
    return isRight;
  });
  // Refused only now, so that the failure is committed.
  if (!isHandedOver) throw new AppError('pickup_code_wrong');
  return getReservation(ctx, cookId, id);
}

function requireWaiting({ status, codeLockedUntil }: Locked, now: Date): void {
  if (status !== 'confirmed') {
    throw new AppError('conflict', 'This reservation is not waiting for pickup.');
  }
  if (!codeLockedUntil || codeLockedUntil <= now) return;
  const minutes = Math.ceil((codeLockedUntil.getTime() - now.getTime()) / MINUTE);
  throw new AppError(
    'pickup_locked',
    `Too many wrong codes. Try again in ${countOf(minutes, 'minute')}.`,
  );
}

async function countFailure(ctx: Context, trx: Trx, reservation: Locked): Promise<void> {
  const codeFailures = (reservation.codeFailures + 1) % PICKUP_CODE.maxFailures;
  const locks = codeFailures === 0;
  const codeLockedUntil = locks ? after(ctx.clock.now(), PICKUP_CODE.lockDuration) : null;
  await trx
    .updateTable('reservations')
    .set({ codeFailures, codeLockedUntil })
    .where('id', '=', reservation.id)
    .execute();
  if (locks) await publish(trx, changed('reservations', reservation.cookId, reservation.dinerId));
}
