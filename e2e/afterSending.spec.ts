import { linesFor, REPAIR } from '../apps/server/test/support/client';
import { expect, launchServer, test } from './support/fixtures';
import {
  cameraPhoto,
  DIAGNOSIS,
  diagnosisAt,
  jobScreen,
  quoteOn,
  windowIn,
  winJob,
} from './support/jobs';
import { phoneApp } from './support/phoneApp';

async function wonOrder({ server, post }) {
  const shop = await server.signUp({ balanceDop: 1000 });
  const request = await post();
  const quote = await winJob(server, shop, request, {
    lines: linesFor(request, 10_000),
  });
  return { shop, request, quote };
}

test('check 10: a reported problem makes the quote disputed and the report open', async ({
  app,
  post,
  server,
}) => {
  const job = jobScreen(app);
  const { shop, request, quote } = await wonOrder({ server, post });
  await app.openAs(shop, `quotes/${quote.id}`);
  await app.button('Reportar problema').click();
  await job.inSheet('Enviar reporte').click();
  await expect(app.sheet).toContainText('Elige un motivo');
  await app.radio('Otro').click();
  await expect(app.sheet).toContainText('Falta este dato');
  await app.field('Cuéntanos más').fill('La dirección no existe.');
  await job.attach({
    name: 'x.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a photo'),
  });
  await expect(app.sheet).toContainText('No pudimos leer esa foto');
  await job.attach(await cameraPhoto('tan'));
  await expect(app.sheet).toContainText('1 de 1');

  await app.loseSignal();
  await job.inSheet('Enviar reporte').click();
  await expect(app.sheet).toContainText('Lo que escribiste está guardado');
  await app.inspect('report-offline');
  await app.regainSignal();
  await app.page.reload();
  await app.button('Reportar problema').click();
  await expect(app.field('Cuéntanos más')).toHaveValue(
    'La dirección no existe.',
  );
  await job.confirm('Enviar reporte');
  await expect(app.text('En revisión')).toBeVisible();
  await expect(app.text('Reporte abierto')).toBeVisible();
  await expect(app.button('Foto 1').locator('img')).toBeAttached();
  await expect(app.button('Completar')).toHaveCount(0);
  await app.inspect('record-disputed');
  expect((await quoteOn(shop, request)).status).toBe('disputed');
  const { items } = await shop.get('/reports');
  expect(items).toMatchObject([
    { status: 'open', reason: 'other', photoUrl: expect.any(String) },
  ]);

  await server.ops.post(`/ops/reports/${items[0].id}/resolve`, {
    outcome: 'resume',
    refundDop: 100,
    note: 'El cliente corrigió la dirección.',
  });
  await expect(
    app.text('El trabajo sigue. Te devolvimos RD$100.00.'),
  ).toBeVisible();
  await expect(job.money).toContainText('Te quedanRD$9,600.00');
  await app.inspect('record-resumed');
  await app.button('Reportar problema').click();
  await expect(app.field('Cuéntanos más')).toHaveValue('');
  await expect(app.sheet).toContainText('0 de 1');
});

test('a report whose reply is lost with the signal is filed once, and shows when the signal is back', async ({
  app,
  post,
  server,
}) => {
  const job = jobScreen(app);
  const { shop, quote } = await wonOrder({ server, post });
  await app.openAs(shop, `quotes/${quote.id}`);
  await app.button('Reportar problema').click();
  await app.radio('Problema con el pago').click();
  await app.loseSignal();
  await job.loseReply('**/reports');
  await job.inSheet('Enviar reporte').click();
  await expect(app.sheet).toContainText('no pudimos confirmar');
  await app.regainSignal();
  await app.page.reload();
  await expect(app.text('Reporte abierto')).toBeVisible();
  expect((await shop.get('/reports')).items).toHaveLength(1);
});

test('the picking list is ticked off, kept and shared', async ({
  app,
  post,
  server,
}) => {
  const job = jobScreen(app);
  const shop = await server.signUp({ balanceDop: 1000 });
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
  server,
}) => {
  const shop = await server.signUp({ balanceDop: 1000 });
  const items = Array.from({ length: 500 }, (_, index) => ({
    name: `Tornillo ${index + 1}`,
    quantity: 1,
    unit: 'caja',
  }));
  const request = await post({ items });
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, ...items.map(() => 10)),
  });
  await app.openAs(shop, `quotes/${quote.id}`);
  await expect(app.text('Tornillo')).toHaveCount(8);
  await app.button('Ver los 500 artículos').click();
  await expect(app.text('Tornillo 9')).toBeVisible();
  await app.page.mouse.move(180, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 50_000);
    await expect(app.text('Tornillo 500')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await app.text('Tornillo').count()).toBeLessThan(60);
  await expect(app.text('RD$5,000.00')).toBeVisible();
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
    quotes.push(
      await shop.post('/quotes', {
        requestId: request.id,
        lines: linesFor(request, price),
      }),
    );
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

test('a sent quote is edited, withdrawn and quoted again from its prices', async ({
  app,
  post,
  server,
}) => {
  const job = jobScreen(app);
  const shop = await server.signUp({ balanceDop: 1000 });
  const request = await post();
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 10_000),
  });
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
  await app.regainSignal();
  await job.confirm('Reintentar');
  await app.button('Cotizar otra vez').click();
  await expect(app.price('Cemento gris')).toHaveValue('12,000.00');
  await app.send();
  await expect(app.card(request.title)).toContainText('Enviada');
  const { items } = await shop.get(`/quotes?requestId=${request.id}`);
  expect(items.map(({ status }) => status)).toEqual(['sent', 'withdrawn']);
});

test('visits head Accepted by day, those still to be recorded first', async ({
  page,
}) => {
  const server = await launchServer();
  try {
    const app = await phoneApp(page, server);
    const shop = await server.signUp({ balanceDop: 1000 });
    const book = async (model, offer) =>
      winJob(
        server,
        shop,
        await server.postRequest(
          { vehicle: { ...REPAIR.vehicle, model } },
          REPAIR,
        ),
        offer,
      );
    await book('Hilux', diagnosisAt(windowIn(3, 8)));
    await book('Yaris', diagnosisAt(windowIn(1, 8)));
    await book('Camry', diagnosisAt(windowIn(2, 14)));
    await book('Vitz', DIAGNOSIS);
    await server.advanceClock(
      Math.round((Date.parse(windowIn(2, 9).startsAt) - Date.now()) / 1000),
    );

    await app.openAs(shop, 'quotes?tab=accepted');
    const agenda = page.getByTestId('agenda');
    await expect(agenda).toHaveText(
      /Visitas por anotar.*Ayer.*Yaris.*Visitas · Hoy2:00.*Camry.*Visitas · Mañana8:00.*Hilux.*En curso/,
    );
    await expect(agenda.getByRole('button', { name: 'Llamar a' })).toHaveCount(
      3,
    );
    await expect(app.card('Vitz')).toContainText('Falta acordar la visita');
    await app.inspect('my-quotes-visits');
    await app.card('Yaris').click();
    await expect(app.text('El horario ya pasó')).toBeVisible();
  } finally {
    await server.stop();
  }
});
