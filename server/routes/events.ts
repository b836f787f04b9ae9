import type { OutgoingHttpHeaders } from 'node:http';
import type { Routes } from '../common/routing.ts';
import { EventHub } from '../services/live/event-hub.ts';

export const eventRoutes: Routes = (route, ctx) => {
  const hub = new EventHub(ctx);

  route('GET /events', async ({ session, reply }) => {
    // Written straight to the socket and without chunks, since one event goes to thousands.
    // The second header asks a proxy in front not to hold events back.
    void reply.type('text/event-stream').header('x-accel-buffering', 'no').hijack();
    const stream = reply.raw;
    stream.removeHeader('transfer-encoding');
    stream.writeHead(200, { ...reply.getHeaders(), connection: 'close' } as OutgoingHttpHeaders);
    stream.flushHeaders();
    await hub.add(session, stream);
    return stream;
  });
};
