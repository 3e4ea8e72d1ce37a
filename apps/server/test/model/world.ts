// What the rules say should be so, kept apart from the domain package so that the two can disagree.
// Money is in centavos and time in whole days.
import { expect } from 'vitest';

export const WON = ['accepted', 'disputed', 'completed', 'confirmed'];
const REFERRAL_CREDIT = 200_00;

export const commissionOf = ({ basisPoints, minimum }, total) =>
  Math.max(minimum, Math.floor((total * basisPoints + 5000) / 10_000));

export const totalOf = quote =>
  quote.price + quote.visitFee + quote.deliveryFee;

export const extrasIn = (quote, status) =>
  quote.extras.filter(extra => extra.status === status);

export function jobTotalOf(quote, oneMore = 0) {
  const approved = extrasIn(quote, 'approved').reduce(
    (sum, extra) => sum + extra.price,
    oneMore,
  );
  const credit = quote.feeCredited ? Math.min(quote.visitFee, approved) : 0;
  return totalOf(quote) + approved - credit;
}

export function charge(quote) {
  const due = commissionOf(quote.terms, jobTotalOf(quote));
  quote.provider.balance -= due - quote.charged;
  quote.charged = due;
}

export function refund(quote, amount = quote.charged - quote.refunded) {
  quote.provider.balance += amount;
  quote.refunded += amount;
}

export function creditReferrer(quote) {
  const { referrer, earnedBy } = quote.provider;
  if (
    !referrer ||
    earnedBy ||
    referrer.deleted ||
    referrer.phone === quote.request.phone
  )
    return;
  quote.provider.earnedBy = quote;
  referrer.balance += REFERRAL_CREDIT;
}

export function withdrawExtras(quote) {
  for (const extra of extrasIn(quote, 'pending')) extra.status = 'withdrawn';
}

export function endLooseWork(quote) {
  withdrawExtras(quote);
  if (quote.visit && quote.visit !== 'done') quote.visit = 'cancelled';
}

export function lose(quote) {
  quote.status = 'lost';
  endLooseWork(quote);
  refund(quote);
  if (quote.provider.earnedBy !== quote) return;
  quote.provider.earnedBy = null;
  quote.provider.referrer.balance -= REFERRAL_CREDIT;
}

export const newWorld = server => ({
  server,
  day: 0,
  terms: { basisPoints: 500, minimum: 50_00 },
  providers: [],
  requests: [],
  quotes: [],
  topUps: [],
  reports: [],
});

/** Each of these ends a step early, and neither is a failure. */
export class NothingToActOn extends Error {}
export class RightlyRefused extends Error {}

/** The choices of one step, drawn from its random numbers, and its call to the server. */
export function stepOf(numbers) {
  let drawn = 0;
  const below = limit => numbers[drawn++] % limit;
  const oneOf = list => {
    if (list.length === 0) throw new NothingToActOn();
    return list[below(list.length)];
  };
  return {
    below,
    oneOf,
    /** Mostly a member for which the action should work; sometimes any, to try the guards. */
    mostly(list, fits) {
      const fitting = oneOf(list.filter(fits));
      return below(5) === 0 ? oneOf(list) : fitting;
    },

    /** `refusals` maps each status to whether it is due. Of several that are due, any may come. */
    async call(who, route, body, refusals = {}, headers = {}) {
      const [method, path] = route.split(' ');
      const due = who.deleted
        ? [401]
        : Object.keys(refusals)
            .filter(status => refusals[status])
            .map(Number);
      const answer = await who.attempt(method, path, body, headers);
      expect(
        due.length > 0 ? due : [200, 201],
        `${route} ${JSON.stringify(body)} gave ${JSON.stringify(answer.body.error)}`,
      ).toContain(answer.status);
      if (due.length > 0) throw new RightlyRefused();
      return answer.body;
    },
  };
}
