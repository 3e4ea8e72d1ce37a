// Both gateways, written from docs/gateways.md with none of the server's code.
import { createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

const newKey = () => randomBytes(32).toString('base64url');
const signature = (secret, timestamp, body) =>
  createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');

export async function startMockGateway() {
  const secrets = { SMS_SECRET: newKey(), PAYMENT_SECRET: newKey() };
  const received = [];
  const scripted = [];
  const usualAnswers = {
    '/sms': () => ({}),
    '/cards/start': ({ transactionId }) => ({
      paymentRef: `ref-${transactionId}`,
      paymentUrl: `https://cards.example/${transactionId}`,
    }),
    '/cards/status': order => ({ ...order, outcome: 'pending' }),
  };

  const server = createServer(async (request, response) => {
    const { url: path, headers } = request;
    const raw = await text(request);
    const secret = secrets[path === '/sms' ? 'SMS_SECRET' : 'PAYMENT_SECRET'];
    const expected = signature(secret, headers['cotiza-timestamp'], raw);
    if (headers['cotiza-signature'] !== expected)
      return response.writeHead(401).end();
    const body = JSON.parse(raw);
    received.push({ path, ...body });
    const answer = (changes = {}) =>
      response.end(JSON.stringify({ ...usualAnswers[path](body), ...changes }));
    (scripted.shift() ?? (() => answer()))({ response, answer });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    received,
    /** Handles the next call in place of the usual answer. */
    next: handle => scripted.push(handle),
    lastCode: () =>
      received.findLast(call => call.path === '/sms').text.match(/\d{6}/)[0],
    callBack(
      to,
      report,
      { secret = secrets.PAYMENT_SECRET, ageSeconds = 0 } = {},
    ) {
      const timestamp = String(Math.floor(Date.now() / 1000) - ageSeconds);
      return to.anyone.attempt('POST', '/payments/callback', report, {
        'cotiza-timestamp': timestamp,
        'cotiza-signature': signature(
          secret,
          timestamp,
          JSON.stringify(report),
        ),
      });
    },
    /** All that production needs but a database. */
    settings: {
      APP_MODE: 'production',
      PUBLIC_URL: 'https://cotiza.example',
      SMS_URL: `${url}/sms`,
      PAYMENT_URL: `${url}/cards/`,
      CUSTOMER_API_KEY: newKey(),
      OPS_API_KEY: newKey(),
      CODE_SECRET: newKey(),
      ...secrets,
    },
  };
}
