import { describe, expect, test } from 'vitest';
import { CONTACT, newPhone } from './support/client';
import { shareServer, tryPost } from './support/scenes';

const server = shareServer();

const jobFor = async (provider, phone = newPhone()) =>
  server.won({
    provider,
    price: 100,
    request: await server.postRequest({ contact: { ...CONTACT, phone } }),
  });

describe('ratings', () => {
  async function rate(provider, rating, phone) {
    const deal = await jobFor(provider, phone);
    await deal.act('complete');
    const confirm = () =>
      tryPost(server.customer, `/customer${deal.path}/confirm`, rating);
    return [await confirm(), await confirm()];
  }
  const badgesOf = async provider => (await provider.get('/profile')).badges;

  test('count once each, and a confirmation without stars does not count', async () => {
    const shop = await server.funded();
    expect(await rate(shop, { stars: 5 })).toEqual(['200', '409 wrong_state']);
    for (const rating of [{ stars: 4 }, {}, { stars: 4, text: 'Buen trato' }])
      await rate(shop, rating);
    expect(await rate(shop, { badges: ['punctual'] })).toContain(
      '422 stars required',
    );
    expect(await shop.get('/profile')).toMatchObject({
      ratingAvg: 4.33,
      ratingCount: 3,
    });
    expect((await shop.get('/profile/reviews')).items).toMatchObject([
      { text: 'Buen trato' },
      { stars: 4 },
      { stars: 5 },
    ]);
  });

  test('earn a badge from three different customers, and operations have the last word', async () => {
    const [shop, regular] = [await server.funded(), newPhone()];
    const praise = { stars: 5, badges: ['punctual'] };
    for (const phone of [regular, regular, newPhone()])
      await rate(shop, praise, phone);
    expect(await badgesOf(shop)).toEqual([]);
    await rate(shop, praise);
    expect(await badgesOf(shop)).toEqual(['punctual']);

    const badges = `/ops/providers/${shop.profile.id}/badges`;
    await server.ops.attempt('PUT', `${badges}/verified`);
    await server.ops.attempt('DELETE', `${badges}/punctual`);
    await rate(shop, praise);
    expect(await badgesOf(shop)).toEqual(['verified']);
  });
});

describe('referrals', () => {
  async function invite() {
    const referrer = await server.signUp();
    const { code, shareText } = await referrer.post('/referrals');
    expect(shareText).toContain(code);
    const invitee = await server.signUp({
      balanceDop: 1000,
      referralCode: ` ${code.toLowerCase()} `,
    });
    const state = async () => [
      await referrer.balance(),
      (await referrer.get('/referrals')).items[0].status,
    ];
    return { referrer, invitee, state };
  }

  test('credit the referrer once, at the first acceptance', async () => {
    const { referrer, invitee, state } = await invite();
    await server.sent({ provider: invitee });
    expect(await state()).toEqual([0, 'signed_up']);
    await jobFor(invitee);
    await (await jobFor(invitee)).cancel();
    expect(await state()).toEqual([200, 'qualified']);
    expect((await referrer.get('/wallet')).items).toMatchObject([
      { type: 'referral_credit', amountDop: 200 },
    ]);
  });

  test('earn nothing from a job that the referrer posted', async () => {
    const { referrer, invitee, state } = await invite();
    await jobFor(invitee, referrer.phone);
    expect(await state()).toEqual([0, 'signed_up']);
  });

  test.each([
    ['cancelled', deal => deal.cancel()],
    [
      'voided',
      deal => server.ops.post(`/ops${deal.path}/void`, { note: 'Falso' }),
    ],
  ])(
    'are reversed when the job is %s, and earned again by the next',
    async (_, undo) => {
      const { invitee, state } = await invite();
      await undo(await jobFor(invitee));
      expect(await state()).toEqual([0, 'signed_up']);
      await jobFor(invitee);
      expect(await state()).toEqual([200, 'qualified']);
    },
  );
});
