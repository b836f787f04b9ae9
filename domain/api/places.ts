import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import type { Endpoints } from './endpoint.ts';
import { line, pageOf, point } from './fields.ts';

const place = point.extend({
  /** The match in full, enough to tell it from others of the same name. */
  description: z.string(),
  areaLabel: z.string(),
  /** An `area` match is a town's or street's centre, never to be taken as the door. */
  precision: z.enum(['door', 'area']),
});
export type Place = z.output<typeof place>;

export const placeSearchInput = z.object({ address: line(TEXT_LIMITS.addressLine) });

// These read, but use POST so that addresses and points stay out of URLs and proxies' logs.
export const placeEndpoints = {
  'POST /places/search': {
    summary: 'Find a typed address; several matches mean that it is ambiguous',
    body: placeSearchInput,
    output: pageOf(place),
  },
  'POST /places/reverse': { summary: 'Name the place at a point', body: point, output: place },
} satisfies Endpoints;
