import { PassThrough } from 'node:stream';
import type { Routes } from '../common/routing.ts';
import { EventHub } from '../services/live/event-hub.ts';

export const eventRoutes: Routes = (route, ctx) => {
  const hub = new EventHub(ctx);

  route('GET /events', async ({ session, reply }) => {
    const stream = new PassThrough();
    reply.raw.once('close', () => stream.destroy());
    await hub.add(session, stream);
    // The second header asks a proxy in front not to hold events back.
    void reply.type('text/event-stream').header('x-accel-buffering', 'no');
    return stream;
  });
};
