import { HOUR_MS, later } from '@cotiza/domain';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { lte, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { found, Refusal } from '../refusal';
import { sign } from '../secrets';
import type { Services } from '../services';
import { callCounts } from './tables';

/** The calls that cost money or disk, or guess at a code. Counting is a write, so reads are left to the proxy. */
const LIMITED_POSTS = [
  '/auth/sms/request',
  '/auth/sms/verify',
  '/wallet/topups',
  '/photos',
];

async function countCall({ db, clock }: Services, key: string) {
  const now = clock.now();
  const isOver = lte(callCounts.endsAt, now);
  const { calls, endsAt } = found(
    await db
      .insert(callCounts)
      .values({ key, calls: 1, endsAt: later(now, HOUR_MS) })
      .onConflictDoUpdate({
        target: callCounts.key,
        set: {
          calls: sql`case when ${isOver} then 1 else ${callCounts.calls} + 1 end`,
          endsAt: sql`case when ${isOver} then excluded.ends_at else ${callCounts.endsAt} end`,
        },
      })
      .returning(),
  );
  return { current: calls, ttl: endsAt.getTime() - now.getTime() };
}

/** Counts each route's calls by account, or by address before sign-in, in the database that all servers share. */
export async function limitRates(app: FastifyInstance, services: Services) {
  const { RATE_LIMIT_PER_HOUR, CODE_SECRET } = services.config;
  if (RATE_LIMIT_PER_HOUR === 0) return;

  function keyGenerator({ caller, ip, routeOptions }: FastifyRequest) {
    const who =
      caller?.role === 'provider' ? caller.providerId : normalizeIP(ip);
    return sign(CODE_SECRET, `${routeOptions.url} ${who}`);
  }

  class DatabaseStore {
    incr(
      key: string,
      done: (
        error: Error | null,
        count?: { current: number; ttl: number },
      ) => void,
    ) {
      countCall(services, key).then(count => done(null, count), done);
    }
    child = () => this;
  }

  app.addHook('onRoute', route => {
    if (route.method === 'POST' && LIMITED_POSTS.includes(route.url))
      route.config = { rateLimit: { max: RATE_LIMIT_PER_HOUR } };
  });
  await app.register(rateLimit, {
    global: false,
    store: DatabaseStore,
    keyGenerator,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
}

export async function forgetOldCounts({ db, clock }: Services) {
  await db.delete(callCounts).where(lte(callCounts.endsAt, clock.now()));
}
