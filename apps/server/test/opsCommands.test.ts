import { expect, test } from 'vitest';
import { runOps } from '../src/ops/cli/runOps';
import { shareServer } from './support/scenes';

const server = shareServer();

async function run(args, environment = {}) {
  const lines = [];
  const write = line => lines.push(line);
  const code = await runOps(
    args,
    { OPS_URL: server.url, ...environment },
    { log: write, error: write },
  );
  return { code, text: lines.join('\n') };
}

async function ops(...args) {
  const { code, text } = await run(args);
  expect(code, text).toBe(0);
  return text;
}

test('the commission is shown, and set as people type it', async () => {
  expect(
    await ops('commission', '--rate', '4,5%', '--minimum', 'RD$1,200.50'),
  ).toContain('4.5%, with a minimum of RD$1,200.50');
  expect(await ops('commission', '--rate', '0')).toContain(' 0%');
  await ops('commission', '--rate', '5', '--minimum', '50');
  expect(await ops('commission')).toContain('5%, with a minimum of RD$50.00');
  expect(await ops('audit')).toMatch(
    /PATCH \/ops\/settings.*minCommissionDop: 1200.5/s,
  );
});

test.each([
  [['commission', '--minimum', '1.500'], 'Write 1,500.00 or 1.50'],
  // What a shell leaves of RD$150.
  [['commission', '--minimum', 'RD50'], 'Leave RD$ out'],
  [['commission', '--rate', '101'], 'commissionPercent'],
  [['review', '12'], 'Give the whole id'],
  [['review', crypto.randomUUID()], 'Not found'],
  [['void', crypto.randomUUID()], '--note'],
  [
    ['resolve', crypto.randomUUID(), 'void', '--refund', '9', '--note', 'No'],
    'takes no --refund',
  ],
  [['reports', '--status', 'late'], 'status'],
  [['debtors', '--limit', 'all'], 'limit'],
  [['debtors', '--url', 'nowhere'], 'No answer from nowhere'],
  [['debtors'], 'Set OPS_API_KEY', { OPS_API_KEY: 'wrong' }],
])('%j fails and says why', async (args, reason, environment = {}) => {
  expect(await run(args, environment)).toEqual({
    code: 1,
    text: expect.stringContaining(reason),
  });
});

test('a report is listed without its control characters, reviewed and resolved', async () => {
  const { provider: shop, quote, report } = await server.won();
  const { id } = await report({
    reason: 'other',
    text: 'No\u009b2J\rpaga\u202enada',
  });
  expect(await ops('reports')).toContain('No 2J paga nada');
  expect(await ops('review', id)).toContain('reviewing');
  expect(
    await ops('resolve', id, 'resume', '--refund', '120.50', '--note', 'Listo'),
  ).toContain('RD$120.50 refunded');
  expect(await shop.balance()).toBe(620.5);
  expect(await ops('reports')).toBe('None.');
  expect(await ops('reports', '--status', 'resolved')).toContain(id);
  expect(await ops('void', quote.id, '--note', 'Duplicado')).toContain(
    'RD$500.00',
  );
  expect(await shop.balance()).toBe(1000);
});

test('providers are found by name, phone or id, a page at a time, and given badges', async () => {
  const { profile } = await server.signUp({
    businessName: 'Ñandú Álvarez',
    phone: '8095550120',
  });
  await server.signUp({ businessName: 'Ñandú Báez' });
  for (const search of [
    ['nandu', 'ALV'],
    ['(809)', '555-0120'],
    [profile.id],
  ]) {
    const found = await ops('providers', ...search);
    expect(found).toContain(profile.id);
    expect(found).not.toContain('Báez');
  }
  expect(await ops('providers', '%')).toBe('None.');
  expect(await ops('providers', 'ñandú', '--limit', '1')).toMatch(
    /Álvarez.*--cursor 1$/s,
  );
  expect(
    await ops('providers', 'ñandú', '--limit', '1', '--cursor', '1'),
  ).toMatch(/Báez.*┘$/s);
  expect(await ops('grant-badge', profile.id, 'verified')).toContain(
    'verified',
  );
  expect(await ops('remove-badge', profile.id, 'verified')).not.toContain(
    'verified',
  );
});

test('a debtor is listed until they top up', async () => {
  const request = await server.postRequest();
  const shop = await server.signUp({ requestId: request.id });
  await server.won({ provider: shop, request });
  expect(await ops('debtors')).toContain('−RD$500.00');
  await server.topUp(shop, 500);
  expect(await ops('debtors')).toBe('None.');
});

test("late cancellations carry their provider's count on every page", async () => {
  const shop = await server.signUp({ balanceDop: 2000 });
  const [prompt, ...late] = [
    await server.won({ provider: shop }),
    await server.won({ provider: shop }),
    await server.won({ provider: shop }),
  ];
  await prompt.cancel();
  await server.advanceClock(48 * 3600);
  for (const job of late) await job.cancel();
  const { items, nextCursor } = await server.ops.get(
    '/ops/late-cancellations?limit=1',
  );
  expect(items).toMatchObject([
    {
      quoteId: late[1].quote.id,
      providerCount: 2,
      reason: 'hours_passed',
      refundedDop: 500,
    },
  ]);
  const rest = await ops('late-cancellations', '--cursor', nextCursor);
  expect(rest).toMatch(new RegExp(`│ 2 .*${late[0].quote.id}`, 's'));
  expect(rest).not.toContain(prompt.quote.id);
});

test('only deletions that leave money or a live job are listed', async () => {
  const shops = [
    await server.signUp({ balanceDop: 500 }),
    await server.signUp({ balanceDop: 300 }),
    await server.signUp(),
  ];
  const job = await server.won({ provider: shops[0] });
  for (const shop of shops) await shop.post('/account/deletion');
  const listed = await ops('deletions');
  expect(listed).toContain(job.quote.id);
  expect(listed).toContain('RD$300.00');
  expect(listed).not.toContain(shops[2].profile.id);
});

test("a deleted account's whole balance is recorded as repaid, once", async () => {
  const shop = await server.signUp({ balanceDop: 1200.5 });
  const { id } = shop.profile;
  const repaid = async amount =>
    (await run(['repaid', id, amount, '--reference', 'A-1042'])).text;

  expect(await repaid('1200.50')).toContain('Only a deleted account');
  await shop.post('/account/deletion');
  expect(await repaid('1200')).toContain('which is RD$1,200.50');
  expect(await ops('deletions')).toContain(id);

  expect(await repaid('1,200.50')).toBe('Recorded as repaid: RD$1,200.50.');
  expect(await repaid('1,200.50')).toContain('which is RD$0.00');
  expect(await ops('deletions')).not.toContain(id);
  expect(await ops('audit', '--limit', '1')).toContain('reference: A-1042');
  expect(await ops('reconcile')).toBe('The books are in order.');
});

test('reconcile fails while a balance differs from its ledger', async () => {
  const { id } = (await server.signUp()).profile;
  const setBalance = balance =>
    server.query(
      `update providers set balance = ${balance} where id = '${id}'`,
    );
  await setBalance(1);
  expect(await run(['reconcile'])).toEqual({
    code: 1,
    text: expect.stringContaining(id),
  });
  await setBalance(0);
  expect(await ops('reconcile')).toBe('The books are in order.');
});
