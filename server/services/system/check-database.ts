import { sql } from 'kysely';
import type { Basics } from '../../common/context.ts';

export async function checkDatabase({ db }: Basics): Promise<void> {
  await sql`select 1`.execute(db);
}
