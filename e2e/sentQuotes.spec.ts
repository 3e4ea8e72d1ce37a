import { linesFor } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';
import { sendPrices, winJob } from './support/jobs';

test('the picking list is ticked off, kept and shared', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const request = await post({
    fulfilment: ['delivery', 'pickup'],
    items: [
      { name: 'Block de 6', quantity: 600, unit: 'unidades' },
      { name: 'Cemento gris', quantity: 40, unit: 'fundas' },
      { name: 'Arena', quantity: 0.5, unit: 'metros' },
      { name: 'Grava', quantity: 0.5, unit: 'metros' },
    ],
  });
  const lines = linesFor(request, null, 450, 100.01, 100.01);
  Object.assign(lines[1], {
    offeredQuantity: 20,
    brand: 'Titán',
    substitute: true,
  });
  const quote = await winJob(
    server,
    shop,
    request,
    { lines, deliveryFeeDop: 500 },
    { fulfilment: 'delivery' },
  );
  await app.openAs(shop, `quotes/${quote.id}`);
  await expect(app.text('Entrega a domicilio')).toBeVisible();
  await expect(app.text('Redondeo').locator('..')).toContainText('−RD$0.01');
  await app.inspect('record-order');
  await app.card('Lista de despacho').click();
  const cement = app.page.getByRole('checkbox', { name: 'Cemento gris' });
  await expect(app.page.getByRole('checkbox')).toHaveCount(3);
  await cement.click();
  await app.page.reload();
  await expect(cement).toBeChecked();
  await expect(app.text('1 de 3 listos')).toBeVisible();
  await app.inspect('picking');
  expect(await job.share('Compartir lista')).toBe(`${request.title}
Cliente de ejemplo · (809) 555-0142
Entrega a domicilio · Calle Ejemplo 12, Piantini

LISTA DE DESPACHO
☑ 20 fundas · Cemento gris (Otra marca, Titán, pidió 40 fundas)
☐ 0.5 metros · Arena
☐ 0.5 metros · Grava

NO DISPONIBLE
✗ Block de 6, 600 unidades

Total (ITBIS incluido): RD$9,600.01`);
});

test('a quote of 500 lines draws only those in view', async ({
  app,
  post,
  shop,
}) => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    name: `Tornillo ${index + 1}`,
    quantity: 1,
    unit: 'caja',
  }));
  const request = await post({ items });
  const quote = await sendPrices(shop, request, ...items.map(() => 10));
  await app.openAs(shop, `quotes/${quote.id}`);
  await expect(app.text('Tornillo')).toHaveCount(8);
  await app.button('Ver los 500 artículos').click();
  await expect(app.text('Tornillo 9')).toBeVisible();
  await app.inspect('quoted-items');
  await app.page.mouse.move(180, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 50_000);
    await expect(app.text('Tornillo 500')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await app.text('Tornillo').count()).toBeLessThan(60);
  await expect(app.text('RD$5,000.00')).toBeVisible();
});

test('a sent quote is edited, withdrawn and quoted again from its prices', async ({
  app,
  job,
  sent,
  shop,
}) => {
  const { request, quote } = sent;
  await app.openAs(shop, `quotes/${quote.id}`);
  await app.button('Editar').click();
  await app.price('Cemento gris').fill('12000');
  await app.send();
  await expect(job.money).toHaveText(
    'CotizaciónRD$12,000.00Comisión si aceptaRD$600.00',
  );

  await app.button('Retirar').click();
  await app.loseSignal();
  await job.inSheet('Retirar').click();
  await expect(app.sheet).toContainText('Sin conexión');
  await app.inspect('withdraw-question');
  await app.regainSignal();
  await job.confirm('Reintentar');
  await app.button('Cotizar otra vez').click();
  await expect(app.price('Cemento gris')).toHaveValue('12,000.00');
  await app.send();
  await expect(app.card(request.title)).toContainText('Enviada');
  const { items } = await shop.get('/quotes');
  expect(items.map(({ status }) => status)).toEqual(['sent', 'withdrawn']);
});
