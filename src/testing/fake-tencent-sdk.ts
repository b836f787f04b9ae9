import type TencentCloudChat from '@tencentcloud/chat';
import type { ChatSDK, Conversation, Message } from '@tencentcloud/chat';
import type { TencentSdk } from '../app/services/chat/tencent-login';

type UsedCalls = Pick<
  ChatSDK,
  | 'createTextMessage'
  | 'getConversationList'
  | 'getMessageList'
  | 'isReady'
  | 'login'
  | 'on'
  | 'sendMessage'
  | 'setLogLevel'
  | 'setMessageRead'
>;

/** Each name with the value that the package declares for it. */
type Constants<Enum> = { [Name in keyof Enum]?: `${Enum[Name] & string}` };

export interface SdkEvent {
  name: string;
  data?: unknown;
}

/** What Tencent's servers do for one device. Failures come as `code`, as the SDK's errors have it. */
export interface CloudLink {
  login(userID: string, userSig: string): Promise<{ code: number }>;
  send(message: Message): Promise<{ code: number; info?: string; message?: Message }>;
  history(conversationID: string): Promise<Message[]>;
  conversations(): Promise<Conversation[]>;
  read(conversationID: string): Promise<void>;
  nextEvent(): Promise<SdkEvent>;
}

/** Stands in for `@tencentcloud/chat`. It refers to nothing outside itself, so a page can run it. */
export function createFakeSdk(cloud: CloudLink): TencentSdk {
  const EVENT = {
    SDK_READY: 'sdkStateReady',
    SDK_NOT_READY: 'sdkStateNotReady',
    MESSAGE_RECEIVED: 'onMessageReceived',
    MESSAGE_REVOKED: 'onMessageRevoked',
    CONVERSATION_LIST_UPDATED: 'onConversationListUpdated',
    KICKED_OUT: 'kickedOut',
  } satisfies Constants<typeof TencentCloudChat.EVENT>;
  const TYPES = {
    CONV_C2C: 'C2C',
    KICKED_OUT_USERSIG_EXPIRED: 'userSigExpired',
  } satisfies Constants<typeof TencentCloudChat.TYPES>;
  const PAGE_SIZE = 15;
  const listeners: { name: string; handler: (event: SdkEvent) => void }[] = [];
  const failedSends: Message[] = [];
  let me = '';
  let isReady = false;

  function emit(event: SdkEvent): void {
    for (const { name, handler } of listeners) if (name === event.name) handler(event);
  }

  function fail(code: number, message = ''): never {
    throw Object.assign(new Error(message), { code });
  }

  async function listen(): Promise<never> {
    for (;;) {
      const event = await cloud.nextEvent();
      if (event.name === EVENT.KICKED_OUT) {
        isReady = false;
        emit({ name: EVENT.CONVERSATION_LIST_UPDATED, data: [] });
        emit({ name: EVENT.SDK_NOT_READY });
      }
      emit(event);
    }
  }

  const chat: UsedCalls = {
    setLogLevel: () => undefined,
    isReady: () => isReady,
    on: (name, handler) => void listeners.push({ name, handler: handler as () => void }),
    async login({ userID, userSig }) {
      const { code } = await cloud.login(userID, userSig);
      if (code) fail(code);
      me = userID;
      setTimeout(() => {
        isReady = true;
        emit({ name: EVENT.SDK_READY });
      }, 30);
    },
    createTextMessage(options) {
      const conversationID = `C2C${options.to}`;
      return { ...options, conversationID, ID: '', from: me, status: 'unSend' } as Message;
    },
    async sendMessage(unsent) {
      if (!isReady) fail(2999);
      const { code, info, message } = await cloud.send(unsent);
      if (!code) return { data: { message } };
      // The real SDK lists a failed send among the messages of its conversation.
      failedSends.push({ ...unsent, status: 'fail', time: 1 });
      return fail(code, info);
    },
    async getMessageList({ conversationID, nextReqMessageID }) {
      if (!isReady) fail(2999);
      const all = await cloud.history(conversationID);
      const end = nextReqMessageID
        ? all.findIndex(({ ID }) => ID === nextReqMessageID)
        : all.length;
      const start = Math.max(0, end - PAGE_SIZE);
      const failed = failedSends.filter(
        (sent) => !nextReqMessageID && sent.conversationID === conversationID,
      );
      const messageList = [...all.slice(start, end), ...failed];
      return { data: { messageList, nextReqMessageID: all[start]?.ID, isCompleted: start === 0 } };
    },
    async getConversationList() {
      if (!isReady) fail(2999);
      return { data: { conversationList: await cloud.conversations() } };
    },
    async setMessageRead({ conversationID }) {
      if (!isReady) fail(2999);
      await cloud.read(conversationID);
    },
  };

  function create(): UsedCalls {
    void listen();
    return chat;
  }

  return { EVENT, TYPES, create } as unknown as TencentSdk;
}
