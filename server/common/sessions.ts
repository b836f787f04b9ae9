import { hash, randomBytes } from 'node:crypto';
import { after, DAY } from '#domain/time';
import type { Db } from '../db/schema.ts';
import { publish } from './broadcast.ts';
import type { Basics } from './context.ts';

export interface Session {
  id: string;
  userId: string;
}

const LIFETIME = 180 * DAY;
const RENEW_WITHIN = 150 * DAY;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession({ db, clock }: Basics, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      createdAt: now,
      expiresAt: after(now, LIFETIME),
    })
    .execute();
  return token;
}

/** A session in use is renewed, so only one that lies unused expires. */
export async function findSession(
  { db, clock }: Basics,
  token: string,
): Promise<Session | undefined> {
  const now = clock.now();
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (session && session.expiresAt < after(now, RENEW_WITHIN)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: after(now, LIFETIME) })
      .where('id', '=', session.id)
      .execute();
  }
  return session;
}

/** Ends one session or all of a user's, with their push tokens and event streams. */
export async function endSessions(db: Db, userId: string, sessionId?: string): Promise<void> {
  const ofUser = db.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? ofUser.where('id', '=', sessionId) : ofUser).execute();
  await publish(db, { kind: 'sessions_ended', userId, sessionId });
}
