import { expect, test } from './support/fixtures';
import { cameraPhoto, quoteOn } from './support/jobs';

test('check 10: a reported problem makes the quote disputed and the report open', async ({
  app,
  job,
  server,
  shop,
  won,
}) => {
  const { request, quote } = won;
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
  job,
  shop,
  won,
}) => {
  const { quote } = won;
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

test('a report and its resolution are listed', async ({
  app,
  server,
  shop,
  won,
}) => {
  const { quote } = won;
  const report = await shop.post('/reports', {
    quoteId: quote.id,
    reason: 'wrong_info',
    text: 'La dirección no existe.',
  });
  await app.openAs(shop, 'profile/reports', { live: true });
  await expect(app.text('Reporte abierto')).toBeVisible();
  await server.ops.post(`/ops/reports/${report.id}/resolve`, {
    outcome: 'void',
    note: 'Confirmado con el cliente.',
  });
  await expect(
    app.text('El trabajo se anuló. Te devolvimos RD$500.00.'),
  ).toBeVisible();
  await app.inspect('reports');
});
