import { newPhone } from '../apps/server/test/support/client';
import { expect, test, testAlone } from './support/fixtures';

async function signIn(app, server, { phone }) {
  // A second code may be asked for only a minute after the first.
  await server.advanceClock(61);
  await app.field('Teléfono celular').fill(phone);
  await app.button('Enviar código').click();
  await app.enterCode(phone);
  await expect(app.field('Código de 6 dígitos')).toHaveCount(0);
}

async function lapse(app, server) {
  const token = await app.page.evaluate(() =>
    localStorage.getItem('cotiza.session'),
  );
  await server.as(token).post('/auth/sign-out', {});
}

async function draftOn(app, request) {
  await app.open(`requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('512');
  await app.button('Volver').click();
}

test('"I already have an account" asks only for the phone, and makes no account', async ({
  app,
}) => {
  const phone = newPhone();
  await app.open('wallet');
  await app.inspect('visitor');
  await app.button('Ya tengo cuenta').click();
  await expect(app.field('Nombre del negocio')).toHaveCount(0);
  await app.field('Teléfono celular').fill('+1 212 555 0123');
  await app.button('Enviar código').click();
  await expect(app.text('No es un número dominicano')).toBeVisible();
  await app.inspect('sign-in');
  // About what a small phone has left above its keypad.
  await app.page.setViewportSize({ width: 320, height: 330 });
  await app.field('Teléfono celular').fill(phone);
  await app.button('Enviar código').click();
  await app.enterCode(phone);
  await expect(app.text('Este número no tiene cuenta')).toBeInViewport();
});

testAlone(
  'a known number signs in from Send, keeps its profile, and its quote goes out',
  async ({ app, server, shop }) => {
    const request = await server.postRequest();
    await server.advanceClock(61);
    await app.open(`requests/${request.id}/quote`);
    await app.price('Cemento gris').fill('4500');
    await app.send();
    await app.field('Nombre del negocio').fill('Otro nombre');
    await app.field('Teléfono celular').fill(shop.phone);
    await app.button('Enviar código').click();
    const [code] = (await app.text('Tu código es').textContent()).match(
      /\d{6}/,
    );
    await app
      .field('Código de 6 dígitos')
      .fill(`Tu código de Cotiza es ${code}.`);
    await expect(app.card(request.title)).toContainText('Enviada');
    expect((await shop.get('/profile')).businessName).toBe(
      shop.profile.businessName,
    );
  },
);

test('signing out ends the session and leaves nothing of the account on the phone', async ({
  app,
  post,
  shop,
  won,
}) => {
  const { quote } = won;
  await app.openAs(shop, `requests/${(await post()).id}/quote`);
  await app.price('Cemento gris').fill('777.77');
  await app.open(`quotes/${quote.id}`);
  const secrets = [shop.token, shop.phone, 'Calle Ejemplo', '777.77'];
  await app.waitUntilStored(...secrets);

  await app.open('profile');
  await app.button('Cerrar sesión').click();
  await app.sheet.getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect
    .poll(async () => (await shop.attempt('GET', '/profile')).status)
    .toBe(401);
  const stored = await app.page.evaluate(() =>
    JSON.stringify({ ...localStorage }),
  );
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});

testAlone(
  'a lapsed session asks to sign in, and its unsent work is kept for that account alone',
  async ({ app, sent, server, shop }) => {
    const stranger = await server.signUp();
    const { quote } = sent;
    await app.open('sign-in');
    await signIn(app, server, shop);
    await app.open('top-up?shortfallDop=700');
    await app.button('Pagar con tarjeta').click();
    await app.waitUntilStored('transactionId');
    await app.open(`quotes/${quote.id}`);
    await app.button('Editar').click();
    await app.price('Cemento gris').fill('475');
    await app.button('Volver').click();

    await lapse(app, server);
    await app.page.reload();
    await app.button('Entrar').click();
    await signIn(app, server, shop);
    await app.button('Editar').click();
    await expect(app.price('Cemento gris')).toHaveValue('475.00');

    const [before, since] = [
      await server.postRequest({ title: 'Empezada antes' }),
      await server.postRequest({ title: 'Empezada después' }),
    ];
    await draftOn(app, before);
    await lapse(app, server);
    await app.open(`quotes/${quote.id}`);
    await expect(app.page.getByRole('alert')).toContainText(
      'Tu sesión terminó',
    );
    await app.inspect('load-failed');
    await draftOn(app, since);
    await app.open('sign-in');
    await signIn(app, server, stranger);
    await app.open('top-up');
    await expect(app.button('Pagar con tarjeta')).toBeVisible();
    await app.open('quotes');
    await expect(app.text(since.title)).toBeVisible();
    await expect(app.text(before.title)).toHaveCount(0);
    await expect(app.text('Cambios sin enviar')).toHaveCount(0);
  },
);
