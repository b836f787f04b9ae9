import { createHmac } from 'node:crypto';
import type * as z from 'zod';
import { MINUTE } from '#domain/time';
import type { Webhook } from '../interfaces/payments.ts';
import { isSameSecret } from './access.ts';
import { AppError } from './errors.ts';

const TOLERANCE = 5 * MINUTE;

export function webhookSignature(secret: string, timestamp: string, body: Uint8Array): string {
  return createHmac('sha256', secret).update(timestamp).update(body).digest('hex');
}

/** The JSON of a payment webhook, if it is signed, fresh and of the right shape. */
export function readSignedWebhook<Event>(
  secret: string,
  { body, headers }: Webhook,
  schema: z.ZodType<Event>,
): Event {
  const timestamp = String(headers['x-timestamp']);
  const isFresh = Math.abs(Date.now() - Number(timestamp)) <= TOLERANCE;
  const expected = webhookSignature(secret, timestamp, body);
  if (!isFresh || !isSameSecret(String(headers['x-signature']), expected)) {
    throw new AppError('bad_signature');
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(body).toString()));
  } catch {
    throw new AppError('invalid_input', 'The event is malformed.');
  }
}
