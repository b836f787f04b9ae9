import { before, DAY, MINUTE } from '#domain/time';
import type { Sweep } from '../../common/context.ts';

const READ_NOTICES_LAST = 90 * DAY;

export const deleteExpiredRows: Sweep = {
  name: 'delete-expired-rows',
  everyMs: 10 * MINUTE,
  async run({ db, clock }) {
    const now = clock.now();
    for (const table of ['sessions', 'signInCodes', 'signInNonces'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
    await db
      .deleteFrom('notices')
      .where('createdAt', '<', before(now, READ_NOTICES_LAST))
      .where('readAt', 'is not', null)
      .execute();
  },
};
