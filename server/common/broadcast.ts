import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Point } from '#domain/geo';
import type { Audience } from '#domain/listings';
import type { LiveEvent, Topic } from '#domain/live-events';
import type { Db } from '../db/schema.ts';
import type { ClockSetting } from './clock.ts';

export const BROADCAST_CHANNEL = 'broadcasts';

/** A message to every server. NOTIFY takes 8,000 bytes, so events carry ids and short text. */
export type Broadcast =
  | { kind: 'users'; userIds: string[]; event: LiveEvent }
  /** For those near a dinner's snapped point who may see it. */
  | { kind: 'neighbours'; cookId: string; audience: Audience; near: Point; event: LiveEvent }
  | { kind: 'sessions_ended'; userId: string; sessionId?: string }
  | { kind: 'clock_moved'; setting: ClockSetting }
  /** Not published: this server lost its connection for a while, and may have missed some. */
  | { kind: 'gap' };

/** Inside a transaction it goes out on commit, and not at all on rollback. */
export async function publish(db: Db, ...broadcasts: Broadcast[]): Promise<void> {
  await sql`select ${publishing(sql.val(payloadsOf(...broadcasts)))}`.execute(db);
}

/** The same as a column, for a statement that gives one row and can save the round trip. */
export function publishing(payloads: Expression<string[]>): RawBuilder<number> {
  return sql`(select count(pg_notify(${BROADCAST_CHANNEL}, payload))
    from unnest(${payloads}::text[]) payload)`;
}

export function payloadsOf(...broadcasts: Broadcast[]): string[] {
  return broadcasts.map((broadcast) => JSON.stringify(broadcast));
}

/** Tells these users' open apps to fetch something again. */
export function changed(topic: Topic, ...userIds: string[]): Broadcast {
  return { kind: 'users', userIds, event: { type: 'changed', topic } };
}
