import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { expect } from 'vitest';
import { linesFor, MATERIALS } from './client';

const SHOPS = 3;
const OPENING_DOP = 1000;
const TOP_UP_DOP = 700;
const PRICE_DOP = 10_000;
const COMMISSION_DOP = 500;

/**
 * Shops that top up, quote and win without pause on whichever server `current` gives. Like real
 * clients they repeat a call that got no answer, and never one that did, so their final balances
 * are exact only if nothing acknowledged was lost and nothing posted twice.
 */
export async function startTraffic(current) {
  const failures = [];
  let watcher;
  let isRunning = true;

  async function insist(token, path, body) {
    const headers = { 'idempotency-key': randomUUID() };
    if (watcher && path.includes(watcher.path)) watcher.resolve();
    for (;;) {
      const answer = await current()
        .as(token)
        .attempt('POST', path, body, headers)
        .catch(() => ({ status: 'no answer' }));
      if (answer.status < 300) return answer.body;
      failures.push(answer.status);
      if (answer.body && answer.body.error.code !== 'unavailable')
        throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
      await pause(100);
    }
  }

  async function trade({ token }) {
    const customer = current().customer.token;
    const won = [];
    while (isRunning) {
      const { transaction } = await insist(token, '/wallet/topups', {
        amountDop: TOP_UP_DOP,
      });
      // A gateway repeats its callback until the payment is settled.
      const pay = () =>
        insist(undefined, `/demo/pay/${transaction.id}`, {
          outcome: 'succeeded',
        });
      while ((await pay()).status === 'pending') await pause(100);
      const request = await insist(customer, '/customer/requests', MATERIALS);
      const { id, version } = await insist(token, '/quotes', {
        requestId: request.id,
        lines: linesFor(request, PRICE_DOP),
      });
      await insist(customer, `/customer/quotes/${id}/accept`, { version });
      won.push(id);
    }
    return { token, won };
  }

  const shops = [];
  while (shops.length < SHOPS)
    shops.push(await current().signUp({ balanceDop: OPENING_DOP }));
  const trading = Promise.all(shops.map(trade));

  return {
    failures,
    /** Resolves as a new call to such a path goes out. */
    next: path =>
      Promise.race([
        trading,
        new Promise(resolve => (watcher = { path, resolve })),
      ]),
    async stopAndCheckBooks() {
      isRunning = false;
      for (const { token, won } of await trading) {
        const shop = current().as(token);
        expect((await shop.get('/wallet')).balanceDop).toBe(
          OPENING_DOP + won.length * (TOP_UP_DOP - COMMISSION_DOP),
        );
        for (const id of won)
          expect((await shop.get(`/quotes/${id}`)).status).toBe('accepted');
        expect((await shop.get('/quotes?status=sent')).items).toEqual([]);
      }
      expect(await current().ops.get('/ops/reconciliation')).toEqual({
        ok: true,
        problems: [],
      });
    },
  };
}
