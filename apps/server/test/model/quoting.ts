// From a posted request to its acceptance or cancellation.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { CONTACT, linesFor, MATERIALS, REPAIR } from '../support/client';
import {
  charge,
  commissionOf,
  creditReferrer,
  lose,
  totalOf,
  WON,
} from './world';

const CUSTOMER_PHONE = '+18095550142';

const isSent = quote => quote.status === 'sent';
const anyPrice = step => 1 + step.below(step.oneOf([1500_00, 20_000_00]));
const priceFields = (request, price) =>
  request.isRepair
    ? { labourDop: price / 100 }
    : { lines: linesFor(request, price / 100) };

export async function post(world, step) {
  const isRepair = step.below(3) > 0;
  const phone =
    step.below(8) === 0 ? step.oneOf(world.providers).phone : CUSTOMER_PHONE;
  const { id, items } = await world.server.postRequest(
    { contact: { ...CONTACT, phone } },
    isRepair
      ? { ...REPAIR, siteVisit: true }
      : { ...MATERIALS, fulfilment: ['delivery', 'pickup'] },
  );
  world.requests.push({
    id,
    items,
    isRepair,
    phone,
    status: 'open',
    lastDay: world.day + 30,
    quotes: [],
  });
}

export async function send(world, step) {
  const request = step.mostly(
    world.requests,
    ({ status }) => status === 'open',
  );
  const hasQuoted = provider =>
    request.quotes.some(
      quote =>
        quote.provider === provider &&
        !['withdrawn', 'expired'].includes(quote.status),
    );
  const provider = step.mostly(
    world.providers,
    one => !one.deleted && !hasQuoted(one),
  );
  const { isRepair } = request;
  const validityDays = 1 + step.below(14);
  const quote = {
    provider,
    request,
    status: 'sent',
    version: 1,
    terms: world.terms,
    price: anyPrice(step),
    visitFee: isRepair ? 300_00 : 0,
    deliveryFee: isRepair ? 0 : 500_00,
    feeCredited: step.below(2) === 0,
    basis: isRepair ? step.oneOf(['firm', 'diagnosis']) : 'firm',
    visit: isRepair ? 'proposed' : null,
    lastDay: Math.min(world.day + validityDays, request.lastDay),
    charged: 0,
    refunded: 0,
    extras: [],
  };
  const body = {
    requestId: request.id,
    validityDays,
    basis: quote.basis,
    ...priceFields(request, quote.price),
    ...(isRepair
      ? { visitFeeDop: 300, visit: { feeCredited: quote.feeCredited } }
      : { deliveryFeeDop: 500 }),
  };
  const isExempt = provider.exemptFor === request;
  const key = { 'idempotency-key': randomUUID() };
  const answer = await step.call(
    provider,
    'POST /quotes',
    body,
    {
      402:
        !isExempt &&
        provider.balance < commissionOf(quote.terms, totalOf(quote)),
      409:
        request.status !== 'open' ||
        hasQuoted(provider) ||
        provider.phone === request.phone,
    },
    key,
  );
  if (isExempt) provider.exemptFor = null;
  Object.assign(quote, {
    id: answer.id,
    resend: () => provider.post('/quotes', body, key),
    answer,
  });
  world.quotes.push(quote);
  request.quotes.push(quote);
}

export async function repeatSend(world, step) {
  const quote = step.oneOf(
    world.quotes.filter(
      one => !one.provider.deleted && one.request.lastDay > world.day,
    ),
  );
  expect(await quote.resend()).toEqual(quote.answer);
}

export async function edit(world, step) {
  const quote = step.mostly(world.quotes, isSent);
  const version = step.mostly([1, quote.version], one => one === quote.version);
  const edited = {
    ...quote,
    price: anyPrice(step),
    terms: world.terms,
    version: version + 1,
  };
  const commission = commissionOf(edited.terms, totalOf(edited));
  await step.call(
    quote.provider,
    `PATCH /quotes/${quote.id}`,
    { version, ...priceFields(quote.request, edited.price) },
    {
      402:
        commission > commissionOf(quote.terms, totalOf(quote)) &&
        commission > quote.provider.balance,
      409: !isSent(quote) || version !== quote.version,
    },
  );
  Object.assign(quote, edited);
}

export async function withdraw(world, step) {
  const quote = step.mostly(world.quotes, isSent);
  await step.call(
    quote.provider,
    `POST /quotes/${quote.id}/withdraw`,
    {},
    { 409: !isSent(quote) },
  );
  quote.status = 'withdrawn';
}

export async function accept(world, step) {
  const quote = step.mostly(world.quotes, isSent);
  const version = step.mostly(
    [quote.version + 1, quote.version],
    one => one === quote.version,
  );
  const fulfilment = quote.request.isRepair
    ? 'onsite'
    : step.oneOf(['delivery', 'pickup']);
  const isRepeat = WON.includes(quote.status);
  await step.call(
    world.server.customer,
    `POST /customer/quotes/${quote.id}/accept`,
    { version, fulfilment },
    {
      409: version !== quote.version || !(isSent(quote) || isRepeat),
    },
  );
  if (isRepeat) return;
  Object.assign(quote, { status: 'accepted', wasAccepted: true });
  quote.request.status = 'awarded';
  quote.request.quotes.filter(isSent).forEach(lose);
  if (fulfilment !== 'delivery') quote.deliveryFee = 0;
  charge(quote);
  creditReferrer(quote);
}

export async function cancel(world, step) {
  const request = step.mostly(
    world.requests.filter(({ status }) => status !== 'closed'),
    ({ status }) => status === 'awarded',
  );
  const live = request.quotes.filter(
    quote => isSent(quote) || WON.includes(quote.status),
  );
  await step.call(
    world.server.customer,
    `POST /customer/requests/${request.id}/cancel`,
    {},
    {
      409: live.some(quote => !['sent', 'accepted'].includes(quote.status)),
    },
  );
  request.status = 'cancelled';
  live.forEach(lose);
}
