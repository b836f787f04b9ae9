import type { ConfigWith } from '../../common/config.ts';
import type { IdentityProvider } from '../../interfaces/oauth.ts';
import { createIdTokenVerifier } from './id-tokens.ts';

export function createGoogleSignIn(config: ConfigWith<'googleSignIn'>): IdentityProvider {
  return createIdTokenVerifier({
    name: 'Google',
    keysUrl: config.GOOGLE_KEYS_URL,
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds: [config.GOOGLE_WEB_CLIENT_ID, config.GOOGLE_IOS_CLIENT_ID ?? []].flat(),
    // A mailbox that Google does not host may have changed hands since Google checked it.
    isAuthoritative: (email, hostedDomain) => email.endsWith('@gmail.com') || Boolean(hostedDomain),
  });
}
