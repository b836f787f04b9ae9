import { toTencentUserId } from '#domain/tencent-chat';
import type { ConfigWith } from '../../common/config.ts';
import type { Chat } from '../../interfaces/chat.ts';
import { readCallback } from './callbacks.ts';
import { callRest, userSigFor } from './rest.ts';

const NO_SUCH_ACCOUNT = 70107;
/** Already on the blacklist, or not on it; also a bad parameter, which we do not send. */
const NOTHING_TO_CHANGE = 30001;
/** Expired, or already recalled. */
const MESSAGE_IS_GONE = [20022, 20023];

/** Tencent Cloud Chat. It is given ids only: no name, photo or e-mail. */
export function createTencentChat(config: ConfigWith<'tencent'>): Chat {
  const addAccount = (userId: string): Promise<void> =>
    callRest(config, 'im_open_login_svc/account_import', { UserID: toTencentUserId(userId) });

  return {
    isBuiltIn: false,
    addAccount,
    credentialsFor(ourId) {
      const userId = toTencentUserId(ourId);
      return { userId, userSig: userSigFor(config, userId) };
    },
    signOut(userId) {
      const body = { UserID: toTencentUserId(userId) };
      return callRest(config, 'im_open_login_svc/kick', body, [NO_SUCH_ACCOUNT]);
    },
    removeAccount(userId) {
      const body = { DeleteItem: [{ UserID: toTencentUserId(userId) }] };
      return callRest(config, 'im_open_login_svc/account_delete', body, [NO_SUCH_ACCOUNT]);
    },
    async setBlocked(pair, isBlocked) {
      await Promise.all(pair.map(addAccount));
      const path = isBlocked ? 'sns/black_list_add' : 'sns/black_list_delete';
      const ids = pair.map(toTencentUserId);
      // A blacklist stops messages in one direction only.
      for (const [owner, listed] of [ids, ids.toReversed()]) {
        const body = { From_Account: owner, To_Account: [listed] };
        await callRest(config, path, body, [NOTHING_TO_CHANGE]);
      }
    },
    recall({ senderId, recipientId, vendorKey }) {
      const [From_Account, To_Account] = [senderId, recipientId].map(toTencentUserId);
      const body = { From_Account, To_Account, MsgKey: vendorKey };
      return callRest(config, 'openim/admin_msgwithdraw', body, MESSAGE_IS_GONE);
    },
    readCallback: (query, body) => readCallback(config, query, body),
    probe() {
      const body = { CheckItem: [{ UserID: config.TENCENT_ADMIN }] };
      return callRest(config, 'im_open_login_svc/account_check', body);
    },
  };
}
