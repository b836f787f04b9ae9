import type { Trx } from '../../db/schema.ts';

/**
 * Makes whatever these users do wait its turn, so that nothing slips past a block, a suspension or
 * a deletion. Check what they may do after this, in a statement of its own.
 */
export async function lockUsers(trx: Trx, ...userIds: string[]): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
