import { expect, test } from 'vitest';
import { CONTACT, REPAIR } from './support/client';
import { DAY, HOUR, shareServer, tryGet } from './support/scenes';
import { uploadPhoto } from './support/uploads';

const server = shareServer();

async function tablesHolding(text) {
  const tables = await server.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await server.query(
      `select 1 from ${tablename} entry where strpos(entry::text, '${text}') > 0`,
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

const asCustomerSees = async ({ request }) =>
  (await server.customer.get(`/customer/requests/${request.id}/quotes`))
    .items[0];

test('deletion shows what is left, ends sessions and withdraws offers, and the customer can still cancel', async () => {
  const job = await server.wonRepair();
  const { provider } = job;
  await job.act('extras', { title: 'Discos', labourDop: 900 });
  const offer = await server.sent({ provider });
  const phone = await server.listen(provider);
  const left = { balanceDop: 950, sentQuotes: 1, liveJobs: 1 };
  expect(await provider.get('/account/deletion')).toMatchObject(left);
  expect(await provider.post('/account/deletion')).toMatchObject(left);

  await phone.closes();
  expect(await tryGet(provider, '/profile')).toBe('401 unauthorized');
  expect((await asCustomerSees(offer)).status).toBe('withdrawn');
  expect(await asCustomerSees(job)).toMatchObject({
    status: 'accepted',
    extras: [{ status: 'withdrawn' }],
  });
  await expect(
    server.signUp({ referralCode: provider.profile.referralCode }),
  ).rejects.toThrow('unknown_referral_code');
  await server.advanceClock(15 * DAY);
  expect(await job.cancel()).toBe('200');
});

test('a provider in debt may leave, and the number is free again after 14 days', async () => {
  const request = await server.postRequest();
  const provider = await server.signUp({ requestId: request.id });
  await server.won({ provider, request });
  expect(await provider.post('/account/deletion')).toMatchObject({
    balanceDop: -500,
  });
  await server.advanceClock(14 * DAY - HOUR);
  await expect(server.signUp({ phone: provider.phone })).rejects.toThrow(
    'account_deleted',
  );
  await server.advanceClock(HOUR);
  const { profile } = await server.signUp({ phone: provider.phone });
  expect(profile.id).not.toBe(provider.profile.id);
  expect(profile.balanceDop).toBe(0);
});

test('the purge leaves nothing personal in any table, and keeps the ledger', async () => {
  const words = 'Zutano';
  const referrer = await server.signUp();
  const provider = await server.signUp({
    balanceDop: 2000,
    businessName: words,
    lat: 18.456789,
    referralCode: referrer.profile.referralCode,
  });
  const work = {
    addedItems: [{ id: 'part', name: words, quantity: 1, unit: words }],
    lines: [
      { itemId: 'part', inStock: true, unitPriceDop: 1000, brand: words },
    ],
    labourTasks: [{ name: words, amountDop: 500 }],
  };
  const request = await server.postRequest(
    { siteVisit: true, contact: { ...CONTACT, name: 'Mengana' } },
    REPAIR,
  );
  const quote = await provider.post(
    '/quotes',
    { requestId: request.id, ...work, note: words },
    { 'idempotency-key': 'send' },
  );
  const path = `/quotes/${quote.id}`;
  await server.accept(quote);
  const photo = await uploadPhoto(provider);
  await provider.post(`${path}/visit/done`, {
    findings: words,
    photos: [photo],
  });
  await server.decide(
    await provider.post(`${path}/extras`, { title: words, ...work }),
    'approve',
  );
  const report = await provider.post('/reports', {
    quoteId: quote.id,
    reason: 'other',
    text: words,
    photoUrl: await uploadPhoto(provider),
  });
  await server.ops.post(`/ops/reports/${report.id}/resolve`, {
    outcome: 'resume',
    refundDop: 10,
    note: words,
  });
  await provider.post(`${path}/complete`);
  await server.customer.post(`/customer${path}/confirm`, {
    stars: 5,
    text: words,
  });

  const personal = [
    words,
    'Mengana',
    provider.phone,
    '18.456789',
    photo.split('/').at(-1),
  ];
  const ledger = () =>
    server.query(
      `select * from ledger where provider_id = '${provider.profile.id}' order by seq`,
    );
  const before = await ledger();
  for (const text of personal)
    expect(await tablesHolding(text)).not.toEqual([]);
  await provider.post('/account/deletion');
  await server.advanceClock(14 * DAY);

  for (const text of personal)
    expect(await tablesHolding(text), text).toEqual([]);
  expect(await ledger()).toEqual(before);
  expect((await asCustomerSees({ request })).jobTotalDop).toBe(3000);
  expect(await referrer.balance()).toBe(200);
  await server.expectBooksToAgree();
});
