import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import type { Endpoints } from './endpoint.ts';
import {
  byUserId,
  id,
  instant,
  pageOf,
  pageQuery,
  paragraphs,
  person,
  photoUrl,
} from './fields.ts';

const message = z.object({
  id: z.string(),
  /** Chosen by the sender, so that a repeated send shows once. */
  clientId: z.string(),
  senderId: id,
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  sentAt: instant,
});
export type Message = z.output<typeof message>;

const conversation = z.object({ with: person, lastMessage: message, unreadCount: z.int() });
export type Conversation = z.output<typeof conversation>;

export const messageInput = z
  .object({
    clientId: id,
    text: paragraphs(TEXT_LIMITS.message).optional(),
    photoUrl: photoUrl.optional(),
  })
  .refine((input) => input.text ?? input.photoUrl, {
    path: ['text'],
    message: 'Write something or add a photo.',
  });
export type MessageInput = z.output<typeof messageInput>;

export const chatEndpoints = {
  'GET /conversations': {
    summary: 'Your conversations in the built-in chat, latest first',
    query: pageQuery,
    output: pageOf(conversation),
  },
  'GET /conversations/:userId/messages': {
    summary: 'Your messages with someone, newest first',
    params: byUserId,
    query: pageQuery,
    output: pageOf(message),
  },
  'POST /conversations/:userId/messages': {
    summary: 'Send a message. Repeating a `clientId` gives the first message back',
    params: byUserId,
    body: messageInput,
    output: message,
  },
  'POST /conversations/:userId/read': { summary: 'Mark a conversation read', params: byUserId },
  'POST /chat/credentials': {
    summary: 'A UserSig for Tencent Cloud Chat',
    output: z.object({ userId: z.string(), userSig: z.string() }),
  },
} satisfies Endpoints;
