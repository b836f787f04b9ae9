import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import type { ConfigWith } from '../../common/config.ts';
import { vendorFetch } from '../../common/vendor-fetch.ts';
import type { AppleProvider } from '../../interfaces/oauth.ts';
import { createIdTokenVerifier } from './id-tokens.ts';

const APPLE = 'https://appleid.apple.com';

const tokens = z.object({ refresh_token: z.string(), id_token: z.string() });
const failure = z.object({ error: z.string() });

export function createAppleSignIn(config: ConfigWith<'apple'>): AppleProvider {
  const clientIds = [config.APPLE_SERVICES_ID, config.APPLE_BUNDLE_ID];
  const verifier = createIdTokenVerifier({
    name: 'Apple',
    keysUrl: `${config.APPLE_BASE_URL}/auth/keys`,
    issuers: [APPLE],
    clientIds,
    isAuthoritative: () => true,
  });

  async function clientSecret(clientId: string): Promise<string> {
    const key = await importPKCS8(config.APPLE_PRIVATE_KEY, 'ES256').catch(() => {
      throw new Error('APPLE_PRIVATE_KEY is not the contents of a .p8 key file.');
    });
    return new SignJWT({ iss: config.APPLE_TEAM_ID, sub: clientId, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
  }

  /** The reply's JSON, or nothing if Apple does not know the code or token. */
  async function post(path: string, clientId: string, form: object): Promise<unknown> {
    const client = { client_id: clientId, client_secret: await clientSecret(clientId) };
    const response = await vendorFetch(config.APPLE_BASE_URL + path, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...form }),
    }).catch((cause: unknown) => {
      throw new Error('Apple does not answer.', { cause });
    });
    const json: unknown = await response.json().catch(() => undefined);
    if (response.ok) return json;
    const error = failure.safeParse(json).data?.error ?? response.status;
    if (error === 'invalid_grant') return undefined;
    const advice = error === 'invalid_client' ? ' Check the APPLE_ settings.' : '';
    throw new Error(`Apple answered ${error} for ${clientId}.${advice}`);
  }

  const exchange: AppleProvider['exchange'] = async ({ code, clientId, redirectUri }) => {
    const redirect = redirectUri && { redirect_uri: redirectUri };
    const form = { grant_type: 'authorization_code', code, ...redirect };
    const reply = await post('/auth/token', clientId, form);
    if (!reply) return undefined;
    const { refresh_token: refreshToken, id_token: idToken } = tokens.parse(reply);
    return { grant: { clientId, refreshToken }, idToken };
  };

  return {
    verify: verifier.verify,
    exchange,

    async revoke({ clientId, refreshToken }) {
      const form = { token: refreshToken, token_type_hint: 'refresh_token' };
      await post('/auth/revoke', clientId, form);
    },

    async probe() {
      await verifier.probe();
      // A code that does not exist is refused as such only if our credentials are good.
      for (const clientId of clientIds) await exchange({ code: 'probe', clientId });
    },
  };
}
