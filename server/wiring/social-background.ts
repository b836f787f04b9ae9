import type { Background } from '../common/background.ts';
import { messagePushJob } from '../services/chat/push-message.ts';
import { forgetRelayedMessages } from '../services/chat/relayed-messages.ts';
import { recallJob } from '../services/chat/remove-message.ts';
import { chatAccountJob, chatBlockJob } from '../services/chat/sync-accounts.ts';
import { forgetOldNotices } from '../services/notices/forget-old-notices.ts';
import { newDinnerPushJob, noticePushJob } from '../services/notices/push-notice.ts';

export const socialBackground: Background = {
  jobs: [noticePushJob, newDinnerPushJob, messagePushJob, chatAccountJob, chatBlockJob, recallJob],
  sweeps: [forgetOldNotices, forgetRelayedMessages],
};
