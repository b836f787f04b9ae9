import { randomUUID } from 'node:crypto';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { type FakeReply, type FakeRequest, startFakeVendor } from '../support/fake-vendor.ts';

export const CLIENT_IDS = {
  googleWeb: 'web.apps.googleusercontent.com',
  googleIos: 'ios.apps.googleusercontent.com',
  appleWeb: 'app.homedinnersharing.web',
  appleIos: 'app.homedinnersharing',
};
const APPLE = { issuer: 'https://appleid.apple.com', team: 'TEAMID', key: 'KEYID' };
const DEFAULT_CLAIMS = {
  google: { iss: 'https://accounts.google.com', aud: CLIENT_IDS.googleWeb, email_verified: true },
  apple: { iss: APPLE.issuer, aud: CLIENT_IDS.appleIos, email_verified: 'true' },
};

const refuse = (error: string) => ({ status: 400, json: { error } });

/** Google's and Apple's key servers, and Apple's token and revoke endpoints. */
export async function startFakeOAuth() {
  const [google, apple, ours] = await Promise.all(
    ['RS256', 'RS256', 'ES256'].map((alg) => generateKeyPair(alg, { extractable: true })),
  );
  const keys = { google, apple };
  const codes = new Map<string, { claims: object; redirectUri?: string }>();
  /** Refresh tokens not yet revoked. */
  const grants = new Map<string, { sub: string; aud: string }>();
  const failures: FakeReply[] = [];

  function idToken(provider: 'google' | 'apple', claims: object, key = keys[provider].privateKey) {
    const now = Math.floor(Date.now() / 1000);
    return new SignJWT({ ...DEFAULT_CLAIMS[provider], iat: now, exp: now + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: provider })
      .sign(key);
  }

  async function publicKeys(kid: string) {
    return { json: { keys: [{ ...(await exportJWK(keys[kid].publicKey)), kid, alg: 'RS256' }] } };
  }

  async function isOurClient({ client_id: subject, client_secret: secret }) {
    const expected = { issuer: APPLE.team, audience: APPLE.issuer, subject, maxTokenAge: '180d' };
    const verified = await jwtVerify(secret, ours.publicKey, expected).catch(() => undefined);
    const isKnown = [CLIENT_IDS.appleWeb, CLIENT_IDS.appleIos].includes(subject);
    return isKnown && verified?.protectedHeader.kid === APPLE.key;
  }

  async function exchange(form) {
    if (form.grant_type !== 'authorization_code') return refuse('unsupported_grant_type');
    const { claims, redirectUri } = codes.get(form.code) ?? {};
    codes.delete(form.code);
    if (claims?.aud !== form.client_id || redirectUri !== form.redirect_uri) {
      return refuse('invalid_grant');
    }
    const refreshToken = `refresh-${randomUUID()}`;
    grants.set(refreshToken, claims);
    const tokens = { refresh_token: refreshToken, id_token: await idToken('apple', claims) };
    return { json: { access_token: randomUUID(), token_type: 'Bearer', ...tokens } };
  }

  async function answer({ url: { pathname }, text }: FakeRequest) {
    if (pathname === '/google/certs') return publicKeys('google');
    if (pathname === '/auth/keys') return publicKeys('apple');
    const form = Object.fromEntries(new URLSearchParams(text));
    if (!(await isOurClient(form))) return refuse('invalid_client');
    if (pathname === '/auth/token') return exchange(form);
    if (pathname !== '/auth/revoke') return { status: 404 };
    if (grants.get(form.token)?.aud === form.client_id) grants.delete(form.token);
    return {};
  }

  const vendor = await startFakeVendor((request) => failures.shift() ?? answer(request));
  return {
    ...vendor,
    settings: {
      GOOGLE_WEB_CLIENT_ID: CLIENT_IDS.googleWeb,
      GOOGLE_IOS_CLIENT_ID: CLIENT_IDS.googleIos,
      GOOGLE_KEYS_URL: `${vendor.url}/google/certs`,
      APPLE_SERVICES_ID: CLIENT_IDS.appleWeb,
      APPLE_BUNDLE_ID: CLIENT_IDS.appleIos,
      APPLE_TEAM_ID: APPLE.team,
      APPLE_KEY_ID: APPLE.key,
      APPLE_PRIVATE_KEY: await exportPKCS8(ours.privateKey),
      APPLE_BASE_URL: vendor.url,
    },
    idToken,
    /** The single-use code that Apple's sign-in sheet gives beside the ID token. */
    appleCode(claims: object, redirectUri?: string) {
      const code = randomUUID();
      codes.set(code, { claims: { ...DEFAULT_CLAIMS.apple, ...claims }, redirectUri });
      return code;
    },
    hasAppleGrant: (sub: string) => [...grants.values()].some((grant) => grant.sub === sub),
    failNext: (reply: FakeReply) => failures.push(reply),
  };
}
