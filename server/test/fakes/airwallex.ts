import { createHmac, randomUUID } from 'node:crypto';
import * as z from 'zod';
import { startFakeVendor } from '../support/fake-vendor.ts';
import { AirwallexAccount, isOpen, minor } from './airwallex-account.ts';

const CREDENTIALS = { 'x-client-id': 'client-1', 'x-api-key': 'key-1' };
const WEBHOOK_SECRET = 'whsec';

/** `hang` and `drop` lose the reply after the call has had its effect; the others refuse it. */
export type Fault = 'hang' | 'drop' | 'throttle' | 'error';

const refusal = (code, status = 400, source?) => ({
  status,
  json: { code, message: code, source },
});
const request_id = z.string().min(1).max(64);
const currency = z.string().regex(/^[A-Z]{3}$/);
const amount = z.number().positive();

const BODIES = {
  'pa/payment_intents/create': z.strictObject({
    request_id,
    merchant_order_id: request_id,
    amount,
    currency,
  }),
  'pa/payment_intents/:id/cancel': z.strictObject({ request_id }),
  'pa/refunds/create': z.strictObject({ request_id, payment_intent_id: z.string(), amount }),
  'authentication/authorize': z.strictObject({
    code_challenge: z.string().length(43),
    scope: z.tuple([z.literal('w:awx_action:transfers_edit')]),
  }),
  'beneficiaries/create': z.strictObject({
    beneficiary: z.looseObject({ bank_details: z.looseObject({}) }),
    transfer_methods: z.tuple([z.literal('LOCAL')]),
  }),
  'transfers/create': z.strictObject({
    request_id,
    beneficiary_id: z.string(),
    transfer_amount: z.string().regex(/^\d+(\.\d{2,3})?$/),
    transfer_currency: currency,
    source_currency: currency,
    transfer_method: z.literal('LOCAL'),
    reason: z.string(),
    reference: z.string().max(18),
  }),
};

function createRoutes(fake) {
  const ok = (resource, status = 200) =>
    resource ? { status, json: fake.show(resource) } : refusal('resource_not_found', 404);
  const list = (resources, query, filter) => {
    const items = [...resources.values()].filter((item) => item[filter] === query.get(filter));
    const listed = items.map((item) => ({ ...fake.show(item), client_secret: undefined }));
    return { json: { has_more: false, items: listed } };
  };

  return {
    'POST pa/payment_intents/create': ({ body }) => {
      const intent = fake.add('intents', 'int', {
        ...body,
        captured_amount: 0,
        client_secret: randomUUID(),
        owner: body.merchant_order_id,
        refunds: [],
        disputes: [],
      });
      fake.setStatus('payment_intent', intent, 'REQUIRES_PAYMENT_METHOD');
      return ok(intent, 201);
    },
    'GET pa/payment_intents': ({ query }) => list(fake.intents, query, 'merchant_order_id'),
    'GET pa/payment_intents/:id': ({ id }) => ok(fake.intents.get(id)),
    'POST pa/payment_intents/:id/cancel': ({ id }) => {
      const intent = fake.intents.get(id);
      if (!intent.status.startsWith('REQUIRES')) return refusal('invalid_status_for_operation');
      fake.setStatus('payment_intent', intent, 'CANCELLED');
      return ok({ ...intent, client_secret: undefined });
    },

    'POST pa/refunds/create': ({ body }) => {
      const { id, status, currency, owner, refunds, disputes } = fake.intents.get(
        body.payment_intent_id,
      );
      if (status !== 'SUCCEEDED' || disputes.some(isOpen)) {
        return refusal('invalid_status_for_operation');
      }
      const { captured, refunded, lost } = fake.moneyOf(id);
      if (minor(body.amount, currency) > captured - refunded - lost) {
        return refusal('amount_above_limit');
      }
      const refund = fake.add('refunds', 'rfd', { ...body, currency, owner });
      refunds.push(refund);
      fake.moveRefund(refund, fake.newRefundStatus(owner));
      return ok(refund, 201);
    },
    'GET pa/refunds': ({ query }) => {
      const intentId = query.get('payment_intent_id');
      const all = intentId ? fake.intents.get(intentId).refunds : [...fake.refunds.values()];
      const size = Math.min(Number(query.get('page_size') ?? 10), fake.refundsPerPage);
      const start = Number(query.get('page_num') ?? 0) * size;
      const items = all.slice(start, start + size).map(fake.show);
      return { json: { items, has_more: start + size < all.length } };
    },
    'GET pa/refunds/:id': ({ id }) => ok(fake.refunds.get(id)),

    'GET pa/payment_disputes': ({ query }) => {
      const start = Number(query.get('page') ?? 0);
      const end = start + Math.min(Number(query.get('size')), fake.disputesPerPage);
      const items = [...fake.disputes.values()].slice(start, end).map(fake.show);
      return { json: { items, page_after: end < fake.disputes.size ? String(end) : undefined } };
    },
    'GET pa/payment_disputes/:id': ({ id }) => ok(fake.disputes.get(id)),

    'POST authentication/authorize': () => ({ json: { authorization_code: randomUUID() } }),
    'POST beneficiaries/create': ({ body }) =>
      /^\d{7,8}$/.test(body.beneficiary.bank_details.account_number)
        ? ok(fake.add('beneficiaries', 'ben', body), 201)
        : refusal('validation_failed', 400, 'beneficiary.bank_details.account_number'),
    'POST transfers/create': ({ body }) => {
      const owner = body.beneficiary_id;
      if (!fake.beneficiaries.has(owner))
        return refusal('validation_failed', 400, 'beneficiary_id');
      const transfer = fake.add('transfers', 'tfr', { ...body, owner });
      fake.moveTransfer(transfer, 'PROCESSING');
      return ok(transfer, 201);
    },
    'GET transfers': ({ query }) => list(fake.transfers, query, 'request_id'),
    'GET transfers/:id': ({ id }) => ok(fake.transfers.get(id)),
  };
}

/** Airwallex's API on loopback, written from its documentation. It has never met the real one. */
class FakeAirwallex extends AirwallexAccount {
  /** The documentation says both: a repeated request id gets the first reply, or an error. */
  repeatsReplies: (owner?: string) => boolean = () => false;
  newRefundStatus: (owner: string) => string = () => 'ACCEPTED';
  faultFor: (route: string, owner?: string) => Fault | undefined = () => undefined;
  disputesPerPage = 100;
  refundsPerPage = 100;
  /** Requests that the real API would call malformed. A test expects none. */
  violations = [];
  tokens = new Set();
  replies = new Map();
  #routes = createRoutes(this);
  #planned = [];

  /** Spoils the next calls of one route, such as `POST pa/refunds/create`. */
  fail(route: string, ...faults: Fault[]) {
    this.#planned.push(...faults.map((fault) => ({ route, fault })));
  }

  handle({ method, url, headers, text }) {
    const [, id] = /\/([a-z]{3}_[\da-f-]{36})/.exec(url.pathname) ?? [];
    const path = url.pathname.replace('/api/v1/', '').replace(id ?? '\0', ':id');
    const route = `${method} ${path}`;
    if (route === 'POST authentication/login') return this.#logIn(headers);
    if (!this.tokens.has(headers.authorization)) return refusal('credentials_expired', 401);

    const body = text ? JSON.parse(text) : undefined;
    const isValid = method === 'GET' || BODIES[path]?.safeParse(body).success;
    if (!this.#routes[route] || !isValid || headers['x-api-version'] !== '2025-06-30') {
      this.violations.push(`${route} ${text}`);
      return refusal('validation_error');
    }
    const owner =
      this.#ownerOf(id ?? body?.payment_intent_id) ??
      body?.merchant_order_id ??
      body?.beneficiary_id;
    const planned = this.#planned.findIndex((plan) => plan.route === route);
    const fault =
      planned < 0 ? this.faultFor(route, owner) : this.#planned.splice(planned, 1)[0].fault;
    if (fault === 'throttle') return refusal('too_many_requests', 429);
    if (fault === 'error') return refusal('internal_error', 500);
    const reply = this.#once(route, { id, body, query: url.searchParams }, owner);
    return fault ?? reply;
  }

  #logIn(headers) {
    if (Object.entries(CREDENTIALS).some(([name, value]) => headers[name] !== value)) {
      return refusal('credentials_invalid', 401);
    }
    const token = randomUUID();
    this.tokens.add(`Bearer ${token}`);
    return { status: 201, json: { token, expires_at: new Date(Date.now() + 1_800_000) } };
  }

  #ownerOf(id) {
    const resource = this.intents.get(id) ?? this.refunds.get(id) ?? this.transfers.get(id);
    return resource?.owner;
  }

  /** Even a request that is refused uses up its id. */
  #once(route, call, owner) {
    const requestId = call.body?.request_id;
    if (this.replies.has(requestId)) {
      const repeats = route !== 'POST transfers/create' && this.repeatsReplies(owner);
      return repeats ? this.replies.get(requestId) : refusal('duplicate_request');
    }
    const reply = this.#routes[route](call);
    if (requestId) this.replies.set(requestId, reply);
    return reply;
  }

  /** A webhook's body and headers. `event` may be any text, to make a malformed one. */
  sign(event, { secret = WEBHOOK_SECRET, at = Date.now() } = {}) {
    const body = Buffer.from(typeof event === 'string' ? event : JSON.stringify(event));
    const signature = createHmac('sha256', secret).update(`${at}${body}`).digest('hex');
    return { body, headers: { 'x-timestamp': String(at), 'x-signature': signature } };
  }

  /** Gives the status of the server's reply. */
  async post(serverUrl, { body, headers }) {
    const response = await fetch(`${serverUrl}/api/webhooks/payments`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body,
    });
    await response.arrayBuffer();
    return response.status;
  }

  /** Sends these events, or all that are waiting. One that gets anything but 200 waits again. */
  async deliver(serverUrl, events = this.events.splice(0)) {
    for (const event of events) {
      const status = await this.post(serverUrl, this.sign(event)).catch(() => 0);
      if (status !== 200) this.events.push(event);
    }
  }
}

export async function startFakeAirwallex() {
  const fake = new FakeAirwallex();
  const { url, requests, stop } = await startFakeVendor((request) => fake.handle(request));
  const settings = {
    AIRWALLEX_ENV: 'demo',
    AIRWALLEX_CLIENT_ID: CREDENTIALS['x-client-id'],
    AIRWALLEX_API_KEY: CREDENTIALS['x-api-key'],
    AIRWALLEX_WEBHOOK_SECRET: WEBHOOK_SECRET,
    AIRWALLEX_BASE_URL: url,
  };
  return Object.assign(fake, { url, requests, stop, settings });
}
