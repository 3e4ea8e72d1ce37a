import {
  customerQuoteSchema,
  providerQuoteSchema,
} from '@cotiza/domain/schemas';
import { expect, test } from 'vitest';
import { linesFor, PIANTINI, REPAIR } from './support/client';
import { shareServer } from './support/scenes';

const server = shareServer();

test('a visitor finds a request, signs up to quote it, wins it and pays the commission', async () => {
  const request = await server.postRequest();
  const feed = await server.anyone.get(
    `/requests?lat=${PIANTINI.lat}&lng=${PIANTINI.lng}&radius=5`,
  );
  expect(feed.items).toEqual([request]);

  const winner = await server.signUp({ requestId: request.id });
  const rival = await server.signUp({ balanceDop: 1000 });
  const quote = await winner.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 10_000),
  });
  const rivalQuote = await rival.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 11_000),
  });
  expect(quote).toMatchObject({
    status: 'sent',
    totalDop: 10_000,
    customerContact: null,
  });

  const accepted = await server.accept(quote);
  expect(customerQuoteSchema.parse(accepted)).toEqual(accepted);
  const won = await winner.get(`/quotes/${quote.id}`);
  expect(providerQuoteSchema.parse(won)).toEqual(won);
  expect(won).toMatchObject({
    status: 'accepted',
    commissionDop: 500,
    customerContact: { phone: '+18095550142' },
  });
  expect(await winner.balance()).toBe(-500);
  expect(await rival.get(`/quotes/${rivalQuote.id}`)).toMatchObject({
    status: 'lost',
    loss: { rank: 2, of: 2, winnerComplete: true },
  });
  expect(await rival.balance()).toBe(1000);
  await server.expectBooksToAgree();
});

test('a diagnosis leads to a visit, an approved repair and a rating', async () => {
  const request = await server.postRequest({ siteVisit: true }, REPAIR);
  const shop = await server.signUp({ balanceDop: 1000 });
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    labourDop: 500,
    visitFeeDop: 300,
    visit: { feeCredited: true },
  });
  await server.accept(quote);
  await shop.post(`/quotes/${quote.id}/visit/done`, {
    findings: 'Pastillas gastadas',
  });
  const extra = await shop.post(`/quotes/${quote.id}/extras`, {
    title: 'Pastillas y discos',
    labourDop: 12_000,
  });
  await server.customer.post(`/customer/extras/${extra.id}/approve`);
  expect(await shop.post(`/quotes/${quote.id}/complete`)).toMatchObject({
    totalDop: 800,
    jobTotalDop: 12_500,
    commissionDop: 625,
  });
  await server.customer.post(`/customer/quotes/${quote.id}/confirm`, {
    stars: 4,
  });
  expect(await shop.get('/profile')).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
    balanceDop: 375,
  });
  await server.expectBooksToAgree();
});

test('ids in capitals and blank filters mean what their plain forms do', async () => {
  const request = await server.postRequest({}, REPAIR);
  const shop = await server.signUp({ requestId: request.id });
  const quote = await shop.post('/quotes', {
    requestId: request.id.toUpperCase(),
    labourDop: 500,
  });
  expect((await shop.get('/quotes?status=&requestId=')).items).toEqual([quote]);

  await server.accept(quote);
  const extra = await shop.post(`/quotes/${quote.id}/extras`, {
    title: 'Ajuste',
    labourDop: 100,
  });
  expect(
    await server.customer.post(
      `/customer/extras/${extra.id.toUpperCase()}/approve`,
    ),
  ).toMatchObject({ status: 'approved' });
});

test('what follows from a cancellation is put down to nobody, and is not news of its own', async () => {
  const request = await server.postRequest({}, REPAIR);
  const shop = await server.signUp({ balanceDop: 1000 });
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    labourDop: 500,
    visitFeeDop: 300,
  });
  await server.accept(quote);
  await shop.post(`/quotes/${quote.id}/extras`, {
    title: 'Discos',
    labourDop: 900,
  });
  await server.customer.post(`/customer/requests/${request.id}/cancel`);

  expect(
    (await shop.get(`/quotes/${quote.id}`)).timeline.slice(-3),
  ).toMatchObject([
    { type: 'quote_cancelled', actor: 'customer' },
    { type: 'extra_withdrawn', actor: 'system' },
    { type: 'visit_cancelled', actor: 'system' },
  ]);
  expect(
    (await shop.get('/notifications')).items.map(notice => notice.type),
  ).toEqual(['quote_cancelled', 'quote_accepted']);
});

test('the OpenAPI document is generated from the routes', async () => {
  const { paths } = await server.anyone.get('/openapi.json');
  expect(paths['/quotes'].post.security).toEqual([{ provider: [] }]);
});
