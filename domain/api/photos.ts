import * as z from 'zod';
import { MAX_PHOTO_BYTES, PHOTO_WIDTHS } from '../photos.ts';
import type { Endpoints } from './endpoint.ts';
import { byId, id, queryNumber } from './fields.ts';

export const photoEndpoints = {
  'POST /photos': {
    summary: 'Upload a photo; with `sharedWith`, only you and that person can fetch it',
    query: z.object({ sharedWith: id.optional() }),
    body: { maxBytes: MAX_PHOTO_BYTES, streamed: true },
    output: z.object({ url: z.string() }),
  },
  'GET /photos/:id': {
    summary: "A photo as WebP. A chat photo needs its sender's or recipient's session",
    access: 'public',
    params: byId,
    query: z.object({ w: queryNumber(z.literal(PHOTO_WIDTHS)).optional() }),
    output: { mediaType: 'image/webp' },
  },
} satisfies Endpoints;
