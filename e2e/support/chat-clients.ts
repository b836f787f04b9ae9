import { filter, interval, mergeMap, share, Subject, takeUntil } from 'rxjs';
import { listenAs } from '../../server/test/support/event-stream.ts';
import type { Neighbour } from '../../server/test/support/scenarios.ts';
import { ApiError } from '../../src/app/common/api-error.ts';
import { createBuiltInClient } from '../../src/app/services/chat/built-in-client.ts';
import { TencentClient } from '../../src/app/services/chat/tencent-client.ts';
import { createFakeSdk } from '../../src/testing/fake-tencent-sdk.ts';

/** One of the app's chat clients, run outside a browser against the real server. */
export async function connectChat(person: Neighbour, cloud?) {
  const calls: string[] = [];
  const api = {
    async call(name, input) {
      calls.push(name);
      const { status, body } = await person.request(name, input);
      if (status >= 400) throw new ApiError(body.code, body.message, body.fields);
      return body;
    },
  };
  const stream = await listenAs(person);
  const closed = new Subject<void>();
  const events = interval(10).pipe(
    mergeMap(() => stream.events.splice(0)),
    takeUntil(closed),
    share(),
  );
  const live = {
    on: (type) => events.pipe(filter((event) => event.type === type)),
    staleness: (topics) =>
      events.pipe(filter(({ topic }) => [...topics, 'blocks'].includes(topic))),
  };
  const client = cloud
    ? new TencentClient(createFakeSdk(cloud.link()), cloud.tencent.sdkAppId, api, live)
    : createBuiltInClient(api, live);

  const changes = [];
  let unreadAtVendor = 0;
  client.changes.pipe(takeUntil(closed)).subscribe((userId) => changes.push(userId));
  client.unreadAtVendor.pipe(takeUntil(closed)).subscribe((count) => (unreadAtVendor = count));
  return {
    client,
    calls,
    changes,
    /** The number on the header's badge. */
    badge: async () => (await person.call('GET /badges')).unreadMessages + unreadAtVendor,
    close() {
      closed.next();
      stream.close();
    },
  };
}
