import * as z from 'zod';
import type { ProviderEvent } from '../../interfaces/payments.ts';

const id = z.string().regex(/^[\w-]{1,100}$/);
const inObject = z.object({ object: z.object({ id }) }).transform(({ object }) => object.id);

/** By the start of an event's name: what it is about, and where in its data that thing's id is. */
const SUBJECTS: [prefix: string, about: ProviderEvent['about'], id: z.ZodType<string>][] = [
  ['payment_intent.', 'intent', inObject],
  [
    'payment_attempt.',
    'intent',
    z
      .object({ object: z.object({ payment_intent_id: id }) })
      .transform(({ object }) => object.payment_intent_id),
  ],
  ['refund.', 'refund', inObject],
  ['payment_dispute.', 'dispute', inObject],
  ['payout.transfer.', 'transfer', z.object({ id }).transform((data) => data.id)],
];

export const webhookEvent = z
  .object({ name: z.string(), data: z.looseObject({}) })
  .transform(({ name, data }): ProviderEvent | undefined => {
    const [, about, idIn] = SUBJECTS.find(([prefix]) => name.startsWith(prefix)) ?? [];
    return about && idIn && { about, id: idIn.parse(data) };
  });
