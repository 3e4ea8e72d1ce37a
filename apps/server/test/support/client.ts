// Drives a running server as its three kinds of client do. The browser tests use it too.
import { randomInt } from 'node:crypto';

export const PIANTINI = { lat: 18.4712, lng: -69.9384 };

export const CONTACT = {
  name: 'Cliente de ejemplo',
  phone: '809-555-0142',
  address: 'Calle Ejemplo 12, Piantini',
  ...PIANTINI,
};

export const MATERIALS = {
  kind: 'materials',
  title: 'Anexo de dos habitaciones',
  specialty: 'construction',
  fulfilment: ['pickup'],
  items: [{ name: 'Cemento gris', quantity: 1, unit: 'funda' }],
  contact: CONTACT,
};

export const REPAIR = {
  kind: 'repair',
  title: 'Ruido al frenar',
  description: 'Suena cuando freno.',
  specialty: 'brakes_suspension',
  fulfilment: ['onsite'],
  vehicle: {
    type: 'car',
    make: 'Toyota',
    model: 'Corolla',
    year: 2015,
    engine: '1.8 L',
  },
  contact: CONTACT,
};

export const BUSINESS = {
  businessName: 'Ferretería de prueba',
  category: 'materials',
  specialties: [],
  ...PIANTINI,
};

// Exchanges that start with 0 or 1 are never assigned, so none of these is anyone's number.
export const newPhone = () =>
  `+1829${String(randomInt(2_000_000)).padStart(7, '0')}`;

/** One line for each of a request's items: a price, or null for not in stock. */
export const linesFor = (request, ...prices) =>
  request.items.map((item, index) => ({
    itemId: item.id,
    inStock: prices[index] !== null,
    unitPriceDop: prices[index],
  }));

function caller(url, token) {
  /** Gives `{ status, body, headers }` whatever the status. */
  async function attempt(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: answer, headers: response.headers };
  }
  /** Gives the body, and throws on a refusal. */
  const succeed = method => async (path, body, headers) => {
    const answer = await attempt(method, path, body, headers);
    if (answer.status >= 400)
      throw new Error(
        `${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`,
      );
    return answer.body;
  };
  return {
    token,
    attempt,
    get: succeed('GET'),
    post: succeed('POST'),
    patch: succeed('PATCH'),
  };
}

export function connect(
  url,
  { customerKey = 'demo-customer', opsKey = 'demo-ops' } = {},
) {
  const anyone = caller(url);
  const customer = caller(url, customerKey);
  const ops = caller(url, opsKey);

  async function requestCode(phone) {
    await anyone.post('/auth/sms/request', { phone });
    return (await anyone.get(`/demo/sms/${encodeURIComponent(phone)}`)).code;
  }

  async function topUp(provider, amountDop, outcome = 'succeeded') {
    const { transaction } = await provider.post('/wallet/topups', {
      amountDop,
    });
    await anyone.post(`/demo/pay/${transaction.id}`, { outcome });
    return transaction;
  }

  async function signUp({
    phone = newPhone(),
    balanceDop = 0,
    requestId,
    ...business
  } = {}) {
    const code = await requestCode(phone);
    const { token, provider: profile } = await anyone.post('/auth/sms/verify', {
      phone,
      code,
      requestId,
      business: { ...BUSINESS, ...business },
    });
    const provider = { ...caller(url, token), profile, phone };
    if (balanceDop) await topUp(provider, balanceDop);
    return {
      ...provider,
      balance: async () => (await provider.get('/wallet')).balanceDop,
    };
  }

  return {
    url,
    anyone,
    customer,
    ops,
    as: token => caller(url, token),
    requestCode,
    signUp,
    topUp,
    postRequest: (changes = {}, base = MATERIALS) =>
      customer.post('/customer/requests', { ...base, ...changes }),
    accept: (quote, choices = {}) =>
      customer.post(`/customer/quotes/${quote.id}/accept`, {
        version: quote.version,
        ...choices,
      }),
    advanceClock: advanceSeconds =>
      anyone.post('/demo/clock', { advanceSeconds }),
  };
}
