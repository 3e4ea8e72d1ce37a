import { expect, test } from './support/fixtures';
import { sendPrices } from './support/jobs';

test('what happened while the app was closed is counted, listed and then read', async ({
  app,
  post,
  shop,
  won,
}) => {
  const { request } = won;
  await post();
  await app.openAs(shop);
  await expect(app.tab('Cotizaciones, 1 sin leer')).toBeVisible();
  await app.button('Notificaciones (2)').click();
  await expect(app.card('El cliente aceptó tu cotización')).toContainText(
    request.title,
  );
  await expect(app.text('1 solicitud nueva cerca de ti')).toBeVisible();
  await app.inspect('notices');
  await app.button('Volver').click();
  await expect(app.button('Notificaciones')).toBeVisible();
  await expect(app.tab('sin leer')).toHaveCount(0);
});

test('with alerts denied, an acceptance shows only as a count on My quotes', async ({
  app,
  sent,
  server,
  shop,
}) => {
  const { quote } = sent;
  await app.openAs(shop, 'profile/alerts', { live: true });
  await app.page.getByRole('checkbox', { name: 'Mostrar avisos' }).click();
  await app.button('Un kilómetro más').click();
  await app.inspect('alerts');
  await app.button('Guardar').click();
  await expect(app.text('Cambios guardados')).toBeVisible();
  expect((await shop.get('/profile')).notifyRadiusKm).toBe(11);

  await server.accept(quote);
  await expect(app.tab('Cotizaciones, 1 sin leer')).toBeVisible();
  expect(await app.text('Toca para verla').count()).toBe(0);
});

test('unread news leads to a loss, which tells the rank and never the winning price', async ({
  app,
  post,
  server,
}) => {
  const request = await post();
  const shops = [];
  const quotes = [];
  for (const price of [4321, 4400, 4500]) {
    const shop = await server.signUp({ balanceDop: 1000 });
    shops.push(shop);
    quotes.push(await sendPrices(shop, request, price));
  }
  await server.accept(quotes[0]);
  await app.openAs(shops[1], 'quotes');
  const closed = app.radio('Cerradas');
  await expect(closed).toHaveText('Cerradas1');
  await expect(app.radio('Aceptadas')).toHaveText('Aceptadas');
  await closed.click();
  await expect(app.card(request.title)).toContainText('Novedad');
  await app.inspect('my-quotes-news');
  await app.card(request.title).click();
  await expect(
    app.text(
      'puesto 2 de 3, del más bajo al más alto. La cotización que ganó estaba completa.',
    ),
  ).toBeVisible();
  await expect(app.page.locator('body')).not.toContainText('4,321');
  await app.inspect('record-lost');
  await app.button('Volver').click();
  await expect(closed).toHaveText('Cerradas');
  await expect(app.card(request.title)).not.toContainText('Novedad');
});
