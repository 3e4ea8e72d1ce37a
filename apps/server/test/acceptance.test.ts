import { describe, expect, onTestFinished, test } from 'vitest';
import { CONTACT, linesFor } from './support/client';
import { DAY, shareServer, tryPost } from './support/scenes';

const server = shareServer();

describe('acceptance', () => {
  test('awards the request, charges the winner once, and tells both providers', async () => {
    const winner = await server.sent();
    const rival = await server.sent({ request: winner.request, price: 9000 });
    const [winnerPhone, rivalPhone] = [
      await server.listen(winner.provider),
      await server.listen(rival.provider),
    ];
    const accepted = await server.accept(winner.quote);
    expect(await server.accept(winner.quote)).toEqual(accepted);
    expect(await rival.tryAccept()).toBe('409 wrong_state');

    expect(await winner.read()).toMatchObject({
      status: 'accepted',
      commissionDop: 500,
      chosenFulfilment: 'pickup',
      request: { status: 'awarded' },
      customerContact: { ...CONTACT, phone: '+18095550142' },
      timeline: [{ type: 'quote_sent' }, { type: 'quote_accepted' }],
    });
    expect((await winner.provider.get('/wallet')).items).toMatchObject([
      {
        type: 'commission',
        amountDop: -500,
        balanceAfterDop: 500,
        quoteId: winner.quote.id,
        arithmetic: { totalDop: 10_000, commissionPercent: 5 },
      },
      { type: 'topup' },
    ]);
    expect(await rival.read()).toMatchObject({
      status: 'lost',
      closedReason: 'other_quote_accepted',
      commissionDop: null,
      loss: { rank: 1, of: 2, winnerComplete: true },
    });
    await winnerPhone.hears({
      name: 'quote:accepted',
      quoteId: winner.quote.id,
      requestId: winner.request.id,
      status: 'accepted',
    });
    await winnerPhone.hears({ name: 'wallet:updated' });
    await rivalPhone.hears({
      name: 'quote:status',
      quoteId: rival.quote.id,
      status: 'lost',
    });
    expect(rivalPhone.heard).toHaveLength(1);
  });

  test('of a price that was just edited is refused, and charges nothing', async () => {
    const deal = await server.sent();
    await deal.edit({ lines: linesFor(deal.request, 12_000) });
    expect(await deal.tryAccept()).toBe('409 version_conflict');
    expect(await deal.provider.balance()).toBe(1000);
    expect(await deal.tryAccept({ version: 2 })).toBe('200');
    expect(await deal.provider.balance()).toBe(400);
  });

  test.each([
    ['pickup', { deliveryFeeDop: 0, totalDop: 10_000, commissionDop: 500 }],
    ['delivery', { deliveryFeeDop: 500, totalDop: 10_500, commissionDop: 525 }],
  ])(
    'with %s settles the delivery fee before the commission',
    async (fulfilment, expected) => {
      const deal = await server.sent({
        request: await server.postRequest({
          fulfilment: ['delivery', 'pickup'],
        }),
        deliveryFeeDop: 500,
      });
      expect(await deal.tryAccept()).toBe('422 fulfilment required');
      expect(await deal.tryAccept({ fulfilment: 'onsite' })).toBe(
        '422 fulfilment not_offered',
      );
      await deal.tryAccept({ fulfilment });
      expect(await deal.read()).toMatchObject({
        ...expected,
        chosenFulfilment: fulfilment,
      });
    },
  );

  test('charges the rate and minimum of the last send or edit', async () => {
    const [kept, edited] = [await server.sent(), await server.sent()];
    onTestFinished(() =>
      server.ops.patch('/ops/settings', {
        commissionPercent: 5,
        minCommissionDop: 50,
      }),
    );
    await server.ops.patch('/ops/settings', { commissionPercent: 7.25 });
    await server.ops.patch('/ops/settings', { minCommissionDop: 80 });
    await edited.edit({ note: 'Hoy' });
    await kept.tryAccept();
    await edited.tryAccept({ version: 2 });
    const small = await server.won({ price: 100 });
    const quotes = await Promise.all(
      [kept, edited, small].map(deal => deal.read()),
    );
    expect(quotes.map(quote => quote.commissionDop)).toEqual([500, 725, 80]);
  });

  test('ranks the losers among the quotes that still stood', async () => {
    const { request, ...stale } = await server.sent({
      price: 1,
      validityDays: 1,
    });
    await (await server.sent({ request, price: 2 })).act('withdraw');
    const loser = await server.sent({ request, price: 11_000 });
    const winner = await server.sent({ request });
    await server.skip(2 * DAY);
    await winner.tryAccept();
    expect((await loser.read()).loss).toEqual({
      rank: 2,
      of: 2,
      winnerComplete: true,
    });
    expect((await stale.read()).status).toBe('expired');
  });
});

describe('cancelling a request', () => {
  const cancelled = {
    status: 'lost',
    closedReason: 'request_cancelled',
    customerContact: null,
    request: { status: 'cancelled' },
  };

  test('closes its sent quotes and moves no money', async () => {
    const deal = await server.sent();
    await deal.cancel();
    expect(await deal.read()).toMatchObject(cancelled);
    expect(await deal.tryAccept()).toBe('409 wrong_state');
    expect((await deal.provider.get('/wallet')).items).toHaveLength(1);
  });

  test('refunds the winner once, and hides the contact again', async () => {
    const deal = await server.won();
    expect([await deal.cancel(), await deal.cancel()]).toEqual(['200', '200']);
    expect(await deal.read()).toMatchObject({ ...cancelled, refundedDop: 500 });
    expect(await deal.provider.get('/wallet')).toMatchObject({
      balanceDop: 1000,
      items: [
        { type: 'refund', amountDop: 500, quoteId: deal.quote.id },
        { type: 'commission' },
        { type: 'topup' },
      ],
    });
  });

  test('is refused once the job is completed or disputed', async () => {
    const [completed, disputed] = [await server.won(), await server.won()];
    await completed.act('complete');
    await disputed.report();
    for (const deal of [completed, disputed]) {
      expect(await deal.cancel()).toBe('409 wrong_state');
      expect(await deal.provider.balance()).toBe(500);
    }
  });

  test('is marked for operations after a done visit, an approved extra or 48 hours', async () => {
    const old = await server.won();
    await server.advanceClock(2 * DAY);
    const [prompt, visited, extended] = [
      await server.won(),
      await server.wonDiagnosis(),
      await server.wonRepair(),
    ];
    await visited.act('visit/done', { findings: 'Discos' });
    await server.decide(
      await extended.act('extras', { title: 'Discos', labourDop: 900 }),
      'approve',
    );
    const marks = [];
    for (const deal of [prompt, old, visited, extended]) {
      await deal.cancel();
      const [row] = await server.query(
        `select late_cancellation from quotes where id = '${deal.quote.id}'`,
      );
      marks.push(row.late_cancellation);
    }
    expect(marks).toEqual([
      null,
      'hours_passed',
      'visit_done',
      'extra_approved',
    ]);
  });
});

test('only an accepted job can be completed, and only a completed one confirmed', async () => {
  const deal = await server.sent();
  const confirm = () =>
    tryPost(server.customer, `/customer${deal.path}/confirm`);
  expect(await deal.attempt('complete')).toBe('409 wrong_state');
  await deal.tryAccept();
  expect(await confirm()).toBe('409 wrong_state');
  expect([await deal.attempt('complete'), await confirm()]).toEqual([
    '200',
    '200',
  ]);
});
