import { before, DAY, HOUR } from '#domain/time';
import type { Sweep } from '../../common/context.ts';

const NOTICE_LIFETIME = 90 * DAY;

export const forgetOldNotices: Sweep = {
  name: 'forget-old-notices',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db
      .deleteFrom('notices')
      .where('createdAt', '<', before(clock.now(), NOTICE_LIFETIME))
      .execute();
  },
};
