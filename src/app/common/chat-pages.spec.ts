import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchUp, refetchAll, withNextPage } from './chat-pages';

const PAGE = 5;

/** Pages through a thread of this many messages, newest first, without the removed ones. */
const threadOf = (count, removed = []) => {
  const all = Array.from({ length: count }, (_, index) => ({ id: String(count - index) })).filter(
    ({ id }) => !removed.includes(id),
  );
  const fetchPage = async (cursor) => {
    const rest = all.filter(({ id }) => Number(id) < Number(cursor ?? Infinity));
    return { items: rest.slice(0, PAGE), nextCursor: rest[PAGE] ? rest[PAGE - 1].id : null };
  };
  return { all, fetchPage };
};

test('catching up keeps what was shown and leaves no gap, however much has arrived', async () => {
  const sizes = [fc.integer({ min: 1, max: 30 }), fc.nat(3), fc.nat(20)] as const;
  const property = fc.asyncProperty(...sizes, async (count, olderPages, arrived) => {
    const [before, after] = [threadOf(count), threadOf(count + arrived)];
    let shown = await before.fetchPage(undefined);
    for (let page = 0; page < olderPages; page++)
      shown = await withNextPage(shown, before.fetchPage);

    let list = await catchUp(shown, after.fetchPage);
    expect(list.items).toEqual(expect.arrayContaining(shown.items));
    expect(list.items.length).toBeLessThan(shown.items.length + arrived + PAGE);
    while (list.nextCursor) list = await withNextPage(list, after.fetchPage);
    expect(list.items).toEqual(after.all);
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

test('what has been removed leaves the list', async () => {
  const before = threadOf(20);
  const shown = await withNextPage(await before.fetchPage(undefined), before.fetchPage);
  expect((await catchUp(shown, threadOf(20, ['19']).fetchPage)).items).not.toContainEqual({
    id: '19',
  });
  const { items } = await refetchAll(shown, threadOf(20, ['12']).fetchPage);
  expect(items).toHaveLength(10);
  expect(items).not.toContainEqual({ id: '12' });
});
