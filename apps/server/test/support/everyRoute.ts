import { randomUUID } from 'node:crypto';
import { DEFAULTS } from '@cotiza/domain';
import { BUSINESS, linesFor, MATERIALS, newPhone, REPAIR } from './client';
import { uploadPhoto } from './uploads';

/** Every operation in the OpenAPI document, with the role that may call it. */
export async function listRoutes(server) {
  const { paths, components } = await server.anyone.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, operation]) => ({
      ...operation,
      path,
      method: verb.toUpperCase(),
      name: `${verb.toUpperCase()} ${path}`,
      role: Object.keys(operation.security[0] ?? { anyone: [] })[0],
    })),
  );
  return { routes, schemas: components.schemas };
}

/** A shop with one of everything, and for any route an address and a body that reach those things. */
export async function furnishShop(server) {
  const { commissionPercent, minCommissionDop } = DEFAULTS;
  await server.ops.patch('/ops/settings', {
    commissionPercent,
    minCommissionDop,
  });
  const shop = await server.signUp();
  const topUp = await server.topUp(shop, 5000);
  async function quoteRepair() {
    const { id } = await server.postRequest({ siteVisit: true }, REPAIR);
    return shop.post('/quotes', {
      requestId: id,
      labourDop: 900,
      basis: 'firm',
    });
  }
  const sent = await quoteRepair();
  const won = await server.accept(await quoteRepair());
  const disputed = await server.accept(await quoteRepair());
  const work = { title: 'Discos', labourDop: 2000 };
  const extra = await shop.post(`/quotes/${won.id}/extras`, work);
  const complaint = { reason: 'other', text: 'No contesta el teléfono' };
  const report = await shop.post('/reports', {
    quoteId: disputed.id,
    ...complaint,
  });
  const photoUrl = await uploadPhoto(shop);
  const open = await server.postRequest();
  const now = Date.parse((await server.anyone.get('/settings')).now);
  const inHours = hours => new Date(now + hours * 3_600_000).toISOString();
  const window = { startsAt: inHours(24), endsAt: inHours(26) };
  const phone = newPhone();
  const code = await server.requestCode(phone);

  const ids = [
    [/quotes\/{id}(\/accept|\/withdraw)?$/, sent.id],
    [/quotes\/{id}/, won.id],
    [/extras\/{id}/, extra.id],
    [/requests\/{id}/, sent.requestId],
    [/reports\/{id}/, report.id],
    [/providers\/{id}/, shop.profile.id],
    [/photos\/{id}/, photoUrl.split('/').at(-1)],
  ];
  const bodies = {
    'POST /auth/sms/verify': { phone, code, business: BUSINESS },
    'POST /customer/requests': MATERIALS,
    'POST /quotes': { requestId: open.id, lines: linesFor(open, 100) },
    'PATCH /quotes/{id}': {
      version: 1,
      labourDop: 800,
      visit: { windows: [window] },
    },
    'POST /customer/quotes/{id}/accept': { version: 1 },
    'POST /quotes/{id}/extras': work,
    'POST /quotes/{id}/visit/schedule': window,
    'POST /quotes/{id}/visit/done': { findings: 'Discos rayados' },
    'POST /reports': { quoteId: won.id, ...complaint },
    'POST /ops/reports/{id}/resolve': { outcome: 'resume', note: 'Aclarado' },
    'POST /ops/quotes/{id}/void': { note: 'Anulado' },
    'POST /wallet/topups': { amountDop: 500 },
  };
  return {
    shop,
    privateIds: [sent, won, disputed, extra, report, topUp].map(({ id }) => id),
    urlOf({ path }, changes = {}) {
      const params = {
        id: ids.find(([pattern]) => pattern.test(path))?.[1],
        badge: 'verified',
        transactionId: topUp.id,
        phone,
        ...changes,
      };
      return path.replace(
        /{(\w+)}/g,
        (_, name) => params[name] ?? randomUUID(),
      );
    },
    bodyOf: ({ method, name }) =>
      method === 'GET' ? undefined : (bodies[name] ?? {}),
  };
}
