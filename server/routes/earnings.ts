import type { Routes } from '../common/routing.ts';
import { getEarnings } from '../services/earnings/get-earnings.ts';
import { listDinnerEarnings } from '../services/earnings/list-dinner-earnings.ts';
import { listPayouts } from '../services/earnings/list-payouts.ts';
import { orUnavailable } from '../services/earnings/provider-calls.ts';
import { setPayoutAccount } from '../services/earnings/set-payout-account.ts';

export const earningsRoutes: Routes = (route, ctx) => {
  route('GET /earnings', ({ userId }) => getEarnings(ctx, userId));
  route('GET /earnings/dinners', ({ userId, query }) => listDinnerEarnings(ctx, userId, query));
  route('GET /earnings/payouts', ({ userId, query }) => listPayouts(ctx, userId, query));
  route('POST /earnings/account/authorization', ({ body }) =>
    orUnavailable(ctx, ctx.payouts.authorizeForm(body.codeChallenge)),
  );
  route('PUT /earnings/account', ({ userId, body }) => setPayoutAccount(ctx, userId, body.details));
};
