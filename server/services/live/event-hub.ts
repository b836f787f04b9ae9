import type { Writable } from 'node:stream';
import { SECOND } from '#domain/time';
import type { Broadcast } from '../../common/broadcast.ts';
import type { Context } from '../../common/context.ts';
import type { Session } from '../../common/sessions.ts';
import { loadAudiences } from './audiences.ts';
import { frame, Listeners } from './listeners.ts';

type DinnerNews = Extract<Broadcast, { kind: 'neighbours' }>;

const HEARTBEAT_INTERVAL = 25 * SECOND;
/** In a rush, news of dinners goes out this often, for one query and one write a stream. */
const NEWS_INTERVAL = 100;

/** Hands each broadcast to those of this server's open event streams that may hear it. */
export class EventHub {
  readonly #ctx: Context;
  readonly #listeners = new Listeners();
  /** Keyed by subject, so that a newer count of portions replaces one not yet sent. */
  readonly #news = new Map<string, DinnerNews>();
  #lastSpreadAt = 0;
  #turns = Promise.resolve();

  constructor(ctx: Context) {
    this.#ctx = ctx;
    const heartbeat = setInterval(
      () => this.#listeners.writeToAll(':\n\n'),
      HEARTBEAT_INTERVAL,
    ).unref();
    ctx.stopping.addEventListener('abort', () => {
      clearInterval(heartbeat);
      this.#listeners.endAll();
    });
    ctx.broadcasts.on('broadcast', (broadcast) => this.#receive(broadcast));
  }

  async add(session: Session, stream: Writable): Promise<void> {
    if (stream.destroyed) return;
    this.#listeners.add(session, stream);
    try {
      await this.#locate(session.userId);
    } catch (err) {
      this.#ctx.log.warn({ err }, 'Could not open an event stream');
      stream.destroy();
      return;
    }
    if (!stream.writableEnded) stream.write(frame({ type: 'sync' }));
    if (this.#ctx.stopping.aborted) stream.end();
  }

  #receive(broadcast: Broadcast): void {
    if (this.#listeners.isEmpty) return;
    switch (broadcast.kind) {
      case 'users': {
        const { event } = broadcast;
        const mayHaveMoved = event.type === 'changed' && event.topic === 'me';
        for (const userId of broadcast.userIds.filter((id) => this.#listeners.has(id))) {
          if (mayHaveMoved) this.#inTurn(() => this.#locate(userId));
          this.#listeners.write(userId, frame(event));
        }
        break;
      }
      case 'neighbours':
        this.#gather(broadcast);
        break;
      case 'sessions_ended':
        this.#listeners.end(broadcast.userId, broadcast.sessionId);
        break;
      case 'clock_moved':
        this.#listeners.writeToAll(frame({ type: 'sync' }));
        break;
      case 'gap':
        // Reconnecting checks each session again, and starts with `sync`.
        this.#listeners.endAll();
    }
  }

  #gather(news: DinnerNews): void {
    if (this.#news.size === 0) {
      const wait = Math.max(0, this.#lastSpreadAt + NEWS_INTERVAL - performance.now());
      setTimeout(() => this.#inTurn(() => this.#spreadNews()), wait).unref();
    }
    this.#news.set(
      news.event.type === 'portions' ? news.event.listingId : JSON.stringify(news),
      news,
    );
  }

  async #spreadNews(): Promise<void> {
    const allNews = [...this.#news.values()];
    this.#news.clear();
    this.#lastSpreadAt = performance.now();
    const mayHear = await loadAudiences(this.#ctx.db, allNews);
    const texts = new Map<string, string>();
    for (const news of allNews) {
      const text = frame(news.event);
      const neighbours = this.#listeners.near(news.near).filter((id) => id !== news.cookId);
      for (const userId of [news.cookId, ...neighbours]) {
        if (mayHear(news, userId)) texts.set(userId, (texts.get(userId) ?? '') + text);
      }
    }
    for (const [userId, text] of texts) this.#listeners.write(userId, text);
  }

  /** In turn, so that an older count of portions never overtakes a newer one. */
  #inTurn(work: () => Promise<void>): void {
    this.#turns = this.#turns
      .then(() => (this.#ctx.stopping.aborted ? undefined : work()))
      .catch((err: unknown) => {
        this.#ctx.log.warn({ err }, 'Could not deliver a live event');
        this.#listeners.endAll();
      });
  }

  async #locate(userId: string): Promise<void> {
    const {
      areaLat: lat,
      areaLng: lng,
      radiusKm,
    } = await this.#ctx.db
      .selectFrom('users')
      .select(['areaLat', 'areaLng', 'radiusKm'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (lat !== null && lng !== null) this.#listeners.place(userId, { lat, lng }, radiusKm);
  }
}
