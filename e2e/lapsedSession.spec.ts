import { linesFor } from '../apps/server/test/support/client';
import { expect, launchServer, test } from './support/fixtures';
import { phoneApp } from './support/phoneApp';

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

test('a lapsed session asks to sign in, and its unsent work is kept for that account alone', async ({
  page,
}) => {
  const server = await launchServer();
  try {
    const app = await phoneApp(page, server);
    const [owner, stranger] = [
      await server.signUp({ balanceDop: 1000 }),
      await server.signUp(),
    ];
    const request = await server.postRequest();
    const quote = await owner.post('/quotes', {
      requestId: request.id,
      lines: linesFor(request, 450),
    });
    await app.open('sign-in');
    await signIn(app, server, owner);
    await app.open('top-up?amountDop=700');
    await app.button('Pagar con tarjeta').click();
    await app.waitUntilStored('transactionId');
    await app.open(`quotes/${quote.id}`);
    await app.button('Editar').click();
    await app.price('Cemento gris').fill('475');
    await app.button('Volver').click();

    await lapse(app, server);
    await page.reload();
    await app.button('Entrar').click();
    await signIn(app, server, owner);
    await app.button('Editar').click();
    await expect(app.price('Cemento gris')).toHaveValue('475.00');

    const [before, since] = [
      await server.postRequest({ title: 'Empezada antes' }),
      await server.postRequest({ title: 'Empezada después' }),
    ];
    await draftOn(app, before);
    await lapse(app, server);
    await app.open(`quotes/${quote.id}`);
    await expect(app.button('Entrar')).toBeVisible();
    await draftOn(app, since);
    await app.open('sign-in');
    await signIn(app, server, stranger);
    await app.open('top-up');
    await expect(app.button('Pagar con tarjeta')).toBeVisible();
    await app.open('quotes');
    await expect(app.text(since.title)).toBeVisible();
    await expect(app.text(before.title)).toHaveCount(0);
    await expect(app.text('Cambios sin enviar')).toHaveCount(0);
  } finally {
    await server.stop();
  }
});
