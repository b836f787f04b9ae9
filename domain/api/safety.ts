import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import type { Endpoints } from './endpoint.ts';
import { byUserId, id, pageOf, pageQuery, paragraphs, person } from './fields.ts';

export const reportInput = z.object({
  targetType: z.enum(['user', 'dish', 'listing', 'note', 'message'], 'Say what you are reporting.'),
  targetId: z
    .string()
    .regex(/^[\w-]{1,100}$/, 'That is not a valid id.')
    .toLowerCase(),
  reason: paragraphs(TEXT_LIMITS.reportReason),
});
export type ReportInput = z.output<typeof reportInput>;

export const safetyEndpoints = {
  'GET /blocks': { summary: 'People you have blocked', query: pageQuery, output: pageOf(person) },
  'PUT /blocks/:userId': {
    summary: 'Block someone, cancelling live reservations between you',
    params: byUserId,
    body: z.object({ acceptNoRefund: z.boolean().default(false) }),
  },
  'DELETE /blocks/:userId': { summary: 'Unblock someone', params: byUserId },
  'POST /reports': {
    summary: 'Report someone or something to the operator',
    body: reportInput,
    output: z.object({ id }),
  },
} satisfies Endpoints;
