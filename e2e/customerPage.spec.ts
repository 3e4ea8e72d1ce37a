import fc from 'fast-check';
import { drawPicture } from '../apps/server/src/demo/samples/pictures';
import { linesFor, REPAIR } from '../apps/server/test/support/client';
import { customerPage } from './support/customerPage';
import { expect, test, testAlone } from './support/fixtures';
import { sendPrices } from './support/jobs';

const DESKTOP = { width: 1280, height: 900 };
const MARKUP = '<img src=x onerror=alert(1)>';

test('a posted list is compared live, and a partial quote never leads', async ({
  app,
  page,
  server,
}) => {
  const customer = customerPage(page, server);
  await customer.open();
  await page.getByRole('link', { name: 'Nueva solicitud' }).click();
  await customer.fill({
    Título: MARKUP,
    Artículo: 'Cemento',
    Cantidad: '40',
    Teléfono: '555',
  });
  await customer.button('Agregar artículo').click();
  await customer.fill(
    { Artículo: 'Arena', Cantidad: '1 1/2', Unidad: 'metros' },
    customer.field('Artículo 2'),
  );
  await customer.button('Publicar').click();
  await expect(customer.field('Teléfono')).toHaveAccessibleDescription(
    'El teléfono lleva 10 dígitos.',
  );
  await app.inspect('customer-form');
  await customer.fill({ Teléfono: '(849) 555 0198' });
  await customer.button('Publicar').click();
  await expect(customer.summary.getByRole('heading')).toHaveText(MARKUP);

  const request = await server.anyone.get(
    `/requests/${new URL(page.url()).searchParams.get('request')}`,
  );
  const whole = await server.signUp({
    businessName: 'La Completa',
    balanceDop: 5000,
  });
  const partial = await server.signUp({
    businessName: MARKUP,
    balanceDop: 5000,
  });
  const quote = await whole.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 500, 1800),
    deliveryFeeDop: 900,
  });
  const [cement, sand] = linesFor(request, 450, null);
  await partial.post('/quotes', {
    requestId: request.id,
    lines: [
      {
        ...cement,
        offeredQuantity: 20,
        substitute: true,
        brand: 'Gris',
        condition: 'used',
      },
      sand,
    ],
  });
  await expect(customer.total(customer.quotes)).toHaveText([
    'RD$23,600.00 ITBIS incluidoCompleta: 2 de 2 artículos',
    'RD$9,000.00 ITBIS incluidoParcial: 1 de 2 artículos, 1 incompleto',
  ]);
  for (const label of [
    'Solo 20 de 40 unidades',
    'Otra marca',
    'Usada',
    'No disponible',
  ])
    await expect(customer.quote(MARKUP)).toContainText(label);
  await page.setViewportSize(DESKTOP);
  await app.inspect('customer-comparison');

  await customer.button('Aceptar', customer.quote('La Completa')).click();
  await whole.patch(`/quotes/${quote.id}`, {
    version: 1,
    lines: linesFor(request, 600, 1800),
  });
  await expect(customer.quote('La Completa')).toContainText('RD$27,600.00');
  await customer.button('Confirmar').click();
  await expect(customer.dialog).toContainText(
    'El proveedor cambió esta cotización',
  );
  await customer.button('Volver').click();
  await customer.accept('La Completa', 'Recoger');
  await expect(customer.total(customer.quote('La Completa'))).toContainText(
    'RD$26,700.00',
  );
  await expect(customer.quote(MARKUP)).toContainText('No elegida');
  expect(await whole.balance()).toBe(5000 - 1335);

  await customer.button('Cancelar solicitud').click();
  await customer.button('Sí, cancelar').click();
  await expect(customer.summary).toContainText('Cancelada');
  expect(await whole.balance()).toBe(5000);
});

test('a repair goes from photos through the visit and extras to a rating', async ({
  app,
  page,
  server,
}) => {
  const customer = customerPage(page, server);
  const jpeg = await drawPicture('brakeDisc');
  await page.setViewportSize({ width: 320, height: 740 });
  await page.goto(`${server.url}/demo/customer?new`);
  await customer.field('Reparación').check();
  await customer.fill({
    Título: 'Frenos',
    Marca: 'Toyota',
    Modelo: 'Corolla',
    Año: '2015',
  });
  await customer.field('Quiero una visita primero').check();
  await customer
    .field('Fotos (hasta 6)')
    .setInputFiles({ name: 'disco.jpg', mimeType: 'image/jpeg', buffer: jpeg });
  await expect(page.getByAltText('Foto 1 de la solicitud')).toBeVisible();
  await customer.button('Publicar').click();
  await expect(customer.summary).toContainText('Toyota Corolla 2015');
  await expect(customer.summary.getByRole('img')).toBeVisible();

  const shop = await server.signUp({
    businessName: 'Taller Uno',
    balanceDop: 2000,
  });
  const day = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  const windows = [13, 18].map(hour => ({
    startsAt: `${day}T${hour}:00:00.000Z`,
    endsAt: `${day}T${hour + 2}:00:00.000Z`,
  }));
  const { id } = await shop.post('/quotes', {
    requestId: new URL(page.url()).searchParams.get('request'),
    labourDop: 1000,
    visitFeeDop: 500,
    visit: { windows, feeCredited: true },
  });
  const job = customer.quote('Taller Uno');
  await expect(customer.total(job)).toContainText('reparación no incluida');
  await customer.button('Aceptar').click();
  await app.inspect('customer-accept');
  await customer.button('Volver').click();
  await customer.accept('Taller Uno', /2:00/);
  expect((await shop.get(`/quotes/${id}`)).visit).toMatchObject(windows[1]);
  await expect(job).toContainText('Agendada');

  const upload = new FormData();
  upload.set('file', new Blob([jpeg]));
  const photos = [(await shop.post('/photos', upload)).url];
  await shop.post(`/quotes/${id}/visit/done`, {
    findings: 'Discos rayados',
    photos,
  });
  await shop.post(`/quotes/${id}/extras`, { title: 'Discos', labourDop: 6000 });
  await shop.post(`/quotes/${id}/extras`, { title: 'Líquido', labourDop: 900 });
  await expect(job).toContainText('Discos rayados');
  await expect(page.getByAltText('Foto 1 de la visita')).toHaveJSProperty(
    'naturalWidth',
    560,
  );
  await customer.button('Aprobar', customer.extra('Discos')).click();
  await expect(customer.extra('Discos')).toContainText('Aprobado');
  await app.inspect('customer-extras');
  await customer.button('Rechazar', customer.extra('Líquido')).click();
  await expect(customer.extra('Líquido')).toContainText('Rechazado');
  await expect(
    customer.field('Total del trabajo').getByRole('cell'),
  ).toHaveText(['RD$1,500.00', 'RD$6,000.00', '−RD$500.00', 'RD$7,000.00']);

  await shop.post(`/quotes/${id}/complete`);
  await customer.field('Puntual').check();
  await customer.fill({ Comentario: 'Quedó bien' });
  await customer.button('Confirmar trabajo').click();
  await expect(job).toContainText('Marca al menos una opción');
  await customer.field('4 estrellas').check();
  await app.inspect('customer-rating');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    320,
  );
  await customer.button('Confirmar trabajo').click();
  await expect(job).toContainText('Confirmada');
  expect((await shop.get(`/quotes/${id}`)).review).toMatchObject({
    stars: 4,
    text: 'Quedó bien',
    badges: ['punctual'],
  });
});

test('totals equal exact arithmetic, and the rows add up to them', async ({
  page,
  post,
  server,
}) => {
  const row = fc.record({
    thousandths: fc.integer({ min: 1, max: 40_000 }),
    centavos: fc.integer({ min: 1, max: 50_000 }),
  });
  const lists = fc.sample(fc.array(row, { minLength: 4, maxLength: 10 }), {
    seed: 2027,
    numRuns: 8,
  });
  const centavosIn = text =>
    BigInt(text.replace('−', '-').replace(/[^\d-]/g, ''));
  const customer = customerPage(page, server);
  const shop = await server.signUp({ balanceDop: 20_000 });
  let roundingRows = 0;
  for (const rows of lists) {
    const request = await post({
      items: rows.map((row, index) => ({
        name: `Pieza ${index}`,
        quantity: row.thousandths / 1000,
        unit: 'm',
      })),
    });
    await sendPrices(shop, request, ...rows.map(row => row.centavos / 100));
    const exact = rows.reduce(
      (sum, row) => sum + BigInt(row.thousandths) * BigInt(row.centavos),
      0n,
    );
    const expected = (exact + 500n) / 1000n;

    await customer.open(request);
    const shown = async within =>
      centavosIn(await customer.total(within).locator('strong').innerText());
    expect(await shown(customer.quotes)).toBe(expected);
    const cells = await page.getByRole('cell').allInnerTexts();
    expect(cells.map(centavosIn).reduce((sum, cell) => sum + cell)).toBe(
      expected,
    );
    roundingRows += await page
      .getByRole('rowheader', { name: 'Redondeo' })
      .count();
    await customer.button('Aceptar').click();
    expect(await shown(customer.dialog)).toBe(expected);
  }
  expect(roundingRows).toBeGreaterThan(0);
});

testAlone(
  'the newest activity leads the list, and moving the clock expires a quote',
  async ({ app, page, server }) => {
    const customer = customerPage(page, server);
    const older = await server.postRequest({}, REPAIR);
    const newer = await server.postRequest();
    const response = await customer.open();
    expect(response.headers()['content-security-policy']).toContain(
      "script-src 'self';",
    );
    await expect(customer.requests).toContainText([newer.title, older.title]);
    const shop = await server.signUp({ balanceDop: 200 });
    await shop.post('/quotes', { requestId: older.id, labourDop: 1000 });
    await expect(customer.requests).toContainText([older.title, newer.title]);
    await page.getByText('Reloj:').click();
    await app.inspect('customer-list');
    await customer.requests.first().click();
    await customer.button('+7 días').click();
    await expect(customer.quotes).toContainText('Vencida');
  },
);

test('the payment page tops up with its test card', async ({
  app,
  page,
  server,
}) => {
  const shop = await server.signUp();
  await page.goto(
    (await shop.post('/wallet/topups', { amountDop: 1500 })).paymentUrl,
  );
  await app.inspect('demo-payment');
  await app.button('Pagar con tarjeta de prueba').click();
  await expect(page.getByRole('status')).toContainText('Pago aprobado');
  expect(await shop.balance()).toBe(1500);
});
