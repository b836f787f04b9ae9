import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { MINUTE } from '#domain/time';
import type { ConfigWith } from '../../common/config.ts';
import { vendorFetch } from '../../common/vendor-fetch.ts';

const HOSTS = { demo: 'https://api-demo.airwallex.com', prod: 'https://api.airwallex.com' };
const API_VERSION = '2025-06-30';
/** A token lasts 30 minutes. */
const TOKEN_REUSE = 25 * MINUTE;
const PAUSES_WHEN_THROTTLED = [150, 600];

/** It holds only Airwallex's code and field name, because its messages can quote bank details. */
export class AirwallexError extends Error {
  readonly status: number;
  readonly code: string;
  readonly source: string | undefined;

  constructor(status: number, body: unknown) {
    const { code = 'unknown', source } = errorBody.safeParse(body).data ?? {};
    super(`Airwallex answered ${status} ${code}`);
    this.status = status;
    this.code = code;
    this.source = source;
  }
}

const errorBody = z.object({ code: z.string(), source: z.string().optional().catch(undefined) });

export function isRefusal(error: unknown, ...codes: string[]): boolean {
  return error instanceof AirwallexError && codes.includes(error.code);
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.object({ items: z.array(item).nullish() }).transform(({ items }) => items ?? []);
}

/** As the filters of lists take it: whole seconds, with a zone. */
export function timeAgo(milliseconds: number): string {
  return `${new Date(Date.now() - milliseconds).toISOString().slice(0, 19)}Z`;
}

export interface AirwallexClient {
  /** A GET, or a POST if there is a body. */
  call<Reply>(path: string, reply: z.ZodType<Reply>, body?: object): Promise<Reply>;
  /** Makes a harmless read, and says in a sentence what stands in its way. */
  probe(path: string, product: string): Promise<void>;
}

export function createAirwallexClient(config: ConfigWith<'airwallex'>): AirwallexClient {
  const baseUrl = `${config.AIRWALLEX_BASE_URL ?? HOSTS[config.AIRWALLEX_ENV]}/api/v1`;
  let session: { token: Promise<string>; renewAt: number } | undefined;

  async function send(path: string, init: RequestInit): Promise<unknown> {
    let response = await vendorFetch(baseUrl + path, init);
    for (const pause of PAUSES_WHEN_THROTTLED) {
      if (response.status !== 429) break;
      await response.body?.cancel();
      await sleep(pause * (0.5 + Math.random()));
      response = await vendorFetch(baseUrl + path, init);
    }
    const body: unknown = await response.json().catch(() => undefined);
    if (!response.ok) throw new AirwallexError(response.status, body);
    return body;
  }

  async function logIn(): Promise<string> {
    const headers = {
      'x-client-id': config.AIRWALLEX_CLIENT_ID,
      'x-api-key': config.AIRWALLEX_API_KEY,
    };
    const body = await send('/authentication/login', { method: 'POST', headers });
    return z.object({ token: z.string() }).parse(body).token;
  }

  /** Calls that arrive together share one login. */
  async function sendSignedIn(path: string, body: object | undefined): Promise<unknown> {
    if (!session || Date.now() >= session.renewAt) {
      session = { token: logIn(), renewAt: Date.now() + TOKEN_REUSE };
    }
    const used = session;
    const forget = (): void => {
      if (session === used) session = undefined;
    };
    used.token.catch(forget);
    const headers = {
      authorization: `Bearer ${await used.token}`,
      'content-type': 'application/json',
      'x-api-version': API_VERSION,
    };
    const init = body ? { method: 'POST', headers, body: JSON.stringify(body) } : { headers };
    return send(path, init).catch((error: unknown) => {
      if (isUnauthorized(error)) forget();
      throw error;
    });
  }

  async function call<Reply>(path: string, reply: z.ZodType<Reply>, body?: object): Promise<Reply> {
    const answer = await sendSignedIn(path, body).catch((error: unknown) => {
      if (isUnauthorized(error)) return sendSignedIn(path, body);
      throw error;
    });
    return reply.parse(answer);
  }

  return {
    call,
    async probe(path, product) {
      await call(path, z.unknown()).catch((cause: unknown) => {
        throw new Error(diagnose(cause, product), { cause });
      });
    },
  };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof AirwallexError && error.status === 401;
}

function diagnose(error: unknown, product: string): string {
  if (!(error instanceof AirwallexError)) return 'Airwallex could not be reached.';
  return isRefusal(error, 'credentials_invalid', 'credentials_expired')
    ? 'Airwallex refused AIRWALLEX_CLIENT_ID and AIRWALLEX_API_KEY. Check them and AIRWALLEX_ENV.'
    : `${error.message}. Check that the account and its API key may use ${product}.`;
}
