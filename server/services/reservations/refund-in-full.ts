import type { Context } from '../../common/context.ts';
import type { Trx } from '../../db/schema.ts';
import { advance } from './advance.ts';
import type { Locked } from './lock.ts';

/** Whether its charge has bought the dinner, and is not owed back. */
export function isCharged({ status, releaseAt }: Locked): boolean {
  return status === 'confirmed' || releaseAt !== null;
}

/** The operator's refund of a charged reservation. Earnings already released are taken back. */
export async function refundInFull(ctx: Context, trx: Trx, reservation: Locked): Promise<void> {
  const event = reservation.status === 'confirmed' ? 'cook_cancel' : 'grant_refund';
  await advance(ctx, trx, reservation, event);
}
