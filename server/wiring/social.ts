import { uses } from '../common/config.ts';
import type { Basics, Ports } from '../common/context.ts';
import { createFcmPush } from '../providers/firebase/push.ts';
import { builtInChat } from '../providers/local/chat.ts';
import { noPush } from '../providers/local/push.ts';
import { createTencentChat } from '../providers/tencent/chat.ts';

export function socialPorts({ config, log }: Basics): Pick<Ports, 'chat' | 'push'> {
  return {
    chat: uses(config, 'tencent') ? createTencentChat(config) : builtInChat,
    push: uses(config, 'fcm') ? createFcmPush(config, log) : noPush,
  };
}
