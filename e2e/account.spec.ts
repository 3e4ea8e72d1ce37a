import { newPhone } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';

test('check 9: a completed job that the customer rates 4 stars shows in Profile', async ({
  app,
  server,
  shop,
  won,
}) => {
  const { quote } = won;
  await app.openAs(shop, `quotes/${quote.id}`, { live: true });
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
    `/ops/providers/${shop.profile.id}/badges/verified`,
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
  post,
  server,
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
  await app.inspect('sign-out-question');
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
  await app.inspect('unsaved-question');
  await app.button('Cancelar').click();
  await app.button('Guardar').click();
  await expect(app.text('Taller · Los Prados')).toBeVisible();
  expect(await provider.get('/profile')).toMatchObject({
    businessName: 'Taller Los Prados',
    specialties: ['brakes_suspension'],
  });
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
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'en');
});

test('deleting the account shows the balance and live jobs first', async ({
  app,
  sent,
  server,
  shop,
}) => {
  await server.accept(sent.quote);
  await app.openAs(shop, 'profile', { live: true });
  await app.button('Borrar mi cuenta').click();
  await expect(app.text('RD$500.00')).toBeVisible();
  await expect(app.text('Tienes 1 trabajo sin cerrar')).toBeVisible();
  await app.inspect('deletion');
  await app.button('Borrar mi cuenta').click();
  await app.inspect('deletion-question');
  await app.button('Borrar').click();
  await expect(app.text('Tu cuenta se desactivó')).toBeVisible();
  await expect(app.button('Ya tengo cuenta')).toBeVisible();
  expect((await shop.attempt('GET', '/profile')).status).toBe(401);
});

test('a deletion whose reply is lost still clears the phone', async ({
  app,
  job,
  post,
  shop,
}) => {
  await app.openAs(shop, `requests/${(await post()).id}/quote`);
  await app.price('Cemento gris').fill('450');
  await app.open('profile/delete');
  await app.button('Borrar mi cuenta').click();
  await job.loseReply('**/account/deletion');
  await app.button('Borrar').click();
  await expect(app.text('Tu cuenta se desactivó')).toBeVisible();
  await app.tab('Cotizaciones').click();
  await expect(app.button('Ya tengo cuenta')).toBeVisible();
  await expect(app.text('Borradores')).toHaveCount(0);
});
