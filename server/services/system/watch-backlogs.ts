import { Gauge } from 'prom-client';
import type { Context } from '../../common/context.ts';

/** Adds the two numbers that an operator should be woken by, read whenever metrics are. */
export function watchBacklogs({ db, jobs, metrics }: Context): void {
  new Gauge({
    name: 'moderation_inbox_open',
    help: 'Items in the moderation inbox that nobody has resolved.',
    registers: [metrics],
    async collect() {
      const { open } = await db
        .selectFrom('reports')
        .select(({ fn }) => fn.countAll<number>().as('open'))
        .where('resolvedAt', 'is', null)
        .executeTakeFirstOrThrow();
      this.set(open);
    },
  });
  new Gauge({
    name: 'jobs_waiting',
    help: 'Jobs that are queued, running or waiting for another try, by kind.',
    labelNames: ['job'],
    registers: [metrics],
    async collect() {
      this.reset();
      for (const { name, count } of await jobs.countUnfinished(db)) this.set({ job: name }, count);
    },
  });
}
