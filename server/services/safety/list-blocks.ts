import type { Page, PageQuery, Person } from '#domain/api/fields';
import type { Context } from '../../common/context.ts';
import { pageByTime } from '../../common/paging.ts';
import { personFrom } from '../people/person.ts';

export function listBlocks(ctx: Context, userId: string, page: PageQuery): Promise<Page<Person>> {
  const query = ctx.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(personFrom('users').as('person'))
    .where('blockerId', '=', userId);
  const order = { time: 'blocks.createdAt', id: 'blockedId' };
  return pageByTime(query, page, order, (row) => row.person);
}
