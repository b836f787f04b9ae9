import { randomInt } from 'node:crypto';
import { Api } from 'tls-sig-api-v2';
import * as z from 'zod';
import { DAY, SECOND } from '#domain/time';
import type { ConfigWith } from '../../common/config.ts';
import { vendorFetch } from '../../common/vendor-fetch.ts';

type TencentConfig = ConfigWith<'tencent'>;

/** The shortest that Tencent advises. The app fetches another when it runs out. */
const USER_SIG_SECONDS = DAY / SECOND;

const HINTS: Partial<Record<number, string>> = {
  60006: 'Check TENCENT_SDK_APP_ID, and that TENCENT_BASE_URL is in its region.',
  60010: "Check that TENCENT_ADMIN is the app's administrator.",
  70003: 'Check TENCENT_SECRET_KEY.',
  70009: 'Check TENCENT_SECRET_KEY.',
  70398: "The trial plan's limit of 100 accounts is reached.",
  71000: "Allow account deletion in Tencent's console.",
};

const restReply = z.object({
  ErrorCode: z.number(),
  ResultItem: z.array(z.object({ ResultCode: z.number() })).default([]),
});

export function userSigFor(config: TencentConfig, tencentId: string): string {
  const signer = new Api(config.TENCENT_SDK_APP_ID, config.TENCENT_SECRET_KEY);
  return signer.genUserSig(tencentId, USER_SIG_SECONDS);
}

/** Failures arrive as HTTP 200, with a code for the call or for an item. `harmless` ones pass. */
export async function callRest(
  config: TencentConfig,
  path: string,
  body: object,
  harmless: number[] = [],
): Promise<void> {
  const query = new URLSearchParams({
    sdkappid: String(config.TENCENT_SDK_APP_ID),
    identifier: config.TENCENT_ADMIN,
    usersig: userSigFor(config, config.TENCENT_ADMIN),
    random: String(randomInt(2 ** 32)),
    contenttype: 'json',
  });
  const response = await vendorFetch(`${config.TENCENT_BASE_URL}/v4/${path}?${query.toString()}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = restReply.safeParse(await response.json().catch(() => undefined)).data;
  if (!reply) throw new Error(`Tencent gave no answer to ${path} (HTTP ${response.status}).`);
  const failure = [reply.ErrorCode, ...reply.ResultItem.map((item) => item.ResultCode)].find(
    (code) => code !== 0 && !harmless.includes(code),
  );
  if (failure === undefined) return;
  throw new Error(`Tencent refused ${path} with code ${failure}. ${HINTS[failure] ?? ''}`.trim());
}
