import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { type FakeReply, startFakeVendor } from '../support/fake-vendor.ts';

const PROJECT = 'dinner-test';
const CLIENT_EMAIL = 'push@dinner-test.example';
const MAX_PAYLOAD_BYTES = 4096;

/** An error as FCM words it: a general `status`, and its own `errorCode` among the details. */
export function fcmError(httpStatus: number, status: string, errorCode?: string, headers = {}) {
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  const details = errorCode && [{ '@type': type, errorCode }];
  return { status: httpStatus, headers, json: { error: { code: httpStatus, status, details } } };
}

/** Google's token endpoint and FCM HTTP v1. */
export async function startFakeFcm() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Set<string>();
  const fake = {
    pushes: [],
    /** Device tokens whose app was uninstalled. */
    deadTokens: new Set<string>(),
    /** While set, every send gets this reply. */
    outage: undefined as FakeReply | undefined,
    expireAccessTokens: () => accessTokens.clear(),
  };

  async function grant({ text, url }) {
    const form = new URLSearchParams(text);
    const expected = { issuer: CLIENT_EMAIL, audience: url.href, algorithms: ['RS256'] };
    const jwt = await jwtVerify(form.get('assertion'), publicKey, expected).catch(() => undefined);
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      jwt.payload.exp - jwt.payload.iat <= 3600;
    if (!isValid) return { status: 400, json: { error: 'invalid_grant' } };
    const token = randomUUID();
    accessTokens.add(token);
    return { json: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  function send({ text, url, headers }) {
    if (fake.outage) return fake.outage;
    if (!accessTokens.has(headers.authorization?.replace('Bearer ', ''))) {
      return fcmError(401, 'UNAUTHENTICATED');
    }
    if (url.pathname !== `/v1/projects/${PROJECT}/messages:send`) return fcmError(404, 'NOT_FOUND');
    const { message, validate_only } = JSON.parse(text);
    const { token, topic, notification, data = {} } = message;
    const isValid =
      (token ?? topic) &&
      Buffer.byteLength(JSON.stringify({ notification, data })) <= MAX_PAYLOAD_BYTES &&
      Object.entries(data).every(
        ([key, value]) => typeof value === 'string' && !/^(from$|gcm|google)/.test(key),
      );
    if (!isValid) return fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    if (fake.deadTokens.has(token)) return fcmError(404, 'NOT_FOUND', 'UNREGISTERED');
    if (!validate_only) fake.pushes.push(message);
    return { json: { name: `projects/${PROJECT}/messages/${randomUUID()}` } };
  }

  const vendor = await startFakeVendor((request) =>
    request.url.pathname === '/token' ? grant(request) : send(request),
  );
  return Object.assign(fake, vendor, {
    settings: {
      FCM_PROJECT_ID: PROJECT,
      FCM_CLIENT_EMAIL: CLIENT_EMAIL,
      FCM_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      FCM_BASE_URL: vendor.url,
      FCM_TOKEN_URL: `${vendor.url}/token`,
    },
  });
}
