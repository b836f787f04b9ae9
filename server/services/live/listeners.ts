import type { Writable } from 'node:stream';
import { chordKm, type Point, toCartesianKm } from '#domain/geo';
import type { LiveEvent } from '#domain/live-events';
import type { Session } from '../../common/sessions.ts';

/** A user's area as a ball in space, which is far quicker to test than a haversine. */
interface Reach {
  x: number;
  y: number;
  z: number;
  chord: number;
}

interface Listener {
  userId: string;
  reach: Reach | undefined;
  streams: Map<Writable, Session>;
}

const MAX_STREAMS_PER_USER = 10;
const MAX_UNSENT_BYTES = 256 * 1024;

export function frame(event: LiveEvent): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

/** The users with an event stream open on this server. */
export class Listeners {
  readonly #byUser = new Map<string, Listener>();

  add(session: Session, stream: Writable): void {
    const { userId } = session;
    const listener: Listener = this.#byUser.get(userId) ?? {
      userId,
      reach: undefined,
      streams: new Map(),
    };
    this.#byUser.set(userId, listener);
    listener.streams.set(stream, session);
    stream.once('close', () => {
      listener.streams.delete(stream);
      if (listener.streams.size === 0) this.#byUser.delete(userId);
    });
    const [oldest] = listener.streams.keys();
    if (oldest && listener.streams.size > MAX_STREAMS_PER_USER) {
      listener.streams.delete(oldest);
      oldest.end();
    }
  }

  get isEmpty(): boolean {
    return this.#byUser.size === 0;
  }

  has(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  place(userId: string, area: Point, radiusKm: number): void {
    const listener = this.#byUser.get(userId);
    const [x, y, z] = toCartesianKm(area);
    if (listener) listener.reach = { x, y, z, chord: chordKm(radiusKm) };
  }

  /** Those who have this point within their own radius. */
  near(point: Point): string[] {
    const [x, y, z] = toCartesianKm(point);
    const userIds: string[] = [];
    for (const { userId, reach } of this.#byUser.values()) {
      if (
        reach &&
        (reach.x - x) ** 2 + (reach.y - y) ** 2 + (reach.z - z) ** 2 <= reach.chord ** 2
      ) {
        userIds.push(userId);
      }
    }
    return userIds;
  }

  write(userId: string, text: string): void {
    for (const stream of this.#byUser.get(userId)?.streams.keys() ?? []) {
      if (stream.writableLength > MAX_UNSENT_BYTES) stream.destroy();
      else if (!stream.writableEnded) stream.write(text);
    }
  }

  writeToAll(text: string): void {
    for (const userId of this.#byUser.keys()) this.write(userId, text);
  }

  /** Ends the streams of one session, or of all of a user's. */
  end(userId: string, sessionId?: string): void {
    for (const [stream, { id }] of this.#byUser.get(userId)?.streams ?? []) {
      if (id === (sessionId ?? id)) stream.end();
    }
  }

  endAll(): void {
    for (const userId of this.#byUser.keys()) this.end(userId);
  }
}
