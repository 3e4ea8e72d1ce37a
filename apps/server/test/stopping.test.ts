import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer } from './support/process';

async function openedAheadOfNeed(url) {
  const { port, hostname } = new URL(url);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  return socket;
}

async function phoneThatLostItsSignal(url) {
  const upgrade = request(`${url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': randomBytes(16).toString('base64'),
    },
  }).end();
  return (await once(upgrade, 'upgrade'))[1];
}

test.each([
  ['a connection that a browser opened ahead of need', openedAheadOfNeed],
  ['the socket of a phone that lost its signal', phoneThatLostItsSignal],
])('stopping does not wait for %s', async (_what, open) => {
  const server = await spawnServer({ DATA_DIR: ':memory:' });
  const socket = await open(server.url);
  socket.on('error', () => {});
  onTestFinished(() => void socket.destroy());
  await server.anyone.get('/health');
  expect(await server.end('SIGINT')).toBe(0);
});
