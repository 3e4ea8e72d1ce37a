import { newPhone, REPAIR } from '../apps/server/test/support/client';
import { uploadPhoto } from '../apps/server/test/support/uploads';
import { expect, test } from './support/fixtures';
import { cameraPhoto, jobScreen } from './support/jobs';
import { dropCalls, holdCalls, insist } from './support/poorSignal';

test("a repair shop's first job, on a signal that drops calls and loses replies, is sent once and charged once", async ({
  app,
  page,
  post,
  server,
}) => {
  const job = jobScreen(app);
  const phone = newPhone();
  const request = await post({ siteVisit: true }, REPAIR);
  async function onlyQuote() {
    const { items } = await server.customer.get(
      `/customer/requests/${request.id}/quotes`,
    );
    expect(items).toHaveLength(1);
    return items[0];
  }
  // A lost reply to the code costs a minute's wait, so the next test has that case.
  await dropCalls(page, { seed: 1, spared: ['/auth/sms/verify'] });

  await app.open(`requests/${request.id}/quote`);
  await insist(app, app.price('mano de obra'));
  await app.price('mano de obra').fill('1,700');
  await app.field('Costo de la visita').fill('300');
  await app.send();
  await app.field('Nombre del negocio').fill('Taller de prueba');
  await app.field('Teléfono celular').fill(phone);
  await app.button('Enviar código').click();
  await insist(app, app.text('Escribe el código'), 'Enviar código');
  await app.enterCode(phone);
  await insist(app, app.text(/^Enviada$/));
  await app.card(request.title).click();

  await server.accept(await onlyQuote());
  await insist(app, app.text('Comisión cobrada'));
  await app.button('Anotar hallazgos').click();
  await app.field('Qué encontraste').fill('Discos rayados.');
  await job.attach(await cameraPhoto('tan'));
  await expect(app.sheet).toContainText('1 de 6');
  await job.inSheet('Enviar al cliente').click();
  await insist(app, app.text(/^Realizada$/), 'Enviar al cliente');

  await app.button('Proponer').click();
  await app.field('Qué hay que hacer').fill('Discos nuevos');
  await app.price('mano de obra').fill('8,000');
  await app.send();
  await insist(app, app.button('Recargar RD$500.00'));
  await app.button('Recargar RD$500.00').click();
  await app.button('Pagar con tarjeta').click();
  await insist(app, page.locator('iframe'), 'Pagar con tarjeta');
  await page
    .frameLocator('iframe')
    .getByRole('button', { name: 'de prueba' })
    .click();
  await insist(app, app.button('Volver a mi cotización'));
  await app.button('Volver a mi cotización').click();
  await job.inSheet('Enviar').click();
  await insist(app, app.text(/^Por aprobar$/));

  const { extras } = await onlyQuote();
  await server.customer.post(`/customer/extras/${extras[0].id}/approve`);
  await insist(app, app.text('Total del trabajo'));
  await app.button('Completar').click();
  await job.inSheet('Completar').click();
  await insist(app, app.text('Falta que el cliente confirme'));
  await page.unrouteAll({ behavior: 'wait' });

  expect(await onlyQuote()).toMatchObject({
    status: 'completed',
    jobTotalDop: 10_000,
    visit: { findings: 'Discos rayados.', photos: [expect.any(String)] },
    extras: [{ status: 'approved' }],
  });
  const shop = server.as(
    await page.evaluate(() => localStorage.getItem('cotiza.session')),
  );
  expect(await shop.get('/wallet')).toMatchObject({
    balanceDop: 0,
    items: [{ amountDop: -400 }, { amountDop: 500 }, { amountDop: -100 }],
  });
});

test('a code that was used up by a lost reply is not called wrong', async ({
  app,
  post,
}) => {
  const phone = newPhone();
  await app.open(`requests/${(await post()).id}/quote`);
  await app.price('Cemento gris').fill('450');
  await app.send();
  await app.field('Nombre del negocio').fill('Ferretería de prueba');
  await app.field('Teléfono celular').fill(phone);
  await app.button('Enviar código').click();
  await jobScreen(app).loseReply('**/auth/sms/verify');
  await app.enterCode(phone);
  await expect(app.text('Sin conexión')).toBeVisible();
  await app.button('Confirmar').click();
  await expect(app.text('ese código ya no sirve. Pide otro')).toBeVisible();
});

test('a sent quote is under Sent even when the list cannot be fetched again', async ({
  app,
  post,
  server,
}) => {
  const request = await post();
  await app.openAs(
    await server.signUp({ balanceDop: 500 }),
    `requests/${request.id}/quote`,
  );
  await app.price('Cemento gris').fill('450');
  await app.page.route(/\/quotes\?status=/, route => route.abort());
  await app.send();
  await expect(app.page.getByRole('alert')).toContainText('Sin conexión');
  await expect(app.card(request.title)).toContainText('Enviada');
});

test('a read or a send that hangs says that the signal is slow, and still ends well', async ({
  app,
  page,
  post,
  shop,
}) => {
  const request = await post();
  await page.clock.install();
  const releaseRead = await holdCalls(page, '/requests');
  await app.openAs(shop, `requests/${request.id}/quote`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(app.text('La señal está lenta')).toBeVisible();
  await app.inspect('loading');
  releaseRead();

  await app.price('Cemento gris').fill('450');
  const releaseSend = await holdCalls(page, '/quotes');
  await app.send();
  await expect(app.button('Enviar')).toBeDisabled();
  await page.clock.fastForward(5000);
  await expect(app.button('Señal lenta…')).toHaveCSS('opacity', '1');
  releaseSend();
  await expect(app.card(request.title)).toContainText('Enviada');
});

test('a stored balance is not passed off as current while the signal hangs', async ({
  app,
  page,
  server,
  shop,
}) => {
  await page.clock.install();
  await app.openAs(shop, 'wallet');
  await app.waitUntilStored('exposureDop');
  const release = await holdCalls(page, '/wallet');
  await server.topUp(shop, 500);
  await page.reload();
  await expect(page.getByTestId('hero-figure')).toHaveText('RD$1,000.00');
  await page.clock.fastForward(5000);
  await expect(app.text('Este saldo puede haber cambiado')).toBeVisible();
  release();
  await expect(page.getByTestId('hero-figure')).toHaveText('RD$1,500.00');
  await expect(app.text('Este saldo puede haber cambiado')).toHaveCount(0);
});

test('a photo that does not come says so, and can be asked for again', async ({
  app,
  page,
  post,
  server,
}) => {
  const photo = await uploadPhoto(server.customer, '/customer/photos');
  const request = await post({ photos: [photo] }, REPAIR);
  await page.route('**/photos/*', route => route.abort());
  await app.open(`requests/${request.id}`);
  await app.button('Foto 1').click();
  await expect(app.sheet).toContainText('No se pudo cargar');
  await page.unroute('**/photos/*');
  await app.button('Reintentar').click();
  await expect(app.sheet.locator('img')).toHaveJSProperty('naturalWidth', 8);
  await expect(app.sheet.getByRole('progressbar')).toHaveCount(0);
});
