import { expect, test } from './support/fixtures';
import { quoteOn } from './support/jobs';
import { CEMENT_AND_SAND, listOf, pricesOf, sentPrices } from './support/lists';

test('a new 40-line list needs only the digits and Next, and each row is in view', async ({
  app,
  post,
  server,
}) => {
  const provider = await server.signUp({ balanceDop: 20_000 });
  const request = await post({ items: listOf(40) });
  await app.openAs(provider, `requests/${request.id}/quote`);
  await app.price('Artículo 1').click();
  // What is left of the screen with a keypad open.
  await app.page.setViewportSize({ width: 360, height: 460 });
  for (const [index, price] of pricesOf(40).entries()) {
    await expect(app.price(`Artículo ${index + 1}`)).toBeFocused();
    if (index > 0)
      await expect(app.price(`Artículo ${index + 1}`)).toBeInViewport({
        ratio: 1,
      });
    await app.page.keyboard.type(String(price));
    await app.page.keyboard.press('Enter');
  }
  await app.send();
  await expect(app.card(request.title)).toContainText('Enviada');
  expect(await sentPrices(provider, request)).toEqual(pricesOf(40));
});

test('a 500-line list keeps what was typed in rows that left the screen, and can be narrowed', async ({
  app,
  post,
}) => {
  const request = await post({ items: listOf(500) });
  await app.open(`requests/${request.id}/quote`);
  await app.price('Artículo 1').fill('111');
  await app.page.mouse.move(100, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.price('Artículo 500')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(app.price('Artículo 1')).toHaveCount(0);
  await expect(app.price('Artículo 500')).toHaveValue('');
  await app.price('Artículo 500').fill('500');
  await app.price('Artículo 500').press('Enter');
  await expect(app.price('Artículo 2')).toBeFocused();
  await expect(app.editorFooter).toHaveText('2 de 500 respondidosRD$1,611.00');

  await app.page.getByRole('searchbox').fill('ARTICULO 500');
  await expect(app.price('Artículo 500')).toHaveValue('500.00');
  await app.page.getByRole('searchbox').fill('');
  await app.checkbox('Sin responder').click();
  await expect(app.price('Artículo 2')).toBeVisible();
  await expect(app.price('Artículo 1')).toHaveCount(0);
});

test('a blank row is never zero: Send offers to jump to it or mark it not in stock', async ({
  app,
  post,
  shop,
}) => {
  const request = await post({
    items: [{ ...CEMENT_AND_SAND[0], quantity: 10 }, CEMENT_AND_SAND[1]],
  });
  await app.openAs(shop, `requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('450');
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText('Falta 1 artículo');
  await app.inspect('unanswered');
  await app.button('Poner precio').click();
  await expect(app.price('Arena lavada')).toBeFocused();

  await app.button('Revisar y enviar').click();
  await app.button('No lo tengo').click();
  await expect(app.sheet).toContainText('No disponible: Arena lavada');
  await app.button('Enviar').click();
  await expect(app.card(request.title)).toContainText('Parcial');
  expect(await quoteOn(shop, request)).toMatchObject({
    totalDop: 4500,
    partial: true,
  });
});

test('fees alone are no quote', async ({ app, post }) => {
  const request = await post({ fulfilment: ['delivery'] });
  await app.open(`requests/${request.id}/quote`);
  await app.button('No tengo Cemento gris').click();
  await app.field('Costo de la entrega').fill('300');
  await app.button('Revisar y enviar').click();
  await expect(app.text('Ponle precio al menos a un artículo')).toBeVisible();
  await expect(app.sheet).toHaveCount(0);
});

test('short stock and another brand are priced and labelled', async ({
  app,
  post,
  shop,
}) => {
  const request = await post({ items: CEMENT_AND_SAND });
  await app.openAs(shop, `requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('450');
  await app.button('Más opciones de Cemento gris').click();
  await app.field('Cuánto tienes').fill('41');
  await app.button('Listo').click();
  await expect(app.text('Es más de lo que pide el cliente.')).toBeVisible();
  await app.field('Cuánto tienes').fill('20');
  await app.field('Marca (opcional)').fill('Cibao');
  await app.checkbox('Es otra marca o un sustituto').click();
  await app.inspect('row-details');
  await app.button('Listo').click();
  await expect(app.editorFooter).toHaveText(
    'Parcial1 de 2 respondidosRD$9,000.00',
  );

  await app.price('Arena lavada').fill('1800');
  await app.button('Más opciones de Arena lavada').click();
  await app.field('Cuánto tienes').fill('1 1/2');
  await app.button('Listo').click();
  await expect(app.text('Tengo 1.5 de 2.5 metros')).toBeVisible();
  await app.inspect('short-stock');
  await app.send();
  await expect(app.card(request.title)).toContainText('RD$11,700.00');
  const quote = await quoteOn(shop, request);
  expect(quote.lines).toMatchObject([
    { offeredQuantity: 20, brand: 'Cibao', substitute: true },
    { offeredQuantity: 1.5 },
  ]);
});

test('amounts are read as people type them, and an ambiguous one is asked about', async ({
  app,
  post,
}) => {
  const request = await post();
  await app.open(`requests/${request.id}/quote`);
  const price = app.price('Cemento gris');
  for (const typed of ['1,200', 'RD$ 1,200.00', '$1200', '1 200', '1.200,00']) {
    await price.fill(typed);
    await price.blur();
    await expect(price).toHaveValue('1,200.00');
  }
  await price.fill('1,2,5');
  await app.button('Revisar y enviar').click();
  await expect(app.text('Revisa las comas y los puntos.')).toBeVisible();

  await price.fill('1.500');
  await price.press('Enter');
  await expect(app.button('RD$1.50')).toBeVisible();
  await expect(app.editorFooter).toContainText('RD$0.00');
  await app.inspect('ambiguous');
  await app.button('RD$1,500.00').click();
  await expect(app.editorFooter).toContainText('RD$1,500.00');
});

test('the editor and the server round a total once, and the difference is shown', async ({
  app,
  post,
  shop,
}) => {
  const request = await post({
    items: CEMENT_AND_SAND.map(item => ({ ...item, quantity: 0.5 })),
  });
  await app.openAs(shop, `requests/${request.id}/quote`);
  for (const { name } of request.items) await app.price(name).fill('100.01');
  await expect(app.editorFooter).toContainText('RD$100.01');
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText('Redondeo−RD$0.01');
  await app.button('Enviar').click();
  await expect(app.card(request.title)).toContainText('RD$100.01');
});
