import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { runHistories } from '../money/run-histories.ts';

const run = (count, plant?) =>
  runHistories({ ...inject('templates'), seed: 'quick', count, plant });

test('random histories end as the model says, with every penny accounted for', async () => {
  const { failures, seen } = await run(60);
  expect(failures).toEqual([]);
  const corners = ['pay_late', 'diner_cancel_late', 'miss', 'disputes_lost', 'payouts_failed'];
  expect(corners.filter((corner) => !seen[corner])).toEqual([]);
}, 180_000);

test('it catches a payout that is sent again after its reply was lost', async () => {
  const { failures } = await run(15, (ctx) => {
    const { transfer } = ctx.payouts;
    const tried = new Set();
    ctx.payouts.transfer = async (request) => {
      const isRetry = tried.has(request.requestId);
      tried.add(request.requestId);
      if (isRetry) return transfer({ ...request, requestId: randomUUID() });
      await transfer(request);
      throw new TypeError('fetch failed');
    };
  });
  expect(failures.join()).toMatch(/ledger: payouts holds \d+, not \d+/);
}, 180_000);

test('it catches a cook who is left a penny short', async () => {
  const { failures } = await run(8, async ({ db }) => {
    await sql`create function skim() returns trigger language plpgsql as $$
      begin new.amount_minor = new.amount_minor - 1; return new; end $$`.execute(db);
    await sql`create trigger skim before insert on payouts
      for each row execute function skim()`.execute(db);
  });
  expect(failures.join()).toMatch(/the cook earned \d+ and was paid \d+/);
}, 180_000);
