import { importPKCS8, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { MINUTE, SECOND } from '#domain/time';
import type { ConfigWith } from '../../common/config.ts';
import { vendorFetch } from '../../common/vendor-fetch.ts';

export interface AccessToken {
  get(): Promise<string>;
  /** For when Google has stopped accepting it before its time. */
  forget(): void;
}

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEW_EARLY = MINUTE;
const grant = z.object({ access_token: z.string(), expires_in: z.number() });

/** The service account's OAuth token. Pushes that need a new one at once share one request. */
export function createAccessToken(config: ConfigWith<'fcm'>): AccessToken {
  const cache = new LRUCache<string, string>({
    max: 1,
    ignoreFetchAbort: true,
    async fetchMethod(_scope, _stale, { options }) {
      const { access_token, expires_in } = await requestGrant(config);
      options.ttl = Math.max(SECOND, expires_in * SECOND - RENEW_EARLY);
      return access_token;
    },
  });
  return { get: () => cache.forceFetch(SCOPE), forget: () => void cache.delete(SCOPE) };
}

async function requestGrant(config: ConfigWith<'fcm'>): Promise<z.output<typeof grant>> {
  const key = await importPKCS8(config.FCM_PRIVATE_KEY, 'RS256').catch(() => {
    throw new Error("FCM_PRIVATE_KEY is not the service account's private key, in PEM form.");
  });
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.FCM_CLIENT_EMAIL)
    .setAudience(config.FCM_TOKEN_URL)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(key);
  const response = await vendorFetch(config.FCM_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (response.ok) return grant.parse(await response.json());
  await response.body?.cancel();
  throw new Error(
    `Google gave no token (${response.status}). Check FCM_CLIENT_EMAIL and FCM_PRIVATE_KEY.`,
  );
}
