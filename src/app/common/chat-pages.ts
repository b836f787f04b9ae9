import type { Message } from '#domain/api/chat';
import type { Page } from '#domain/api/fields';

export type FetchPage<Item> = (cursor?: string) => Promise<Page<Item>>;

/** What a message keeps from the outbox to its reader, and shares with any repeat of itself. */
export function messageKey(message: Pick<Message, 'senderId' | 'clientId'>): string {
  return `${message.senderId}/${message.clientId}`;
}

/** Keeps the first of the items that share a key. */
export function withoutRepeats<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

export async function withNextPage<Item>(
  list: Page<Item> | undefined,
  fetchPage: FetchPage<Item>,
): Promise<Page<Item>> {
  if (list?.nextCursor === null) return list;
  const page = await fetchPage(list?.nextCursor);
  return { ...page, items: [...(list?.items ?? []), ...page.items] };
}

/** For a list whose items move and vanish: fetches again as many as are shown. */
export async function refetchAll<Item>(
  shown: Page<Item>,
  fetchPage: FetchPage<Item>,
): Promise<Page<Item>> {
  let list = await fetchPage();
  while (list.nextCursor !== null && list.items.length < shown.items.length) {
    list = await withNextPage(list, fetchPage);
  }
  return list;
}

/** For a thread: fetches back to the messages already shown, and keeps the older ones in place. */
export async function catchUp(
  shown: Page<Message>,
  fetchPage: FetchPage<Message>,
): Promise<Page<Message>> {
  let list = await fetchPage();
  while (list.nextCursor !== null) {
    const oldest = list.items.at(-1);
    const joint = shown.items.findIndex(({ id }) => id === oldest?.id);
    if (joint >= 0) return { ...shown, items: [...list.items, ...shown.items.slice(joint + 1)] };
    if (list.items.some(({ id }) => id === shown.items.at(-1)?.id)) break;
    list = await withNextPage(list, fetchPage);
  }
  return list;
}
