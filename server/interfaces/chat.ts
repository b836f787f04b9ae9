import type { ChatCredentials } from '#domain/api/chat';
import type { MessageContent } from '#domain/tencent-chat';

export interface MessageKey {
  /** The vendor's own key, which tells a repeated callback from a new message. */
  vendorKey: string;
  senderId: string;
  recipientId: string;
}

export interface RelayedMessage extends MessageKey, MessageContent {
  id: string;
}

export type ChatCallback =
  /** `message` is missing when it is not one that our app would send. */
  | { type: 'sending'; message: RelayedMessage | undefined }
  | { type: 'sent'; message: RelayedMessage }
  | { type: 'ignored' };

/** What a chat service has to be told. Every change is safe to repeat. */
export interface Chat {
  /** Whether messages are kept in our own tables, rather than carried by a vendor. */
  isBuiltIn: boolean;
  /** What a user's app signs in to the vendor with. */
  credentialsFor(userId: string): ChatCredentials;
  addAccount(userId: string): Promise<void>;
  /** Voids the credentials given so far. */
  signOut(userId: string): Promise<void>;
  removeAccount(userId: string): Promise<void>;
  /** Closes or reopens a pair's chat, in both directions. */
  setBlocked(pair: [string, string], isBlocked: boolean): Promise<void>;
  /** Takes a delivered message off both members' screens. */
  recall(message: MessageKey): Promise<void>;
  /** Throws unless the vendor sent it, and just now. */
  readCallback(query: unknown, body: Uint8Array): ChatCallback;
  probe(): Promise<void>;
}
