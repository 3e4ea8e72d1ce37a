import { linesFor, newPhone } from '../apps/server/test/support/client';
import { expect, launchServer, test } from './support/fixtures';

async function providerWithQuote({ server, post }) {
  const provider = await server.signUp({ balanceDop: 1000 });
  const request = await post();
  const quote = await provider.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 4500),
  });
  return { provider, request, quote };
}

test('check 9: a completed job that the customer rates 4 stars shows in Profile', async ({
  app,
  server,
  post,
}) => {
  const { provider, quote } = await providerWithQuote({ server, post });
  await server.accept(quote);
  await app.openAs(provider, `quotes/${quote.id}`, { live: true });
  await app.button('Completar').click();
  await app.sheet.getByRole('button', { name: 'Completar' }).click();
  await expect(app.text('Falta que el cliente confirme')).toBeVisible();
  await server.customer.post(`/customer/quotes/${quote.id}/confirm`, {
    stars: 4,
    text: 'Todo llegó a tiempo.',
    badges: ['punctual'],
  });
  await server.ops.attempt(
    'PUT',
    `/ops/providers/${provider.profile.id}/badges/verified`,
  );

  await app.open('profile');
  await expect(app.text('4.0 · 1 calificación')).toBeVisible();
  await expect(app.text('Verificado')).toBeVisible();
  await app.inspect('profile');
  await app.button('Reseñas').click();
  await expect(app.card('Todo llegó a tiempo.')).toContainText('Puntual');
  await app.inspect('reviews');
});

test("check 12: an invitee's first acceptance credits the referrer 200, after a mistyped code is corrected", async ({
  app,
  server,
  post,
}) => {
  const referrer = await server.signUp();
  const request = await post();
  const phone = newPhone();
  await app.open(`requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('4500');
  await app.send();
  await app.field('Nombre del negocio').fill('Ferretería Invitada');
  await app.field('Teléfono celular').fill(phone);
  await app.field('Código de referido (opcional)').fill('NOPE00');
  await app.button('Enviar código').click();
  await app.enterCode(phone);
  await expect(app.text('Ese código no existe')).toBeVisible();
  await app
    .field('Código de referido (opcional)')
    .fill(` ${referrer.profile.referralCode.toLowerCase()} `);
  await app.button('Confirmar').click();
  await expect(app.card(request.title)).toContainText('Enviada');
  await server.accept(
    (await server.customer.get(`/customer/requests/${request.id}/quotes`))
      .items[0],
  );

  await app.tab('Perfil').click();
  await app.button('Cerrar sesión').click();
  await app.sheet.getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect(app.button('Ya tengo cuenta')).toBeVisible();
  await app.openAs(referrer, 'wallet');
  await expect(app.page.getByTestId('hero-figure')).toHaveText('RD$200.00');
  await expect(app.text('Crédito por referido')).toBeVisible();
  await app.open('profile/referrals');
  await expect(app.text('Ganaste RD$200.00')).toBeVisible();
  await expect(app.page.getByTestId('hero-figure')).toHaveText(
    referrer.profile.referralCode,
  );
  await app.inspect('referrals');
});

test('"I already have an account" asks only for the phone, and makes no account', async ({
  app,
}) => {
  const phone = newPhone();
  await app.open('wallet');
  await app.inspect('visitor');
  await app.button('Ya tengo cuenta').click();
  await expect(app.field('Nombre del negocio')).toHaveCount(0);
  await app.field('Teléfono celular').fill('+1 212 555 0123');
  await app.button('Enviar código').click();
  await expect(app.text('No es un número dominicano')).toBeVisible();
  await app.field('Teléfono celular').fill(phone);
  await app.button('Enviar código').click();
  await app.enterCode(phone);
  await expect(app.text('Este número no tiene cuenta')).toBeVisible();
});

test('what happened while the app was closed is counted, listed and then read', async ({
  app,
  server,
  post,
}) => {
  const { provider, request, quote } = await providerWithQuote({
    server,
    post,
  });
  await server.accept(quote);
  await post();
  await app.openAs(provider);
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
  server,
  post,
}) => {
  const { provider, quote } = await providerWithQuote({ server, post });
  await app.openAs(provider, 'profile/alerts', { live: true });
  await app.page.getByRole('checkbox', { name: 'Mostrar avisos' }).click();
  await app.button('Un kilómetro más').click();
  await app.inspect('alerts');
  await app.button('Guardar').click();
  await expect(app.text('Cambios guardados')).toBeVisible();
  expect((await provider.get('/profile')).notifyRadiusKm).toBe(11);

  await server.accept(quote);
  await expect(app.tab('Cotizaciones, 1 sin leer')).toBeVisible();
  expect(await app.text('Toca para verla').count()).toBe(0);
});

test('the business is edited, and unsaved changes are not lost without a question', async ({
  app,
  server,
}) => {
  const provider = await server.signUp();
  await app.openAs(provider, 'profile');
  await app.button('Datos del negocio').click();
  await app.field('Nombre del negocio').fill('Taller Los Prados');
  await app.radio('Taller').click();
  await app.checkbox('Frenos y suspensión').click();
  await app.page
    .getByRole('img', { name: 'Mapa de' })
    .click({ position: { x: 100, y: 80 } });
  await app.inspect('business');
  await app.button('Volver').click();
  await app.button('Cancelar').click();
  await app.button('Guardar').click();
  await expect(app.text('Taller · Los Prados')).toBeVisible();
  expect(await provider.get('/profile')).toMatchObject({
    businessName: 'Taller Los Prados',
    specialties: ['brakes_suspension'],
  });
});

test('a report and its resolution are listed', async ({
  app,
  server,
  post,
}) => {
  const { provider, quote } = await providerWithQuote({ server, post });
  await server.accept(quote);
  const report = await provider.post('/reports', {
    quoteId: quote.id,
    reason: 'wrong_info',
    text: 'La dirección no existe.',
  });
  await app.openAs(provider, 'profile/reports', { live: true });
  await expect(app.text('Reporte abierto')).toBeVisible();
  await server.ops.post(`/ops/reports/${report.id}/resolve`, {
    outcome: 'void',
    note: 'Confirmado con el cliente.',
  });
  await expect(
    app.text('El trabajo se anuló. Te devolvimos RD$225.00.'),
  ).toBeVisible();
  await app.inspect('reports');
});

test('English is chosen without an account and kept, and money keeps its format', async ({
  app,
  post,
}) => {
  const request = await post();
  await app.open('profile');
  await app.radio('English').click();
  await expect(app.tab('Wallet')).toBeVisible();
  await app.open(`requests/${request.id}/quote`);
  await app.field('Price of Cemento gris').fill('12345.5');
  await app.button('Review and send').click();
  await expect(app.sheet).toContainText('Total ITBIS includedRD$12,345.50');
});

test('signing out ends the session and leaves nothing of the account on the phone', async ({
  app,
  server,
  post,
}) => {
  const { provider, quote } = await providerWithQuote({ server, post });
  await server.accept(quote);
  await app.openAs(provider, `requests/${(await post()).id}/quote`);
  await app.price('Cemento gris').fill('777.77');
  await app.open(`quotes/${quote.id}`);
  const secrets = [provider.token, provider.phone, 'Calle Ejemplo', '777.77'];
  await app.waitUntilStored(...secrets);

  await app.open('profile');
  await app.button('Cerrar sesión').click();
  await app.sheet.getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect
    .poll(async () => (await provider.attempt('GET', '/profile')).status)
    .toBe(401);
  const stored = await app.page.evaluate(() =>
    JSON.stringify({ ...localStorage }),
  );
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});

test('deleting the account shows the balance and live jobs first', async ({
  app,
  server,
  post,
}) => {
  const { provider, quote } = await providerWithQuote({ server, post });
  await server.accept(quote);
  await app.openAs(provider, 'profile', { live: true });
  await app.button('Borrar mi cuenta').click();
  await expect(app.text('RD$775.00')).toBeVisible();
  await expect(app.text('Tienes 1 trabajo sin cerrar')).toBeVisible();
  await app.inspect('deletion');
  await app.button('Borrar mi cuenta').click();
  await app.button('Borrar').click();
  await expect(app.text('Tu cuenta se desactivó')).toBeVisible();
  await expect(app.button('Ya tengo cuenta')).toBeVisible();
  expect((await provider.attempt('GET', '/profile')).status).toBe(401);
});

test('a known number signs in from Send, keeps its profile, and its quote goes out', async ({
  app,
}) => {
  const server = await launchServer();
  try {
    const known = await server.signUp({ balanceDop: 1000 });
    const request = await server.postRequest();
    await server.advanceClock(61);
    await app.page.goto(`${server.url}/app/requests/${request.id}/quote`);
    await app.price('Cemento gris').fill('4500');
    await app.send();
    await app.field('Nombre del negocio').fill('Otro nombre');
    await app.field('Teléfono celular').fill(known.phone);
    await app.button('Enviar código').click();
    const [code] = (await app.text('Tu código es').textContent()).match(
      /\d{6}/,
    );
    await app
      .field('Código de 6 dígitos')
      .fill(`Tu código de Cotiza es ${code}.`);
    await expect(app.card(request.title)).toContainText('Enviada');
    expect((await known.get('/profile')).businessName).toBe(
      known.profile.businessName,
    );
  } finally {
    await app.page.goto('about:blank');
    await server.stop();
  }
});
