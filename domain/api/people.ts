import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import type { Endpoints } from './endpoint.ts';
import { byId, byUserId, instant, line, pageOf, pageQuery, person } from './fields.ts';
import { dinnerSummary } from './listings.ts';

const foodie = person.extend({
  bio: z.string().nullable(),
  areaLabel: z.string().nullable(),
  isFollowed: z.boolean(),
  followsYou: z.boolean(),
});
export type Foodie = z.output<typeof foodie>;

const profile = foodie.extend({
  followerCount: z.int(),
  followingCount: z.int(),
  dinnerCount: z.int(),
  noteCount: z.int(),
  averageHearts: z.number().nullable(),
  createdAt: instant,
});
export type Profile = z.output<typeof profile>;

const foodies = { query: pageQuery, output: pageOf(foodie) };

export const peopleEndpoints = {
  'GET /users': {
    summary: 'Search people by name, ignoring case and accents',
    query: pageQuery.extend({ q: line(TEXT_LIMITS.search).default('') }),
    output: pageOf(foodie),
  },
  'GET /users/nearby': { summary: "Cooks near you whom you don't follow yet", ...foodies },
  'GET /users/:id': { summary: 'A public profile', params: byId, output: profile },
  'GET /users/:id/shared-dinners': {
    summary: 'Dinners that one of you cooked and the other picked up',
    params: byId,
    query: pageQuery,
    output: pageOf(dinnerSummary),
  },
  'GET /follows': { summary: 'People you follow', ...foodies },
  'GET /followers': { summary: 'People who follow you', ...foodies },
  'PUT /follows/:userId': { summary: 'Follow someone', params: byUserId },
  'DELETE /follows/:userId': { summary: 'Stop following someone', params: byUserId },
} satisfies Endpoints;
