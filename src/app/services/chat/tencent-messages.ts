import type { Conversation as SdkConversation, Message as SdkMessage } from '@tencentcloud/chat';
import type { Conversation, Message } from '#domain/api/chat';
import {
  fromEnvelope,
  fromTencentUserId,
  tencentMessageId,
  toTencentUserId,
} from '#domain/tencent-chat';
import { SECOND } from '#domain/time';

const ONE_TO_ONE = 'C2C';
/** Stands in for a last message that cannot be shown, so that its conversation stays listed. */
const REMOVED = { id: '', clientId: '', text: 'Message removed', photoUrl: null };

type Content = Pick<SdkMessage, 'from' | 'time' | 'cloudCustomData' | 'isRevoked'> & {
  payload: unknown;
};

/** A conversation's `lastMessage`, which the package leaves untyped. */
type LastMessage = Omit<Content, 'from' | 'time'> & { fromAccount: string; lastTime: number };

export type NamelessConversation = Omit<Conversation, 'with'> & { userId: string };

export function toConversationId(userId: string): string {
  return ONE_TO_ONE + toTencentUserId(userId);
}

export function fromConversationId(conversationId: string): string | undefined {
  return fromTencentUserId(conversationId.replace(ONE_TO_ONE, ''));
}

/** Undefined for the SDK's own record of a failed send, and for what our app would not send. */
export function readMessage(message: SdkMessage): Message | undefined {
  if (message.status !== 'success') return undefined;
  return readContent(tencentMessageId(message.from, message.ID.split('-').at(-1) ?? ''), message);
}

export function readConversation(conversation: SdkConversation): NamelessConversation | undefined {
  const { conversationID, unreadCount } = conversation;
  const last = conversation.lastMessage as LastMessage;
  const userId = fromConversationId(conversationID);
  if (!userId || !last.lastTime) return undefined;
  // The list does not give the message's id, and nothing is reported from the list.
  const lastMessage = readContent('', { ...last, from: last.fromAccount, time: last.lastTime }) ?? {
    ...REMOVED,
    senderId: userId,
    sentAt: toInstant(last.lastTime),
  };
  return { userId, lastMessage, unreadCount };
}

function readContent(id: string, message: Content): Message | undefined {
  const { from, time, payload, cloudCustomData, isRevoked } = message;
  const senderId = fromTencentUserId(from);
  const text = (payload as { text?: unknown } | null)?.text;
  if (!senderId || isRevoked || typeof text !== 'string') return undefined;
  const content = fromEnvelope({ text, cloudCustomData });
  return content && { ...content, id, senderId, sentAt: toInstant(time) };
}

function toInstant(unixSeconds: number): string {
  return new Date(unixSeconds * SECOND).toISOString();
}
