import pLimit from 'p-limit';
import { DAY, HOUR, MINUTE } from '#domain/time';
import { runDue } from '../../common/background.ts';
import { readConfig } from '../../common/config.ts';
import { openContext } from '../../context.ts';
import { AirwallexError } from '../../providers/airwallex/client.ts';
import { retryRefund } from '../../services/payments/retry-refund.ts';
import { startFakeAirwallex } from '../fakes/airwallex.ts';
import { TEST_START } from '../support/scenarios.ts';
import { createDatabase, runSql } from '../support/storage.ts';
import { audit } from './audit.ts';
import { History } from './history.ts';
import { makeAMove } from './moves.ts';
import { seeded } from './random.ts';

const EVENING_JUMPS = [1, 4, 9, 11, 11, 15, 30, 60].map((minutes) => minutes * MINUTE);
const LATER_JUMPS = [2 * HOUR, 13 * HOUR, DAY, DAY + HOUR];
const MAX_DAYS_TO_SETTLE = 6;

/**
 * Runs histories side by side, on one database and one clock, through the real services and the
 * Airwallex provider. `plant` may spoil the context first, to show that a bug would be noticed.
 */
export async function runHistories({ postgresUrl, seed, count, plant = undefined }) {
  const airwallex = await startFakeAirwallex();
  const DATABASE_URL = await createDatabase(postgresUrl, { template: 'template' });
  const config = readConfig({ ...airwallex.settings, DATABASE_URL, LOG_LEVEL: 'silent' });
  const { ctx, close } = await openContext(config);
  try {
    const world = createWorld(ctx, airwallex);
    await plant?.(ctx);
    return await play(world, seed, count);
  } finally {
    await close();
    await airwallex.stop();
    await runSql(postgresUrl, `drop database ${new URL(DATABASE_URL).pathname.slice(1)} (force)`);
  }
}

function createWorld(ctx, airwallex) {
  const world = {
    ctx,
    airwallex,
    now: Date.parse(TEST_START),
    isCalm: false,
    faults: 0,
    failures: [],
    /** The history of each reservation and beneficiary. */
    owners: new Map(),
    ownerOf: (owner = '') => world.owners.get(owner) ?? world.owners.get(owner.slice(0, 36)),
    failedLookups: new Set(),
    async readReservations(orders) {
      const ids = orders.map(({ id }) => id);
      const query = ctx.db.selectFrom('reservations').selectAll();
      const rows = ids.length
        ? await query.where((eb) => eb('id', '=', eb.fn.any(eb.val(ids)))).execute()
        : [];
      return new Map(rows.map((row) => [row.id, row]));
    },
  };
  ctx.clock.now = () => new Date(world.now);
  // Jobs and sweeps log an error and go on, which must not hide a bug from this test.
  ctx.log.warn = ctx.log.error = ({ err }) => {
    const isProviders = err instanceof AirwallexError || err?.message === 'fetch failed';
    if (!isProviders) world.failures.push(`Logged: ${err?.stack}`);
  };
  const { getIntent } = ctx.payments;
  ctx.payments.getIntent = (id) =>
    getIntent(id).catch((error) => {
      world.failedLookups.add(id);
      throw error;
    });

  const troubled = (owner) => (world.isCalm ? undefined : world.ownerOf(owner));
  airwallex.onEvent = (event, owner) => world.ownerOf(owner)?.events.push(event);
  airwallex.repeatsReplies = (owner) => world.ownerOf(owner)?.providerRandom.chance(0.5);
  airwallex.newRefundStatus = (owner) =>
    troubled(owner)?.providerRandom.weighted({ RECEIVED: 2, ACCEPTED: 4, SETTLED: 3, FAILED: 1 }) ??
    'SETTLED';
  airwallex.faultFor = (route, owner) => {
    const history = troubled(owner);
    if (!history?.providerRandom.chance(history.faultRate)) return undefined;
    const fault = history.providerRandom.pick(['drop', 'drop', 'error']);
    history.note(`${route}: ${fault}`);
    world.faults += 1;
    return fault;
  };
  return world;
}

async function play(world, seed, count) {
  const { ctx, airwallex, failures } = world;
  const random = seeded(seed);
  const all = Array.from({ length: count }, (_, index) => new History(world, `${seed}/${index}`));
  const going = new Set(all);
  const forEach = (step) =>
    pLimit(8).map([...going], async (history) => {
      try {
        await step(history);
      } catch (error) {
        going.delete(history);
        failures.push([`History ${history.seed}: ${error.stack}`, ...history.log].join('\n'));
      }
    });

  async function jump(milliseconds) {
    world.now += milliseconds;
    await runDue(ctx);
    const rows = await world.readReservations([...going].flatMap(({ model }) => model.in('held')));
    await forEach((history) => {
      for (const order of history.model.in('held')) history.follow(order, rows.get(order.id));
      history.model.passTime(world.now);
    });
    airwallex.requests.length = 0;
  }

  await forEach((history) => history.begin());
  for (const jumps of [...Array(6).fill(EVENING_JUMPS), ...Array(4).fill(LATER_JUMPS)]) {
    await forEach(async (history) => {
      for (let moves = history.random.between(0, 4); moves > 0; moves--) await makeAMove(history);
    });
    await jump(random.pick(jumps));
  }

  // From here on no webhook is delivered: reconciliation alone must bring the books to agree.
  world.isCalm = true;
  await forEach((history) => history.windUp());
  for (const { id, status } of airwallex.intents.values()) {
    if (status === 'PENDING_REVIEW') airwallex.confirm(id);
  }
  let findings;
  for (let day = 1; day <= MAX_DAYS_TO_SETTLE; day++) {
    airwallex.settle();
    await retryFailedRefunds(ctx);
    await jump(DAY);
    if (day < 3) continue;
    findings = await audit(ctx.db, airwallex);
    if (findings.problems.length === 0) break;
  }
  await forEach((history) => history.checkOutcome(findings));
  // A copy, so that it takes in nothing that is logged as the connections close.
  return { failures: [...failures], seen: await tally(world, all) };
}

async function retryFailedRefunds(ctx) {
  const failed = await ctx.db
    .selectFrom('refunds')
    .select('id')
    .where('status', '=', 'failed')
    .execute();
  for (const { id } of failed)
    await ctx.db.transaction().execute((trx) => retryRefund(ctx, trx, id));
}

/** How often each thing happened, which shows that the histories reach the awkward corners. */
async function tally({ ctx, airwallex, faults }, histories) {
  const events = await ctx.db
    .selectFrom('reservationHistory')
    .select(({ fn }) => ['event', fn.countAll().as('count')])
    .groupBy('event')
    .execute();
  const countOf = (resources, wanted) =>
    [...resources.values()].filter(({ status }) => status === wanted).length;
  return {
    histories: histories.length,
    ...Object.fromEntries(events.map(({ event, count }) => [event, count])),
    provider_faults: faults,
    refunds_failed: countOf(airwallex.refunds, 'FAILED'),
    disputes_lost: countOf(airwallex.disputes, 'LOST'),
    payouts_paid: countOf(airwallex.transfers, 'PAID'),
    payouts_failed: countOf(airwallex.transfers, 'FAILED'),
  };
}
