import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import { id, type Page, type PageQuery } from '#domain/api/fields';
import type { Foodie } from '#domain/api/people';
import type { Context } from '../../common/context.ts';
import { decodeCursor, toPage } from '../../common/paging.ts';
import { searchable } from '../people/searchable.ts';
import { selectFoodies, toFoodie } from './foodie.ts';

/** Names that begin with the search come first, then those that hold each of its words. */
type Match = 'start' | 'within';

/** The last person's id stands for their name, which can be too long for a cursor. */
const position = z.tuple([z.enum(['start', 'within']), id]);

const NAME = sql`users.search_name collate "C"`;
const LAST_CHARACTER = '\u{10FFFF}';
const MAX_WORDS = 5;

export async function searchPeople(
  ctx: Context,
  userId: string,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<Foodie>> {
  // Accents are ignored, so a search of nothing else is as empty as no search.
  if (!/[^\p{Mark} ]/u.test(q)) return { items: [], nextCursor: null };
  const [from, lastId] = cursor ? decodeCursor(cursor, position) : ['start'];
  const starts = sql<boolean>`(${NAME} >= ${searchable(q)}
    and ${NAME} < ${searchable(q)} || ${LAST_CHARACTER})`;
  const words = q.split(' ', MAX_WORDS).map(holdsWord);
  const conditions = { start: starts, within: sql<boolean>`not ${starts} and ${allOf(words)}` };

  const rows: (Foodie & { match: Match })[] = [];
  for (const match of ['start', 'within'] as const) {
    if (rows.length > limit || (match === 'start' && from === 'within')) continue;
    const found = await selectFoodies(ctx.db, userId)
      .where('users.id', '<>', userId)
      .where(conditions[match])
      .$if(match === from && lastId !== undefined, (query) =>
        query.where(
          sql<boolean>`(${NAME}, users.id) >
            ((select search_name from users last where last.id = ${lastId}), ${lastId})`,
        ),
      )
      .orderBy(NAME)
      .orderBy('users.id')
      .limit(limit + 1 - rows.length)
      .execute();
    rows.push(...found.map((row) => ({ ...row, match })));
  }
  return toPage(rows, limit, toFoodie, (row) => [row.match, row.id]);
}

/** One or two Latin letters must begin a word: they occur within too many names to mean anything. */
function holdsWord(word: string): RawBuilder<boolean> {
  const literal = sql`regexp_replace(${searchable(word)}, '([\\\\%_])', '\\\\\\1', 'g')`;
  const within = (lead: string): RawBuilder<boolean> =>
    sql`users.search_name like ${lead} || ${literal} || '%'`;
  return /^\p{Script=Latin}{1,2}$/u.test(word)
    ? sql`(${within('')} or ${within('% ')})`
    : within('%');
}

function allOf(conditions: RawBuilder<boolean>[]): RawBuilder<boolean> {
  return sql`${sql.join(conditions, sql` and `)}`;
}
