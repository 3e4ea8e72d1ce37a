import { expect, test } from './support/fixtures';
import { sendPrices } from './support/jobs';
import { CEMENT_AND_SAND, listOf, pricesOf, sentPrices } from './support/lists';

async function providerWhoPriced({ server, post }, items, prices) {
  const provider = await server.signUp({ balanceDop: 20_000 });
  await sendPrices(provider, await post({ items }), ...prices);
  return provider;
}

test('a remembered 40-line list goes from the feed to sent in 5 taps and no typing', async ({
  app,
  post,
  server,
}) => {
  const provider = await providerWhoPriced(
    { server, post },
    listOf(40),
    pricesOf(40),
  );
  const request = await post({
    items: listOf(40).map(item => ({
      ...item,
      name: item.name.toUpperCase().replace('Í', 'I'),
      unit: 'unidad',
    })),
  });
  await app.openAs(provider);
  await app.page.evaluate(() => {
    window.touches = { pointerdown: 0, keydown: 0 };
    for (const type of Object.keys(window.touches))
      window.addEventListener(type, () => window.touches[type]++, true);
  });

  await app.card(request.title).click();
  await app.button('Cotizar').click();
  await expect(app.text('Recordamos 40 precios')).toBeVisible();
  await app.inspect('remembered');
  await app.button('LLENAR').click();
  await app.inspect('filled');
  await app.send();

  await expect(app.card(request.title)).toContainText('Enviada');
  expect(await app.page.evaluate(() => window.touches)).toEqual({
    pointerdown: 5,
    keydown: 0,
  });
  expect(await sentPrices(provider, request)).toEqual(pricesOf(40));
});

test('a typed price outranks a remembered one, a fill can be undone, and a slipped zero is pointed out', async ({
  app,
  post,
  server,
}) => {
  const provider = await providerWhoPriced(
    { server, post },
    CEMENT_AND_SAND,
    [450, 1800],
  );
  const request = await post({ items: CEMENT_AND_SAND });
  await app.openAs(provider, `requests/${request.id}/quote`);
  await expect(app.text('antes RD$450.00')).toBeVisible();
  await app.price('Cemento gris').fill('4750');
  await app.button('LLENAR').click();
  await expect(app.price('Arena lavada')).toHaveValue('1,800.00');
  await app.button('Más opciones de Arena lavada').click();
  await app.field('Cuánto tienes').fill('1');
  await app.button('Listo').click();
  await app.button('DESHACER').click();
  await expect(app.price('Arena lavada')).toHaveValue('');
  await expect(app.text('Tengo 1 de')).toBeVisible();
  await app.button('LLENAR').click();

  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText(
    'Cemento gris: pusiste RD$4,750.00 y la última vez fue RD$450.00',
  );
  await expect(app.sheet).toContainText('Es un total alto');
  await app.inspect('slipped-zero');
  await app.button('Editar').click();
  await expect(app.sheet).toHaveCount(0);
  await app.price('Cemento gris').fill('475');
  await app.send();
  await expect(app.card(request.title)).toContainText('Enviada');
  expect(await sentPrices(provider, request)).toEqual([475, 1800]);
});

test('remembered prices work with no signal', async ({ app, post, server }) => {
  const provider = await providerWhoPriced(
    { server, post },
    CEMENT_AND_SAND,
    [450, 1800],
  );
  const request = await post({ items: CEMENT_AND_SAND });
  await app.openAs(provider);
  await app.waitUntilStored(request.id, 'priceBook');
  await app.loseSignal();
  await app.page.reload();
  await app.card(request.title).click();
  await app.button('Cotizar').click();
  await app.button('LLENAR').click();
  await expect(app.editorFooter).toContainText('RD$22,500.00');
});
