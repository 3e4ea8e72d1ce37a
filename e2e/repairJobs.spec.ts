import sharp from 'sharp';
import { REPAIR } from '../apps/server/test/support/client';
import { customerPage } from './support/customerPage';
import { expect, test } from './support/fixtures';
import { cameraPhoto, LABOUR, quoteOn, windowIn } from './support/jobs';

async function proposeExtra(app, title, fillIn) {
  await app.button('Proponer').click();
  await app.field('Qué hay que hacer').fill(title);
  await fillIn();
  await app.send();
  await expect(app.card(title)).toContainText('Por aprobar');
}

test('a firm price with no visit, from the editor to the rating', async ({
  app,
  job,
  post,
  server,
}) => {
  const shop = await server.signUp({
    balanceDop: 1000,
    businessName: 'Taller de prueba',
  });
  const request = await post({}, REPAIR);
  await app.openAs(shop, `requests/${request.id}/quote`);
  await expect(app.radio('Precio firme')).toBeChecked();
  await app.price(LABOUR).fill('2,500');
  await job.addPart('Pastillas delanteras', '2', '1,850.50');
  await job.addPart('Disco de freno', '2', '');
  await app.button('No tengo Disco de freno').click();
  await app.inspect('repair-editor-firm');
  await app.card('Toyota Corolla').click();
  await app.inspect('pinned-request');
  await job.confirm('Cerrar');
  await app.send();
  await app.card(request.title).click();
  await expect(job.money).toHaveText(
    'CotizaciónRD$6,201.00Comisión si aceptaRD$310.05',
  );
  await expect(app.text('2 unidades × RD$1,850.50')).toBeVisible();
  await expect(app.text('No disponible')).toBeVisible();
  await app.inspect('record-sent');

  const quote = await quoteOn(shop, request);
  await server.accept(quote);
  await expect(job.money).toContainText('Comisión cobradaRD$310.05');
  await expect(app.button('Editar')).toHaveCount(0);
  await app.button('Completar').click();
  await expect(app.sheet).not.toContainText(/Se retira|Se cancela/);
  await job.confirm('Completar');
  await expect(app.text('Falta que el cliente confirme')).toBeVisible();

  await server.customer.post(`/customer/quotes/${quote.id}/confirm`, {
    stars: 4,
    text: 'Quedó como nuevo.',
  });
  await expect(
    app.page.getByRole('img', { name: '4 de 5 estrellas' }),
  ).toBeVisible();
  await expect(app.text('Quedó como nuevo.')).toBeVisible();
  await expect(app.text('Garantía hasta el')).toBeVisible();
  await expect(app.button('Reportar problema')).toHaveCount(0);
  await app.inspect('record-confirmed');
  expect(await shop.balance()).toBe(689.95);
});

test.describe('with the phone set to Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a diagnosis is rescheduled, one extra is approved and one declined, and the job ends', async ({
    app,
    job,
    post,
    server,
  }) => {
    const shop = await server.signUp({
      balanceDop: 2000,
      businessName: 'Taller de prueba',
    });
    const request = await post({ siteVisit: true }, REPAIR);
    await app.openAs(shop, `requests/${request.id}/quote`);
    await expect(app.radio('Diagnóstico primero')).toBeChecked();
    await app.price(LABOUR).fill('500');
    await app.field('Costo de la visita').fill('300');
    await app.checkbox('Se descuenta si hace la reparación').click();
    await app.button('Agregar un horario').click();
    await app.radio('Mañana').click();
    await app.checkbox('8–10 a.m.').click();
    await app.checkbox('2–4 p.m.').click();
    await app.inspect('visit-times');
    await job.confirm('Listo');
    await app.inspect('repair-editor-diagnosis');
    await app.send();
    await app.card(request.title).click();

    const quote = await quoteOn(shop, request);
    expect(quote.visit.windows).toEqual([windowIn(1, 8), windowIn(1, 14)]);
    await server.accept(quote, { windowIndex: 1 });
    await expect(job.money).toHaveText(
      'Diagnóstico y visitaRD$800.00Comisión cobradaRD$50.00',
    );
    await expect(app.text('2–4 p.m.')).toBeVisible();
    await expect(app.button('Proponer')).toBeDisabled();
    await expect(app.text('Anota los hallazgos de la visita')).toBeVisible();
    await app.inspect('record-scheduled');

    await app.button('Reprogramar').click();
    await app.radio('Mañana').click();
    await app.checkbox('4–6 p.m.').click();
    await app.inspect('reschedule');
    await app.sheet.getByRole('button', { name: 'Confirmar' }).click();
    await expect(app.sheet).toHaveCount(0);
    expect((await quoteOn(shop, request)).visit).toMatchObject(windowIn(1, 16));

    await app.button('Anotar hallazgos').click();
    await job.inSheet('Enviar al cliente').click();
    await expect(app.sheet).toContainText('Falta este dato');
    await app
      .field('Qué encontraste')
      .fill('Pastillas gastadas y discos rayados.');
    await job.attach(await cameraPhoto('steelblue'), await cameraPhoto('tan'));
    await expect(app.sheet).toContainText('2 de 6');
    await app.page.reload();
    await app.button('Seguir anotando').click();
    await expect(app.field('Qué encontraste')).toHaveValue(
      'Pastillas gastadas y discos rayados.',
    );
    await expect(app.sheet).toContainText('2 de 6');
    await app.inspect('findings');
    await job.confirm('Enviar al cliente');
    await expect(app.button('Foto 2').locator('img')).toHaveAttribute(
      'src',
      /^data:image\/jpeg/,
    );
    await app.button('Foto 2').click();
    await app.inspect('photo');
    await job.confirm('Cerrar');
    const { photos } = (await quoteOn(shop, request)).visit;
    expect(
      await sharp(await server.customer.get(photos[0])).metadata(),
    ).toMatchObject({ width: 1280, height: 960 });

    await proposeExtra(app, 'Pastillas y discos', async () => {
      await app.price(LABOUR).fill('3000');
      await job.addPart('Disco de freno', '2', '4500');
      await app.inspect('extra-editor');
    });
    await proposeExtra(app, 'Amortiguadores', () =>
      app.price(LABOUR).fill('8400'),
    );
    const [brakes, shocks] = (await quoteOn(shop, request)).extras;
    await server.customer.post(`/customer/extras/${brakes.id}/approve`);
    await expect(job.money).toHaveText(
      'Diagnóstico y visitaRD$800.00Aprobado, menos la visitaRD$11,700.00Comisión cobradaRD$625.00Total del trabajoRD$12,500.00',
    );
    await app.card('Pastillas y discos').click();
    await expect(app.text('2 unidades × RD$4,500.00')).toBeVisible();
    await app.inspect('record-extras');
    await server.customer.post(`/customer/extras/${shocks.id}/decline`);
    await expect(app.card('Amortiguadores')).toContainText('Rechazado');

    await app.button('Completar').click();
    await job.confirm('Completar');
    await expect(job.events).toContainText([
      'Cotización enviada',
      'aceptó',
      'Visita reprogramada',
      'Visita realizada',
      'aprobó un adicional',
      'rechazó un adicional',
      'Trabajo completado',
    ]);
    const record = await job.share('Compartir el resumen');
    for (const part of [
      'Taller de prueba',
      'Toyota Corolla 2015',
      'Pastillas gastadas y discos rayados.',
      'APROBADO: Pastillas y discos',
      'Descuento de la visita: −RD$300.00',
      'Total (ITBIS incluido): RD$12,500.00',
      'NO SE HIZO\n– Amortiguadores (RD$8,400.00)',
      'Garantía hasta el',
    ])
      expect(record).toContain(part);
    expect(record).not.toMatch(/comisión/i);
    expect(await shop.balance()).toBe(2000 - 50 - 575);
  });
});

test("a painter's diagnosis speaks of the work, not of a repair", async ({
  app,
  context,
  job,
  post,
  server,
  shop,
}) => {
  const request = await post(
    {
      kind: 'service',
      specialty: 'painting',
      title: 'Pintar la fachada',
      description: 'Tiene humedad.',
      vehicle: undefined,
      siteVisit: true,
    },
    REPAIR,
  );
  const repairWords = app.text(/reparaci/i);
  await app.openAs(shop, `requests/${request.id}/quote`);
  await app.radio('Diagnóstico primero').click();
  await app.price(LABOUR).fill('500');
  await app.field('Costo de la visita').fill('300');
  await app.checkbox('Se descuenta si hace el trabajo').click();
  await app.inspect('service-editor');
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText('Solo el diagnóstico');
  await expect(repairWords).toHaveCount(0);
  await app.inspect('service-confirmation');
  await job.confirm('Enviar');

  await app.card(request.title).click();
  const customer = customerPage(await context.newPage(), server);
  await customer.open(request);
  await customer.button('Aceptar').click();
  await expect(customer.dialog).toContainText('trabajo no incluido');
  await expect(customer.quotes).not.toContainText(/reparaci/i);
  await customer.button('Confirmar', customer.dialog).click();

  await expect(app.text('para poder proponer el trabajo')).toBeVisible();
  await expect(repairWords).toHaveCount(0);
  await app.inspect('service-record');
});
