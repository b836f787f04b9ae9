import type { Client } from './client.ts';

/** Every item of a list, by following its cursors. */
export async function allPages(client: Client, name, { query = {}, ...input } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(name, { ...input, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
