// What the tests of the rules share: a server for each file, and short ways to a given state.
import { dayOf, instantOn, later } from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { signedHeaders } from '../../src/gateways/signatures';
import { linesFor, REPAIR } from './client';
import { startTestServer } from './server';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `200`, or a refusal as `409 wrong_state`, or bad input as `422 lines missing_line`. */
export function verdictOf({ status, body: { error } }) {
  const field = error?.fields?.[0];
  return [status, field?.path, field?.code ?? error?.code]
    .filter(Boolean)
    .join(' ');
}

export const tryPost = async (who, ...call) =>
  verdictOf(await who.attempt('POST', ...call));
export const tryGet = async (who, path) =>
  verdictOf(await who.attempt('GET', path));

export async function everyPage(who, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await who.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export function withScenes(server) {
  const now = () => server.services.clock.now();

  /** The provider's view of the quote comes from `read`, and their actions go through `act`. */
  async function sendQuote(provider, request, body) {
    const quote = await provider.post('/quotes', {
      requestId: request.id,
      ...body,
    });
    const path = `/quotes/${quote.id}`;
    return {
      provider,
      request,
      quote,
      path,
      read: () => provider.get(path),
      act: (action, input) => provider.post(`${path}/${action}`, input),
      attempt: (action, input) => tryPost(provider, `${path}/${action}`, input),
      edit: async changes =>
        verdictOf(
          await provider.attempt('PATCH', path, { version: 1, ...changes }),
        ),
      tryAccept: choices =>
        tryPost(server.customer, `/customer${path}/accept`, {
          version: 1,
          ...choices,
        }),
      cancel: () =>
        tryPost(server.customer, `/customer/requests/${request.id}/cancel`),
      report: more =>
        provider.post('/reports', {
          quoteId: quote.id,
          reason: 'wrong_info',
          ...more,
        }),
    };
  }

  const funded = () => server.signUp({ balanceDop: 1000 });

  /** DOP 10,000 of goods, from a provider who holds 1,000. */
  async function sent({ provider, request, price = 10_000, ...body } = {}) {
    request ??= await server.postRequest();
    return sendQuote(provider ?? (await funded()), request, {
      lines: linesFor(request, price),
      ...body,
    });
  }

  /** A diagnosis of DOP 500 and a visit of 300, from a shop that holds 1,000. */
  const diagnosis = async ({ provider, ...body } = {}) =>
    sendQuote(
      provider ?? (await funded()),
      await server.postRequest({ siteVisit: true }, REPAIR),
      { labourDop: 500, visitFeeDop: 300, ...body },
    );

  const accepted = send => async options => {
    const deal = await send(options);
    await server.accept(deal.quote);
    return deal;
  };

  return {
    ...server,
    now,
    funded,
    sent,
    diagnosis,
    won: accepted(sent),
    wonDiagnosis: accepted(diagnosis),
    wonRepair: accepted(options => diagnosis({ basis: 'firm', ...options })),
    decide: (extra, decision) =>
      tryPost(server.customer, `/customer/extras/${extra.id}/${decision}`),
    advanceTo: instant =>
      server.advanceClock((new Date(instant) - now()) / 1000),
    /** Moves the clock on and runs no job. */
    skip: seconds => server.services.clock.advance(seconds * 1000),
    windowIn: hours => ({
      startsAt: new Date(+now() + hours * HOUR * 1000).toISOString(),
      endsAt: new Date(+now() + (hours + 2) * HOUR * 1000).toISOString(),
    }),
    query: async text => (await server.services.db.execute(sql.raw(text))).rows,
    expectBooksToAgree: async () =>
      expect(await server.ops.get('/ops/reconciliation')).toEqual({
        ok: true,
        problems: [],
      }),

    /** Speaks as the card gateway does. */
    callBack(
      { id, amountDop },
      outcome,
      { secret = server.services.config.PAYMENT_SECRET, age = 0 } = {},
    ) {
      const report = { transactionId: id, outcome, amountDop };
      const signedAt = later(now(), -age * 1000);
      return tryPost(
        server.anyone,
        '/payments/callback',
        report,
        signedHeaders(secret, JSON.stringify(report), signedAt),
      );
    },

    async listen({ token }) {
      const socket = io(server.url, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
      });
      onTestFinished(() => socket.close());
      const heard = [];
      socket.onAny((name, hint) => heard.push({ name, ...hint }));
      await new Promise((resolve, reject) =>
        socket.on('connect', resolve).on('connect_error', reject),
      );
      const until = check => vi.waitFor(check, { timeout: 20_000 });
      return {
        heard,
        hears: event =>
          until(() =>
            expect(heard).toContainEqual(expect.objectContaining(event)),
          ),
        closes: () => until(() => expect(socket.connected).toBe(false)),
      };
    },
  };
}

/** One server for a file. Its clock starts in the morning, far from a change of day, and its books must agree at the end. */
export function shareServer(settings = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, withScenes(await startTestServer(settings)));
    await server.advanceTo(instantOn(dayOf(server.now()), 24 + 8));
  });
  afterAll(() => server.expectBooksToAgree().finally(server.stop));
  return server;
}
