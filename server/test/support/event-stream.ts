import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { Client } from './client.ts';

/** Opens someone's event stream; `events` fills as they arrive, after the opening `sync`. */
export async function listenAs({ baseUrl, token }: Client) {
  const closing = new AbortController();
  const response = await fetch(`${baseUrl}/api/events`, {
    headers: { authorization: `Bearer ${token}` },
    signal: closing.signal,
  });
  const messages = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .values();
  await messages.next();
  const events = [];
  const ended = (async () => {
    for await (const { data } of messages) events.push(JSON.parse(data));
  })().catch(() => undefined);
  return { events, ended, close: () => closing.abort() };
}
