import type { Endpoints } from './endpoint.ts';

export const moderationEndpoints = {} satisfies Endpoints;
