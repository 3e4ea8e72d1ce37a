// Accounts, their money, the commission's terms and the passing of time.
import { extrasIn, withdrawExtras } from './world';

const isActive = provider => !provider.deleted;

export async function signUp(world, step) {
  const referrer = step.oneOf([undefined, ...world.providers.filter(isActive)]);
  const exemptFor = world.requests.findLast(({ status }) => status === 'open');
  const balanceDop = step.oneOf([0, 1000, 3000, 8000]);
  const provider = await world.server.signUp({
    balanceDop,
    referralCode: referrer?.profile.referralCode,
    requestId: exemptFor?.id,
  });
  world.providers.push({
    ...provider,
    balance: balanceDop * 100,
    referrer,
    exemptFor,
  });
}

export async function startTopUp(world, step) {
  const provider = step.mostly(world.providers, isActive);
  const amount = 200_00 + step.below(2000_00);
  const { transaction } = await step.call(provider, 'POST /wallet/topups', {
    amountDop: amount / 100,
  });
  world.topUps.push({
    id: transaction.id,
    provider,
    amount,
    status: 'pending',
  });
}

export async function pay(world, step) {
  const topUp = step.mostly(world.topUps, ({ status }) => status === 'pending');
  const outcome = step.oneOf(['succeeded', 'succeeded', 'failed']);
  await step.call(world.server.anyone, `POST /demo/pay/${topUp.id}`, {
    outcome,
  });
  if (topUp.status !== 'pending') return;
  topUp.status = outcome;
  if (outcome === 'succeeded') topUp.provider.balance += topUp.amount;
}

export const publishTerms = ({ server, terms }) =>
  server.ops.patch('/ops/settings', {
    commissionPercent: terms.basisPoints / 100,
    minCommissionDop: terms.minimum / 100,
  });

export async function changeTerms(world, step) {
  world.terms = {
    basisPoints: step.oneOf([0, 333, 500, 725]),
    minimum: step.oneOf([0, 50_00, 99_99]),
  };
  await publishTerms(world);
}

export async function deleteAccount(world, step) {
  const provider = step.mostly(world.providers, isActive);
  await step.call(provider, 'POST /account/deletion', {});
  provider.deleted = true;
  for (const quote of world.quotes.filter(one => one.provider === provider)) {
    if (quote.status === 'sent') quote.status = 'withdrawn';
    withdrawExtras(quote);
  }
}

export async function wait(world, step) {
  const days = step.oneOf([1, 1, 2, 3, 7, 14]);
  await world.server.advanceClock(days * 86_400);
  world.day += days;
  for (const request of world.requests)
    if (request.status === 'open' && request.lastDay < world.day)
      request.status = 'closed';
  for (const quote of world.quotes) {
    if (quote.status === 'sent' && quote.lastDay < world.day)
      quote.status = 'expired';
    if (quote.status === 'completed' && (quote.daysToConfirm -= days) <= 0)
      quote.status = 'confirmed';
    for (const extra of extrasIn(quote, 'pending'))
      if (extra.endsOn <= world.day) extra.status = 'expired';
  }
}
