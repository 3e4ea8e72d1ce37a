import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, everyPage, MINUTE, shareServer, tryPost } from './support/scenes';

const server = shareServer();

async function pendingTopUp() {
  const shop = await server.signUp();
  const { transaction } = await shop.post('/wallet/topups', {
    amountDop: 1000,
  });
  const state = async () => {
    const { balanceDop, items } = await shop.get('/wallet');
    return [balanceDop, ...items.map(row => row.status)];
  };
  return { shop, transaction, state };
}

describe('a top-up', () => {
  test('is between DOP 200 and 20,000', async () => {
    const shop = await server.signUp();
    const verdicts = [];
    for (const amountDop of [199.99, 200, 20_000, 20_000.01, 200.001])
      verdicts.push(await tryPost(shop, '/wallet/topups', { amountDop }));
    expect(verdicts).toEqual([
      '422 amountDop too_small',
      '201',
      '201',
      '422 amountDop too_big',
      '422 amountDop too_many_decimals',
    ]);
  });

  test('is pending until the gateway confirms it, and is credited once however often it does', async () => {
    const { shop, transaction, state } = await pendingTopUp();
    const phone = await server.listen(shop);
    expect(await state()).toEqual([0, 'pending']);
    const confirm = () => server.callBack(transaction, 'succeeded');
    expect(await Promise.all([confirm(), confirm()])).toEqual(['200', '200']);
    await server.callBack(transaction, 'failed');
    expect(await state()).toEqual([1000, 'succeeded']);
    await phone.hears({
      name: 'wallet:updated',
      transactionId: transaction.id,
      status: 'succeeded',
    });
  });

  test('ignores a callback that is unsigned, wrongly signed, stale or for another amount', async () => {
    const { transaction, state } = await pendingTopUp();
    expect(
      await tryPost(server.anyone, '/payments/callback', {
        transactionId: transaction.id,
        outcome: 'succeeded',
        amountDop: 1000,
      }),
    ).toBe('401 unauthorized');
    expect(
      await server.callBack(transaction, 'succeeded', { secret: 'another' }),
    ).toBe('401 unauthorized');
    expect(
      await server.callBack(transaction, 'succeeded', { age: 6 * MINUTE }),
    ).toBe('401 unauthorized');
    expect(
      await server.callBack({ ...transaction, amountDop: 999.99 }, 'succeeded'),
    ).toBe('422 amountDop invalid');
    expect(await state()).toEqual([0, 'pending']);
  });

  test('that failed leaves the balance alone, and a late success corrects it with one new row', async () => {
    const { transaction, state } = await pendingTopUp();
    await server.callBack(transaction, 'failed');
    expect(await state()).toEqual([0, 'failed']);
    await server.skip(DAY);
    await server.callBack(transaction, 'succeeded');
    await server.callBack(transaction, 'succeeded');
    expect(await state()).toEqual([1000, 'succeeded', 'failed']);
  });

  test('whose callback never comes is settled by asking the gateway', async () => {
    const { transaction, state } = await pendingTopUp();
    await server.advanceClock(2 * MINUTE);
    expect(await state()).toEqual([0, 'pending']);
    const ask = vi
      .spyOn(server.services.payments, 'ask')
      .mockImplementation(async order => ({
        ...order,
        outcome:
          order.transactionId === transaction.id ? 'succeeded' : 'pending',
      }));
    onTestFinished(() => ask.mockRestore());
    await server.advanceClock(5 * MINUTE);
    await expect.poll(state, { timeout: 20_000 }).toEqual([1000, 'succeeded']);
  });

  test('repeated with its key is the same top-up, also once it is paid', async () => {
    const shop = await server.signUp();
    const start = () =>
      shop.post(
        '/wallet/topups',
        { amountDop: 300 },
        { 'idempotency-key': 'once' },
      );
    const first = await start();
    await server.callBack(first.transaction, 'succeeded');
    expect(await start()).toEqual(first);
    expect((await shop.get('/wallet')).items).toHaveLength(1);
  });
});

test('history is paged, and each balance follows from the row below, however late a payment settles', async () => {
  const { shop, transaction } = await pendingTopUp();
  await server.topUp(shop, 600.1);
  await server.won({ provider: shop, price: 1000.1 });
  await server.callBack(transaction, 'succeeded');
  const rows = await everyPage(shop, '/wallet?limit=2');
  expect(rows.map(row => [row.amountDop, row.balanceAfterDop])).toEqual([
    [1000, 1550.09],
    [-50.01, 550.09],
    [600.1, 600.1],
  ]);
});

test('the database itself refuses to change a settled row, post a cause twice or refund too much', async () => {
  const { quote } = await server.won();
  const itsRow = `quote_id = '${quote.id}'`;
  const columns =
    'provider_id, reason, cause_id, status, amount, balance_after, created_at';
  for (const [statement, reason] of [
    [`update ledger set amount = -1 where ${itsRow}`, 'never changes'],
    [`delete from ledger where ${itsRow}`, 'never changes'],
    [
      `insert into ledger (${columns}) select ${columns} from ledger where ${itsRow}`,
      'ledger_one_posting_per_cause',
    ],
    [
      `update quotes set refunded = charged + 1 where id = '${quote.id}'`,
      'quotes_refunds_within_charges',
    ],
  ])
    await expect(server.query(statement)).rejects.toMatchObject({
      cause: { message: expect.stringContaining(reason) },
    });
});

test.each([
  [
    'providers',
    'balance = balance + 1',
    'balance = balance - 1',
    'balance differs',
  ],
  ['quotes', 'refunded = 1', 'refunded = 0', 'differ from its ledger rows'],
  ['quotes', 'total = total + 100', 'total = total - 100', 'not its rate'],
  ['quotes', "status = 'lost'", "status = 'accepted'", 'not refunded in full'],
  ['requests', "status = 'closed'", "status = 'awarded'", 'number of winners'],
])(
  'reconciliation notices %s with %s',
  async (table, damage, repair, problem) => {
    const { quote } = await server.won();
    const id = {
      providers: quote.providerId,
      quotes: quote.id,
      requests: quote.requestId,
    }[table];
    const set = change =>
      server.query(`update ${table} set ${change} where id = '${id}'`);
    await set(damage);
    const report = await server.ops.get('/ops/reconciliation');
    await set(repair);
    expect(report.ok).toBe(false);
    expect(report.problems).toContainEqual({
      id,
      problem: expect.stringContaining(problem),
    });
  },
);
