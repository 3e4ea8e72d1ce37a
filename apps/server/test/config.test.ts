import { expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { startMockGateway } from './support/gateway';

test('with no settings it is a demo on loopback that trusts no proxy', () => {
  const config = readConfig({ HOST: '' });
  expect(config).toMatchObject({ APP_MODE: 'demo', HOST: '127.0.0.1' });
  expect(config.TRUST_PROXY).toBeUndefined();
});

test('production names everything that it lacks at once', async () => {
  const { APP_MODE, ...needed } = (await startMockGateway()).settings;
  for (const name of ['DATABASE_URL', ...Object.keys(needed)])
    expect(() => readConfig({ APP_MODE })).toThrow(`${name}: Production needs`);
});

test.for([
  ['APP_MODE', 'prod'],
  ['DATABASE_URL', 'mysql://localhost/cotiza'],
  ['OPS_API_KEY', 'demo-ops'],
  ['CODE_SECRET', 'ab'.repeat(32)],
  ['CUSTOMER_API_KEY', 'a long key with spaces that no header carries'],
  ['SMS_URL', 'http://sms.example'],
  ['SMS_URL', 'http://localhost.sms.example'],
  ['PAYMENT_URL', 'https://user:password@cards.example'],
  ['TRUST_PROXY', 'true'],
])('production refuses %s=%s', async ([name, value]) => {
  const { settings } = await startMockGateway();
  const good = { ...settings, DATABASE_URL: 'postgres://localhost/cotiza' };
  expect(readConfig(good).APP_MODE).toBe('production');
  expect(() => readConfig({ ...good, [name]: value })).toThrow(`${name}: Must`);
});

test('production refuses one key for two purposes', async () => {
  const { settings } = await startMockGateway();
  expect(() =>
    readConfig({
      ...settings,
      DATABASE_URL: 'postgres://localhost/cotiza',
      OPS_API_KEY: settings.CUSTOMER_API_KEY,
    }),
  ).toThrow('must all differ');
});
