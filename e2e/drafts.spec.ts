import { expect, test } from './support/fixtures';
import { quoteOn, sendPrices } from './support/jobs';
import { isQuotesCall, loseReplies } from './support/lostReplies';

async function startPricing({ app, shop, post }) {
  const request = await post();
  await app.openAs(shop, `requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('450');
  return request;
}

test('a draft survives a reload in the middle of typing, is listed, and can be discarded', async ({
  app,
  post,
}) => {
  const request = await post();
  await app.open(`requests/${request.id}/quote`);
  await app.field('Nota para el cliente').fill('Entrega el lunes');
  await app.price('Cemento gris').pressSequentially('1,25');
  await app.page.reload();
  await expect(app.price('Cemento gris')).toHaveValue('1.25');
  await expect(app.field('Nota para el cliente')).toHaveValue(
    'Entrega el lunes',
  );

  await app.button('Volver').click();
  await expect(app.card(request.title)).toContainText('Borrador');
  await app.tab('Cotizaciones').click();
  await app.inspect('drafts-signed-out');
  await app.button(`Descartar borrador de ${request.title}`).click();
  await app.inspect('discard');
  await app.button('Descartar').click();
  await expect(app.text('Borradores')).toHaveCount(0);
  expect(
    await app.page.evaluate(() =>
      Object.keys(localStorage).filter(key => key.includes('/draft')),
    ),
  ).toEqual([]);
});

test('a send that fails with no signal is not queued, and Retry sends it', async ({
  app,
  post,
  shop,
}) => {
  const request = await startPricing({ app, shop, post });
  await app.loseSignal();
  await app.send();
  await expect(app.sheet).toContainText('no pudimos confirmar el envío');
  await app.inspect('send-offline');

  await app.regainSignal();
  const refetched = app.page.waitForResponse(/\/settings/);
  await app.page.context().setOffline(true);
  await app.page.context().setOffline(false);
  await app.page.reload();
  await refetched;
  await expect(app.price('Cemento gris')).toHaveValue('450.00');
  expect(await quoteOn(shop, request)).toBeUndefined();
  await app.send();
  await expect(app.card(request.title)).toContainText('Enviada');
});

test('a lost reply is looked up, and the screen says that the quote was sent', async ({
  app,
  post,
  shop,
}) => {
  const request = await startPricing({ app, shop, post });
  const keys = await loseReplies(app.page, { lookupsWork: true });
  await app.send();
  await expect(app.card(request.title)).toContainText('Enviada');
  expect(keys).toHaveLength(1);
  expect(await quoteOn(shop, request)).toMatchObject({
    status: 'sent',
    version: 1,
  });
});

test('one send repeated three times, each reply lost, makes one quote', async ({
  app,
  post,
  shop,
}) => {
  const request = await startPricing({ app, shop, post });
  const keys = await loseReplies(app.page, { lookupsWork: false });
  await app.send();
  for (const sent of [2, 3]) {
    await app.sheet.getByRole('button', { name: 'Reintentar' }).click();
    await expect.poll(() => keys.length).toBe(sent);
  }
  await expect(app.sheet).toContainText('no pudimos confirmar el envío');
  expect(new Set(keys).size).toBe(1);

  await app.page.unroute(isQuotesCall);
  await app.page.reload();
  await expect(app.card(request.title)).toContainText('Enviada');
  await expect(app.text('Borradores')).toHaveCount(0);
  expect(await quoteOn(shop, request)).toMatchObject({
    status: 'sent',
    version: 1,
  });
});

test('prices changed after a lost reply replace the first ones only when sent again', async ({
  app,
  post,
  shop,
}) => {
  const request = await startPricing({ app, shop, post });
  await loseReplies(app.page, { lookupsWork: false });
  await app.send();
  await expect(app.sheet).toContainText('no pudimos confirmar el envío');
  await app.page.unroute(isQuotesCall);
  await app.button('Editar').click();
  await expect(app.sheet).toHaveCount(0);
  await app.price('Cemento gris').fill('500');
  await app.send();
  await expect(app.sheet).toContainText(
    'Ya tienes una cotización en esta solicitud',
  );
  expect(await quoteOn(shop, request)).toMatchObject({ totalDop: 450 });

  await app.button('Enviar').click();
  await expect(app.text('Cambios enviados')).toBeVisible();
  expect(await quoteOn(shop, request)).toMatchObject({
    totalDop: 500,
    version: 2,
  });
});

test('a request awarded to someone else during editing says so and keeps the draft', async ({
  app,
  post,
  server,
  shop,
}) => {
  const request = await startPricing({ app, shop, post });
  await app.button('Revisar y enviar').click();
  const rival = await server.signUp({ balanceDop: 1000 });
  await server.accept(await sendPrices(rival, request, 400));

  await expect(
    app.sheet.getByText('El cliente ya eligió una cotización.'),
  ).toBeVisible({ timeout: 45_000 });
  await expect(app.button('Enviar')).toBeDisabled();
  await app.button('Editar').click();
  await expect(app.button('Revisar y enviar')).toBeDisabled();
  await expect(app.price('Cemento gris')).toHaveValue('450.00');
  await app.inspect('awarded');
  expect(await quoteOn(shop, request)).toBeUndefined();
});

test('an edit and a withdrawal with no signal show a retry error and change nothing', async ({
  app,
  sent,
  shop,
}) => {
  const { request, quote } = sent;
  await app.openAs(shop, `quotes/${quote.id}`);
  await expect(app.button('Retirar')).toBeVisible();
  await app.loseSignal();
  await app.button('Retirar').click();
  await app.sheet.getByRole('button', { name: 'Retirar' }).click();
  await expect(
    app.sheet.getByRole('button', { name: 'Reintentar' }),
  ).toBeVisible();
  await app.button('Cancelar').click();

  await app.button('Editar').click();
  await app.price('Cemento gris').fill('475');
  await app.send();
  await expect(app.sheet).toContainText('no pudimos confirmar el envío');
  await app.regainSignal();
  expect(await quoteOn(shop, request)).toMatchObject({
    status: 'sent',
    totalDop: 10_000,
  });
  await app.sheet.getByRole('button', { name: 'Reintentar' }).click();
  await expect(app.text('Cambios enviados')).toBeVisible();
  expect(await quoteOn(shop, request)).toMatchObject({
    totalDop: 475,
    validUntil: quote.validUntil,
  });
});

test("a draft is saved even when copies of the server's answers fill the storage", async ({
  app,
  post,
  shop,
}) => {
  await startPricing({ app, shop, post });
  await app.page.evaluate(() => {
    const key = 'cotiza/cache/account/filler';
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(
          key,
          (localStorage.getItem(key) ?? '') + 'x'.repeat(size),
        );
      } catch {
        // Full for that size; the next is smaller.
      }
    }
  });
  await app.field('Nota para el cliente').fill('Entrega el lunes');
  await app.waitUntilStored('Entrega el lunes');
  await app.page.reload();
  await expect(app.field('Nota para el cliente')).toHaveValue(
    'Entrega el lunes',
  );
});
