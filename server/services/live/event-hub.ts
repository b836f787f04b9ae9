import type { Writable } from 'node:stream';
import { haversineKm, type Point } from '#domain/geo';
import { RADIUS_KM } from '#domain/limits';
import type { LiveEvent } from '#domain/live-events';
import { SECOND } from '#domain/time';
import type { Broadcast } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Session } from '../../common/sessions.ts';
import { audienceAmong } from './audience-among.ts';

interface Listener {
  area: Point | undefined;
  streams: Map<Writable, Session>;
}

const HEARTBEAT_INTERVAL = 25 * SECOND;
const MAX_STREAMS_PER_USER = 10;
const MAX_UNSENT_BYTES = 256 * 1024;

/** This server's open event streams. It hands each broadcast to those who may hear it. */
export class EventHub {
  readonly #ctx: Context;
  readonly #listeners = new Map<string, Listener>();
  #deliveries = Promise.resolve();

  constructor(ctx: Context) {
    this.#ctx = ctx;
    const heartbeat = setInterval(() => {
      this.#write(this.#listeners.keys(), ':\n\n');
    }, HEARTBEAT_INTERVAL).unref();
    ctx.stopping.addEventListener('abort', () => {
      clearInterval(heartbeat);
      this.#endAll();
    });
    ctx.broadcasts.on('broadcast', (broadcast) => {
      // In turn, so that an older count of portions never overtakes a newer one.
      this.#deliveries = this.#deliveries
        .then(() => this.#deliver(broadcast))
        .catch((err: unknown) => {
          ctx.log.warn({ err }, 'Could not deliver a live event');
        });
    });
  }

  async add(session: Session, stream: Writable): Promise<void> {
    const { userId } = session;
    const listener: Listener = this.#listeners.get(userId) ?? {
      area: undefined,
      streams: new Map(),
    };
    this.#listeners.set(userId, listener);
    listener.streams.set(stream, session);
    stream.once('close', () => {
      listener.streams.delete(stream);
      if (listener.streams.size === 0) this.#listeners.delete(userId);
    });
    if (listener.streams.size > MAX_STREAMS_PER_USER) listener.streams.keys().next().value?.end();
    await this.#locate(userId);
    stream.write(frame({ type: 'sync' }));
  }

  async #deliver(broadcast: Broadcast): Promise<void> {
    switch (broadcast.kind) {
      case 'users': {
        const { userIds, event } = broadcast;
        if (event.type === 'changed' && event.topic === 'me') {
          await Promise.all(userIds.map((userId) => this.#locate(userId)));
        }
        this.#write(userIds, frame(event));
        break;
      }
      case 'neighbours': {
        const hearers = await audienceAmong(this.#ctx.db, this.#near(broadcast.near), broadcast);
        this.#write(hearers, frame(broadcast.event));
        break;
      }
      case 'sessions_ended':
        for (const [stream, { id }] of this.#listeners.get(broadcast.userId)?.streams ?? []) {
          if (id === (broadcast.sessionId ?? id)) stream.end();
        }
        break;
      case 'clock_moved':
        this.#write(this.#listeners.keys(), frame({ type: 'sync' }));
        break;
      case 'gap':
        // Reconnecting checks each session again, and starts with `sync`.
        this.#endAll();
    }
  }

  #near(point: Point): string[] {
    return this.#listeners
      .entries()
      .filter(([, { area }]) => area && haversineKm(area, point) <= RADIUS_KM.max)
      .map(([userId]) => userId)
      .toArray();
  }

  async #locate(userId: string): Promise<void> {
    const listener = this.#listeners.get(userId);
    if (!listener) return;
    const { areaLat: lat, areaLng: lng } = await this.#ctx.db
      .selectFrom('users')
      .select(['areaLat', 'areaLng'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    listener.area = lat === null || lng === null ? undefined : { lat, lng };
  }

  #write(userIds: Iterable<string>, text: string): void {
    for (const userId of userIds) {
      for (const stream of this.#listeners.get(userId)?.streams.keys() ?? []) {
        if (stream.writableLength > MAX_UNSENT_BYTES) stream.destroy();
        else if (!stream.writableEnded) stream.write(text);
      }
    }
  }

  #endAll(): void {
    for (const { streams } of this.#listeners.values()) {
      for (const stream of streams.keys()) stream.end();
    }
  }
}

function frame(event: LiveEvent): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}
