import pLimit from 'p-limit';
import type { Context } from './context.ts';

/** Acts on each row that a sweep found. One that fails is left for next time and stops no other. */
export async function sweepRows<Row>(
  ctx: Context,
  rows: Row[],
  act: (row: Row) => Promise<unknown>,
  concurrency = 3,
): Promise<void> {
  await pLimit(concurrency).map(rows, async (row) => {
    if (ctx.stopping.aborted) return;
    await act(row).catch((err: unknown) => {
      ctx.log.error({ err }, 'A sweep could not act on a row');
    });
  });
}
