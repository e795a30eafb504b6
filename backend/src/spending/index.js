import { RAISE_CREDITS } from '@askaround/common/credits';
import { spendSchema } from '@askaround/common/schemas/credits';
import { buyBoost } from '../boosts/periods.js';
import { spendCredits } from '../credits/ledger.js';
import { raiseRequest } from '../demand/raise.js';

async function buyRaise(ctx, { requestId }) {
  const { text, raisedUntil } = await raiseRequest(ctx, requestId);
  const line = await spendCredits(ctx, 'raise', RAISE_CREDITS, requestId, { title: text });
  return { ...line, raisedUntil };
}

const EXTRAS = { boost: buyBoost, raise: buyRaise };

export const routes = [
  // Buys an extra. The ledger line, the balance and the effect commit in one transaction.
  {
    method: 'post',
    path: '/credits/spend',
    body: spendSchema,
    handle: (ctx) => EXTRAS[ctx.body.kind](ctx, ctx.body),
  },
];
