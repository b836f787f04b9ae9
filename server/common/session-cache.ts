import { LRUCache } from 'lru-cache';
import { MINUTE } from '#domain/time';
import type { Context } from './context.ts';

interface StoredSession {
  id: string;
  userId: string;
  expiresAt: Date;
}

const KEEP_FOR = 5 * MINUTE;

const cachesByServer = new WeakMap<object, LRUCache<string, StoredSession>>();

/**
 * Users with a session that has just ended. Theirs bypass the cache until all that it held has
 * expired, so not even a look-up that raced with the sign-out can bring a session back.
 */
const uncached = new LRUCache<string, true>({ ttl: KEEP_FOR + MINUTE, ttlAutopurge: true });

export function stopCachingSessionsOf(userId: string): void {
  uncached.set(userId, true);
}

export function cachedSession(ctx: Context, tokenHash: string): StoredSession | undefined {
  const session = cacheOf(ctx).get(tokenHash);
  return session && !uncached.has(session.userId) ? session : undefined;
}

export function cacheSession(ctx: Context, tokenHash: string, session: StoredSession): void {
  if (!uncached.has(session.userId)) cacheOf(ctx).set(tokenHash, session);
}

function cacheOf({ broadcasts }: Context): LRUCache<string, StoredSession> {
  const known = cachesByServer.get(broadcasts);
  if (known) return known;
  const cache = new LRUCache<string, StoredSession>({ max: 25_000, ttl: KEEP_FOR });
  cachesByServer.set(broadcasts, cache);
  broadcasts.on('broadcast', (broadcast) => {
    if (broadcast.kind === 'sessions_ended') stopCachingSessionsOf(broadcast.userId);
    if (broadcast.kind === 'gap') cache.clear();
  });
  return cache;
}
