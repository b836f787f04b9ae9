import * as z from 'zod';
import { signedIn } from './auth.ts';
import type { Endpoints } from './endpoint.ts';

const oauthInput = z.object({
  provider: z.enum(['google', 'apple']),
  idToken: z.string().min(1).max(8192),
  nonce: z.string().regex(/^[\w-]{1,200}$/),
  /** Apple's code, which buys the refresh token that is revoked when the account is deleted. */
  authorizationCode: z.string().max(2048).optional(),
});
export type OAuthInput = z.output<typeof oauthInput>;

export const oauthEndpoints = {
  'POST /auth/nonce': {
    summary: 'Get a single-use nonce for Google or Apple sign-in',
    access: 'public',
    output: z.object({ nonce: z.string() }),
  },
  'POST /auth/oauth': {
    summary: 'Exchange a Google or Apple ID token for a session',
    access: 'public',
    body: oauthInput,
    output: signedIn,
  },
} satisfies Endpoints;
