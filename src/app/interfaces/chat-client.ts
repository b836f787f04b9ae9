import { InjectionToken } from '@angular/core';
import type { Observable } from 'rxjs';
import type { Conversation, Message, MessageInput } from '#domain/api/chat';
import type { Page } from '#domain/api/fields';
import type { Lazy } from './lazy';

/** One-to-one chat, over our own server or Tencent's. Every call rejects with an `ApiError`. */
export interface ChatClient {
  /** Fires when a conversation may have changed: with the other person's id, if that is known. */
  readonly changes: Observable<string | undefined>;
  /** The number of unread messages that a vendor holds, which our server's badge cannot count. */
  readonly unreadAtVendor: Observable<number>;
  /** Latest first, without people who are blocked or gone. */
  conversations(cursor?: string): Promise<Page<Conversation>>;
  /** Newest first. */
  messages(withUserId: string, cursor?: string): Promise<Page<Message>>;
  /** Repeating a `clientId` gives the first message back. */
  send(toUserId: string, input: MessageInput): Promise<Message>;
  markRead(withUserId: string): Promise<void>;
}

export const CHAT_CLIENT = new InjectionToken<Lazy<ChatClient>>('ChatClient');
