import { dayOf, daysAfter, instantOn } from '@cotiza/domain';
import { describe, expect, test } from 'vitest';
import { CONTACT, linesFor } from './support/client';
import { DAY, everyPage, HOUR, shareServer, tryPost } from './support/scenes';

const server = shareServer();

const offer = (request, ...prices) => ({
  requestId: request.id,
  lines: linesFor(request, ...prices),
});
const listOf = (...quantities) =>
  server.postRequest({
    fulfilment: ['delivery'],
    items: quantities.map((quantity, at) => ({
      name: `Artículo ${at}`,
      quantity,
      unit: 'funda',
    })),
  });
const quoteCountOf = async ({ id }) =>
  (await server.anyone.get(`/requests/${id}`)).quoteCount;

describe('sending', () => {
  test('is free, and the server works out the total', async () => {
    const request = await listOf(0.5, 0.5);
    const { quote, provider } = await server.sent({
      request,
      lines: linesFor(request, 100.01, 100.01),
      totalDop: 1,
    });
    expect(quote).toMatchObject({
      totalDop: 100.01,
      partial: false,
      version: 1,
      commissionDop: null,
      fulfilment: ['delivery'],
      validUntil: daysAfter(dayOf(server.now()), 3),
    });
    expect(await provider.get('/wallet')).toMatchObject({
      balanceDop: 1000,
      exposureDop: 50,
    });
  });

  test('needs every row answered and something priced', async () => {
    const [request, shop] = [await listOf(10, 1), await server.funded()];
    const send = body => tryPost(shop, '/quotes', body);
    expect(await send(offer(request, 450))).toBe(
      '422 lines.1.unitPriceDop price_required',
    );
    expect(await send(offer(request, 450, 0))).toBe(
      '422 lines.1.unitPriceDop too_small',
    );
    expect(await send(offer(request, 450.005, null))).toBe(
      '422 lines.0.unitPriceDop too_many_decimals',
    );
    expect(
      await send({ ...offer(request, null, null), deliveryFeeDop: 300 }),
    ).toBe('422 lines nothing_priced');
    expect(await shop.post('/quotes', offer(request, 450, null))).toMatchObject(
      { totalDop: 4500, partial: true },
    );
  });

  test('short stock is priced as offered, and the customer sees the coverage', async () => {
    const request = await listOf(40);
    await server.sent({
      request,
      lines: [{ ...linesFor(request, 450)[0], offeredQuantity: 20 }],
    });
    const { items } = await server.customer.get(
      `/customer/requests/${request.id}/quotes`,
    );
    expect(items).toMatchObject([
      {
        totalDop: 9000,
        partial: true,
        coverage: { priced: 1, short: 1, total: 1 },
      },
    ]);
  });

  test('nobody quotes their own request', async () => {
    const shop = await server.funded();
    const request = await server.postRequest({
      contact: { ...CONTACT, phone: shop.phone.slice(2) },
    });
    expect(await tryPost(shop, '/quotes', offer(request, 100))).toBe(
      '409 own_request',
    );
  });

  test('a provider has one active quote, and may quote again after withdrawing', async () => {
    const { provider, request, ...deal } = await server.sent();
    expect(await tryPost(provider, '/quotes', offer(request, 9000))).toBe(
      '409 already_quoted',
    );
    expect(await deal.act('withdraw')).toMatchObject({
      status: 'withdrawn',
      closedReason: 'withdrawn',
    });
    expect(await quoteCountOf(request)).toBe(0);
    expect(await deal.tryAccept()).toBe('409 wrong_state');
    await server.sent({ provider, request });
    expect(await quoteCountOf(request)).toBe(1);
    const statusesIn = async query =>
      (await everyPage(provider, `/quotes?limit=1&${query}`)).map(
        quote => quote.status,
      );
    expect(await statusesIn(`requestId=${request.id}`)).toEqual([
      'sent',
      'withdrawn',
    ]);
    expect(await statusesIn('status=lost,withdrawn')).toEqual(['withdrawn']);
  });
});

describe('the balance check', () => {
  test('names the shortfall, and passes at exactly the commission', async () => {
    const [request, shop] = [
      await server.postRequest(),
      await server.signUp({ balanceDop: 200 }),
    ];
    expect(
      await shop.attempt('POST', '/quotes', offer(request, 10_000)),
    ).toMatchObject({
      status: 402,
      body: {
        error: {
          code: 'insufficient_balance',
          commissionDop: 500,
          balanceDop: 200,
          shortfallDop: 300,
        },
      },
    });
    expect(await tryPost(shop, '/quotes', offer(request, 4000.1))).toBe(
      '402 insufficient_balance',
    );
    expect(await tryPost(shop, '/quotes', offer(request, 4000.09))).toBe('201');
  });

  test('skips the one send that caused the sign-up, and no other', async () => {
    const [request, other] = [
      await server.postRequest(),
      await server.postRequest(),
    ];
    const provider = await server.signUp({ requestId: request.id });
    expect(await tryPost(provider, '/quotes', offer(other, 100))).toBe(
      '402 insufficient_balance',
    );
    expect(await tryPost(provider, '/quotes', offer(request, null))).toBe(
      '422 lines nothing_priced',
    );
    const deal = await server.sent({ provider, request });
    expect(await deal.edit({ lines: linesFor(request, 10_001) })).toBe(
      '402 insufficient_balance',
    );
    expect(await deal.edit({ lines: linesFor(request, 9000) })).toBe('200');
    await deal.act('withdraw');
    expect(await tryPost(provider, '/quotes', offer(request, 9000))).toBe(
      '402 insufficient_balance',
    );
  });

  test('holds no funds, so acceptances can leave a debt that blocks sending but not withdrawing', async () => {
    const provider = await server.signUp({ balanceDop: 500 });
    const deals = [
      await server.sent({ provider }),
      await server.sent({ provider }),
      await server.sent({ provider }),
    ];
    expect((await provider.get('/wallet')).exposureDop).toBe(1500);
    for (const { quote } of deals.slice(1)) await server.accept(quote);
    const { body } = await provider.attempt(
      'POST',
      '/quotes',
      offer(await server.postRequest(), 100),
    );
    expect(body.error).toMatchObject({ balanceDop: -500, shortfallDop: 550 });
    expect(await deals[0].attempt('withdraw')).toBe('200');
  });
});

describe('an edit', () => {
  test('names the version it saw, changes only its fields, and keeps the earlier version', async () => {
    const deal = await server.sent({ note: 'Entrega hoy', validityDays: 5 });
    await server.advanceClock(DAY);
    await deal.edit({ lines: linesFor(deal.request, 12_000) });
    expect(await deal.read()).toMatchObject({
      version: 2,
      totalDop: 12_000,
      note: 'Entrega hoy',
      validUntil: deal.quote.validUntil,
    });
    expect(await deal.edit({ note: '' })).toBe('409 version_conflict');
    await deal.edit({ version: 2, validityDays: 1 });
    expect((await deal.read()).validUntil).toBe(
      daysAfter(dayOf(server.now()), 1),
    );
    const versions = await server.query(
      `select total::int from quote_versions where quote_id = '${deal.quote.id}' order by version`,
    );
    expect(versions.map(row => row.total)).toEqual([
      1_000_000, 1_200_000, 1_200_000,
    ]);
  });

  test('is refused after acceptance, as is a withdrawal', async () => {
    const deal = await server.won();
    expect(await deal.edit({ lines: linesFor(deal.request, 100) })).toBe(
      '409 wrong_state',
    );
    expect(await deal.attempt('withdraw')).toBe('409 wrong_state');
    expect(await deal.read()).toMatchObject({
      totalDop: 10_000,
      commissionDop: 500,
    });
  });
});

describe('an idempotency key', () => {
  const key = { 'idempotency-key': 'first' };

  test('makes one quote of three sends, and is refused with another body', async () => {
    const [request, shop] = [await server.postRequest(), await server.funded()];
    const send = () =>
      shop.attempt('POST', '/quotes', offer(request, 100), key);
    const answers = await Promise.all([send(), send(), send()]);
    for (const { status, body } of answers)
      expect([status, body]).toEqual([201, answers[0].body]);
    expect(await quoteCountOf(request)).toBe(1);
    expect(await tryPost(shop, '/quotes', offer(request, 101), key)).toBe(
      '422 idempotency_mismatch',
    );
  });

  test('is not used up by a refusal, nor by another provider', async () => {
    const [request, shop] = [await server.postRequest(), await server.signUp()];
    const send = provider =>
      tryPost(provider, '/quotes', offer(request, 100), key);
    expect(await send(await server.funded())).toBe('201');
    expect(await send(shop)).toBe('402 insufficient_balance');
    await server.topUp(shop, 200);
    expect(await send(shop)).toBe('201');
    expect(await quoteCountOf(request)).toBe(2);
  });
});

describe('expiry', () => {
  test('a quote sent at 21:30 can be accepted until its third midnight, and not after', async () => {
    const today = dayOf(server.now());
    await server.advanceTo(instantOn(today, 21.5));
    const [inTime, late] = [await server.sent(), await server.sent()];
    expect(late.quote.validUntil).toBe(daysAfter(today, 3));
    await server.advanceTo(+instantOn(late.quote.validUntil, 24) - 60_000);
    expect(await inTime.tryAccept()).toBe('200');

    await server.skip(60);
    expect(await late.tryAccept()).toBe('409 quote_expired');
    expect(await late.edit({ validityDays: 5 })).toBe('409 quote_expired');
    await server.advanceClock(8 * HOUR);
    expect(await late.read()).toMatchObject({
      status: 'expired',
      closedReason: 'expired',
      request: { quoteCount: 0 },
    });
    expect(await late.provider.get('/wallet')).toMatchObject({
      balanceDop: 1000,
      exposureDop: 0,
    });
  });

  test('frees the provider to quote again before any job has run', async () => {
    const { provider, request, read } = await server.sent();
    await server.skip(4 * DAY);
    await server.sent({ provider, request });
    expect(await read()).toMatchObject({
      status: 'expired',
      request: { quoteCount: 1 },
    });
  });
});
