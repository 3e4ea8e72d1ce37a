import { expect, onTestFinished, test } from 'vitest';
import { BUSINESS, newPhone } from './support/client';
import {
  DAY,
  HOUR,
  MINUTE,
  shareServer,
  tryGet,
  tryPost,
  verdictOf,
} from './support/scenes';

const server = shareServer();

const ask = phone =>
  server.anyone.attempt('POST', '/auth/sms/request', { phone });
const verify = (phone, code, more = { business: BUSINESS }) =>
  server.anyone.attempt('POST', '/auth/sms/verify', { phone, code, ...more });
const wrong = code => (code === '000000' ? '111111' : '000000');

async function withCode(phone = newPhone()) {
  await server.skip(MINUTE);
  return { phone, code: await server.requestCode(phone) };
}

test('a known number signs in however it is typed, and keeps its profile and other devices', async () => {
  const first = await server.signUp({ phone: '+18295550123' });
  for (const typed of ['(829) 555-0123', '1-829-555-0123', '829 555 0123']) {
    const { code } = await withCode(typed);
    const { body } = await verify(typed, code, {
      business: { ...BUSINESS, businessName: 'Otro nombre' },
      requestId: crypto.randomUUID(),
    });
    expect(body.provider).toEqual(first.profile);
  }
  expect(await tryGet(first, '/profile')).toBe('200');
});

test('a foreign number is refused, and known and new numbers get the same answer', async () => {
  expect(verdictOf(await ask('+1 212 555 0123'))).toBe(
    '422 phone phone_not_dominican',
  );
  const known = await server.signUp();
  await server.skip(MINUTE);
  for (const phone of [known.phone, newPhone()])
    expect((await ask(phone)).body).toEqual({ phone, resendAfterSeconds: 60 });
});

test('the right code works after four wrong ones, and only once', async () => {
  const { phone, code } = await withCode();
  for (let tries = 0; tries < 4; tries++) await verify(phone, wrong(code));
  expect(verdictOf(await verify(phone, code))).toBe('200');
  expect(verdictOf(await verify(phone, code))).toBe('401 wrong_code');
});

test('five wrong codes lock the number for 15 minutes, and a resend does not reset the count', async () => {
  const phone = newPhone();
  let code;
  for (const attemptsLeft of [4, 3, 2, 1, 0]) {
    if (attemptsLeft % 3 === 1) ({ code } = await withCode(phone));
    expect(await verify(phone, wrong(code))).toMatchObject({
      status: 401,
      body: { error: { attemptsLeft } },
    });
  }
  const locked = await verify(phone, code);
  expect(verdictOf(locked)).toBe('429 too_many_attempts');
  expect(locked.headers.get('retry-after') / MINUTE).toBeCloseTo(15, 0);
  await server.skip(14 * MINUTE);
  expect(verdictOf(await ask(phone))).toBe('429 too_many_attempts');
  expect(verdictOf(await verify(phone, (await withCode(phone)).code))).toBe(
    '200',
  );
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [await withCode(), await withCode()];
  await server.skip(9 * MINUTE);
  expect(verdictOf(await verify(early.phone, early.code))).toBe(
    '401 wrong_code',
  );
  expect(verdictOf(await verify(late.phone, late.code))).toBe('200');
});

test('a missing business or a mistyped referral code leaves the code usable', async () => {
  const { phone, code } = await withCode();
  expect(verdictOf(await verify(phone, code, {}))).toBe(
    '422 business_required',
  );
  expect(
    verdictOf(
      await verify(phone, code, {
        business: { ...BUSINESS, referralCode: 'NADIE0' },
      }),
    ),
  ).toBe('422 business.referralCode unknown_referral_code');
  expect(verdictOf(await verify(phone, code))).toBe('200');
});

test('a number gets one message a minute, five an hour and ten a day', async () => {
  const { phone } = await withCode();
  expect(verdictOf(await ask(phone))).toBe('429 resend_too_soon');
  async function exhaust(messages) {
    for (let sent = 0; sent < messages; sent++) await withCode(phone);
    await server.skip(MINUTE);
    expect(verdictOf(await ask(phone))).toBe('429 too_many_messages');
    await server.skip(HOUR);
  }
  await exhaust(4);
  await exhaust(5);
  expect(verdictOf(await ask(phone))).toBe('429 too_many_messages');
  await server.skip(DAY);
  expect(verdictOf(await ask(phone))).toBe('200');
});

test('the whole service has a daily budget of messages', async () => {
  const { config } = server.services;
  const usual = config.SMS_DAILY_BUDGET;
  onTestFinished(() => void (config.SMS_DAILY_BUDGET = usual));
  config.SMS_DAILY_BUDGET = 1;
  await server.skip(DAY);
  expect(verdictOf(await ask(newPhone()))).toBe('200');
  expect(verdictOf(await ask(newPhone()))).toBe('429 too_many_messages');
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await server.signUp();
  const { phone, code } = await withCode();
  const [{ code_hash }] = await server.query(
    `select code_hash from sms_challenges where phone = '${phone}'`,
  );
  expect(code_hash).toMatch(/^[\da-f]{64}$/);
  expect(code_hash).not.toBe(code);
  expect(
    JSON.stringify(await server.query('select * from sessions')),
  ).not.toContain(token);
});

test('signing out ends that session and its socket, and no other', async () => {
  const shop = await server.signUp();
  const otherPhone = server.as(
    (await verify(shop.phone, (await withCode(shop.phone)).code, {})).body
      .token,
  );
  const socket = await server.listen(shop);
  expect(await tryPost(shop, '/auth/sign-out')).toBe('200');
  await socket.closes();
  await expect(server.listen(shop)).rejects.toThrow('unauthorized');
  expect(await tryGet(shop, '/profile')).toBe('401 unauthorized');
  expect(await tryGet(otherPhone, '/profile')).toBe('200');
});

test('a session ends after 90 idle days, and use keeps it alive', async () => {
  const [busy, idle] = [await server.signUp(), await server.signUp()];
  await server.skip(89 * DAY);
  await busy.get('/profile');
  await server.skip(DAY);
  expect(await tryGet(idle, '/profile')).toBe('401 unauthorized');
  expect(await tryGet(busy, '/profile')).toBe('200');
});
