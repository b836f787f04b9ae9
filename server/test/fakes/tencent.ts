import { createHmac, hash, randomInt } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { startFakeVendor } from '../support/fake-vendor.ts';

const SDK_APP_ID = 1400000000;
const SECRET_KEY = 'test-key';
const WEBHOOK_TOKEN = 'test-webhook-token';
const ADMIN = 'administrator';
const MAX_MESSAGE_BYTES = 12 * 1024;

const nowInSeconds = () => Math.floor(Date.now() / 1000);

/** Checks a UserSig by Tencent's published algorithm, and gives 0 or its error code. */
function checkUserSig(userId: string, userSig: string, now = nowInSeconds()) {
  let sig;
  try {
    const base64 = userSig.replaceAll('*', '+').replaceAll('-', '/').replaceAll('_', '=');
    sig = JSON.parse(inflateSync(Buffer.from(base64, 'base64')).toString());
  } catch {
    return 70003;
  }
  const signed = ['identifier', 'sdkappid', 'time', 'expire']
    .map((name) => `TLS.${name}:${sig[`TLS.${name}`]}\n`)
    .join('');
  const expected = createHmac('sha256', SECRET_KEY).update(signed).digest('base64');
  if (sig['TLS.sig'] !== expected || sig['TLS.sdkappid'] !== SDK_APP_ID) return 70009;
  if (sig['TLS.identifier'] !== userId) return 70013;
  return sig['TLS.time'] + sig['TLS.expire'] < now ? 70001 : 0;
}

/** Tencent Cloud Chat's REST API, and the path of a message through its webhooks. */
export async function startFakeTencent() {
  let serverUrl: string;
  let sequence = 0;
  const accounts = new Set([ADMIN]);
  /** Entries such as `owner>listed`. */
  const blacklists = new Set<string>();
  const fake = {
    sdkAppId: SDK_APP_ID,
    accounts,
    blacklists,
    kicked: [] as string[],
    recalled: [] as string[],
    /** Error codes by REST path, such as `{'im_open_login_svc/account_delete': 71000}`. */
    failures: {} as Record<string, number>,
    checkUserSig,
    /** Says where the webhooks go. */
    connect(url: string) {
      serverUrl = url;
    },
    callback,
    send,
  };

  const eachListed = (change) => (body) =>
    accounts.has(body.From_Account)
      ? items(body.To_Account, (id) =>
          accounts.has(id) ? change(`${body.From_Account}>${id}`) : 30003,
        )
      : { ErrorCode: 30003 };
  const items = (list, codeOf) => ({
    ResultItem: list.map((item) => ({ ResultCode: codeOf(item) })),
  });

  const calls = {
    'im_open_login_svc/account_import': ({ UserID }) =>
      Buffer.byteLength(UserID) > 32 ? { ErrorCode: 70402 } : void accounts.add(UserID),
    'im_open_login_svc/account_check': ({ CheckItem }) => items(CheckItem, () => 0),
    'im_open_login_svc/account_delete': ({ DeleteItem }) =>
      items(DeleteItem, ({ UserID }) => (accounts.delete(UserID) ? 0 : 70107)),
    'im_open_login_svc/kick': ({ UserID }) =>
      accounts.has(UserID) ? void fake.kicked.push(UserID) : { ErrorCode: 70107 },
    'openim/admin_msgwithdraw': ({ MsgKey }) =>
      fake.recalled.includes(MsgKey) ? { ErrorCode: 20023 } : void fake.recalled.push(MsgKey),
    'sns/black_list_add': eachListed((entry) =>
      blacklists.has(entry) ? 30001 : blacklists.add(entry) && 0,
    ),
    'sns/black_list_delete': eachListed((entry) => (blacklists.delete(entry) ? 0 : 30001)),
  };

  function answer({ url, text }) {
    const path = url.pathname.replace('/v4/', '');
    const { sdkappid, identifier, usersig, random, contenttype } = Object.fromEntries(
      url.searchParams,
    );
    if (!calls[path] || !/^\d+$/.test(random) || contenttype !== 'json')
      return { ErrorCode: 60002 };
    if (sdkappid !== String(SDK_APP_ID)) return { ErrorCode: 60006 };
    if (identifier !== ADMIN) return { ErrorCode: 60010 };
    const ErrorCode = checkUserSig(identifier, usersig) || fake.failures[path];
    return ErrorCode ? { ErrorCode } : calls[path](JSON.parse(text));
  }

  /** Calls our webhook as Tencent does; `query` overrides what it would have sent. */
  async function callback(CallbackCommand: string, body: object, query = {}) {
    const RequestTime = String(query.RequestTime ?? nowInSeconds());
    const search = new URLSearchParams({
      SdkAppid: String(SDK_APP_ID),
      CallbackCommand,
      contenttype: 'json',
      OptPlatform: 'Web',
      Sign: hash('sha256', WEBHOOK_TOKEN + RequestTime),
      ...query,
      RequestTime,
    });
    const response = await fetch(`${serverUrl}/api/webhooks/chat?${search}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ CallbackCommand, ...body }),
    });
    return { status: response.status, body: await response.json() };
  }

  /** `code` is what the sender's SDK sees. A blacklisted sender sees success, as by default. */
  async function send({ from, to, text, cloudCustomData = '', msgType = 'TIMTextElem' }) {
    if (!accounts.has(to)) return { code: 20003, info: 'The recipient does not exist.' };
    if (Buffer.byteLength(text + cloudCustomData) > MAX_MESSAGE_BYTES) {
      return { code: 80002, info: 'The message is too long.' };
    }
    const [random, time] = [randomInt(2 ** 32), nowInSeconds()];
    const message = {
      From_Account: from,
      To_Account: to,
      MsgSeq: ++sequence,
      MsgRandom: random,
      MsgTime: time,
      MsgKey: `${sequence}_${random}_${time}`,
      OnlineOnlyFlag: 0,
      CloudCustomData: cloudCustomData,
      MsgBody: [{ MsgType: msgType, MsgContent: { Text: text } }],
    };
    // A before-send webhook that fails lets the message through.
    const before = await callback('C2C.CallbackBeforeSendMsg', message).catch(() => undefined);
    const { ErrorCode: code = 0, ErrorInfo: info = '' } = before?.body ?? {};
    const SendMsgResult = code || (blacklists.has(`${to}>${from}`) ? 20007 : 0);
    const after = { ...message, SendMsgResult, ErrorInfo: info, UnreadMsgNum: 1 };
    await callback('C2C.CallbackAfterSendMsg', after).catch(() => undefined);
    return { code, info, random, time, isDelivered: SendMsgResult === 0, after };
  }

  const vendor = await startFakeVendor((request) => {
    const reply = { ErrorCode: 0, ErrorInfo: '', ...answer(request) };
    return { json: { ActionStatus: reply.ErrorCode ? 'FAIL' : 'OK', ...reply } };
  });
  return Object.assign(fake, vendor, {
    settings: {
      TENCENT_SDK_APP_ID: String(SDK_APP_ID),
      TENCENT_SECRET_KEY: SECRET_KEY,
      TENCENT_WEBHOOK_TOKEN: WEBHOOK_TOKEN,
      TENCENT_BASE_URL: vendor.url,
    },
  });
}
