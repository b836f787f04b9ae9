import { hash } from 'node:crypto';
import * as z from 'zod';
import { fromEnvelope, fromTencentUserId, tencentMessageId } from '#domain/tencent-chat';
import { MINUTE, SECOND } from '#domain/time';
import { isSameSecret } from '../../common/access.ts';
import type { ConfigWith } from '../../common/config.ts';
import { AppError } from '../../common/errors.ts';
import type { ChatCallback, RelayedMessage } from '../../interfaces/chat.ts';

/** The signature covers the time but not the body, so it is good only briefly. */
const MAX_AGE = MINUTE;

const signedQuery = z.object({
  SdkAppid: z.string(),
  RequestTime: z.string().regex(/^\d+$/),
  Sign: z.string(),
  CallbackCommand: z.string(),
});

const textMessage = z.object({
  From_Account: z.string(),
  To_Account: z.string(),
  MsgRandom: z.int(),
  MsgKey: z.string().regex(/^[\w-]{1,100}$/),
  CloudCustomData: z.string(),
  MsgBody: z.tuple([
    z.object({ MsgType: z.literal('TIMTextElem'), MsgContent: z.object({ Text: z.string() }) }),
  ]),
});

/** The after-send callback also reports sends that failed. */
const delivered = z.object({ SendMsgResult: z.literal(0) });

export function readCallback(
  config: ConfigWith<'tencent'>,
  query: unknown,
  body: Uint8Array,
): ChatCallback {
  const signed = signedQuery.safeParse(query).data;
  if (!signed || !isFromTencent(config, signed)) throw new AppError('bad_signature');
  const json = parseJson(body);
  const message = toRelayedMessage(json);
  if (signed.CallbackCommand === 'C2C.CallbackBeforeSendMsg') return { type: 'sending', message };
  const isSent =
    signed.CallbackCommand === 'C2C.CallbackAfterSendMsg' && delivered.safeParse(json).success;
  return isSent && message ? { type: 'sent', message } : { type: 'ignored' };
}

function isFromTencent(
  config: ConfigWith<'tencent'>,
  { SdkAppid, RequestTime, Sign }: z.output<typeof signedQuery>,
): boolean {
  return (
    SdkAppid === String(config.TENCENT_SDK_APP_ID) &&
    Math.abs(Date.now() - Number(RequestTime) * SECOND) <= MAX_AGE &&
    isSameSecret(Sign, hash('sha256', config.TENCENT_WEBHOOK_TOKEN + RequestTime))
  );
}

function parseJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new AppError('invalid_input', 'The JSON is malformed.');
  }
}

function toRelayedMessage(json: unknown): RelayedMessage | undefined {
  const sent = textMessage.safeParse(json).data;
  if (!sent) return undefined;
  const senderId = fromTencentUserId(sent.From_Account);
  const recipientId = fromTencentUserId(sent.To_Account);
  const text = sent.MsgBody[0].MsgContent.Text;
  const content = fromEnvelope({ text, cloudCustomData: sent.CloudCustomData });
  if (!senderId || !recipientId || !content) return undefined;
  const id = tencentMessageId(sent.From_Account, sent.MsgRandom);
  return { ...content, id, vendorKey: sent.MsgKey, senderId, recipientId };
}
