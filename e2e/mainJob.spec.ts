import { newPhone } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';
import { sendPrices } from './support/jobs';

const THREE_ITEMS = [
  { name: 'Cemento gris 42.5 kg', quantity: 10, unit: 'fundas' },
  { name: 'Arena lavada', quantity: 1.5, unit: 'metros' },
  { name: 'Block de 6 pulgadas', quantity: 600, unit: 'unidades' },
];

async function fillBusinessForm(app, phone) {
  await app.field('Nombre del negocio').fill('Ferretería La Esquina');
  await app.field('Teléfono celular').fill(phone);
  await app.button('Enviar código').click();
}

test('check 1: a fresh install lists nearby requests with no sign-in', async ({
  app,
  post,
}) => {
  const request = await post({
    items: THREE_ITEMS,
    fulfilment: ['delivery', 'pickup'],
  });
  await app.open();
  await expect(app.card(request.title)).toContainText('3 artículos');
  await expect(app.card(request.title)).toContainText('0.2 km');
  await expect(app.button('Ya tengo cuenta')).toHaveCount(0);
  await app.inspect('feed');
  await app.card(request.title).click();
  await expect(app.text('600 unidades')).toBeVisible();
  await expect(app.page.locator('body')).not.toContainText('Calle Ejemplo');
  await app.inspect('request');
});

test('check 3: two items priced and one not in stock make a partial total', async ({
  app,
  post,
}) => {
  const request = await post({
    items: THREE_ITEMS,
    fulfilment: ['delivery', 'pickup'],
  });
  await app.open(`requests/${request.id}/quote`);
  await app.price('Cemento gris 42.5 kg').fill('450');
  await app.price('Arena lavada').fill('100.35');
  await expect(app.editorFooter).not.toContainText('Parcial');
  await app.button('No tengo Block de 6 pulgadas').click();
  await expect(app.editorFooter).toHaveText(
    'Parcial3 de 3 respondidosRD$4,650.53',
  );
  await app.inspect('editor');
});

test('check 4: Send leads through sign-up to a quote under Sent', async ({
  app,
  post,
}) => {
  const request = await post();
  const phone = newPhone();
  await app.open();
  await app.card(request.title).click();
  await app.button('Cotizar').click();
  await app.price('Cemento gris').fill('10,000');
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText('Tu saldo pasa a−RD$500.00');
  await app.inspect('confirm-send');
  await app.button('Enviar').click();
  await expect(app.field('Nombre del negocio')).toBeVisible();
  await app.inspect('sign-up');
  await fillBusinessForm(app, phone.slice(2).replace(/(...)(...)/, '($1) $2-'));
  await expect(app.text('Tu código es')).toBeVisible();
  await app.inspect('code');
  await app.enterCode(phone);
  await expect(app.radio('Enviadas')).toBeChecked();
  await expect(app.card(request.title)).toContainText('Enviada');
  await expect(app.card(request.title)).toContainText('RD$10,000.00');
  await expect(app.text('Borradores')).toHaveCount(0);
  await app.inspect('my-quotes');
});

test('check 5: five wrong codes block further attempts', async ({
  app,
  post,
  server,
}) => {
  const request = await post();
  const phone = newPhone();
  await app.open(`requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('450');
  await app.send();
  await fillBusinessForm(app, phone);
  await expect(app.text('Tu código es')).toBeVisible();
  const { code } = await server.anyone.get(`/demo/sms/${phone}`);
  for (const left of [4, 3, 2, 1, 0]) {
    await app
      .field('Código de 6 dígitos')
      .fill(code === '000000' ? '111111' : '000000');
    await expect(app.text(`Intentos que quedan: ${left}`)).toBeVisible();
  }
  await app.enterCode(phone);
  await expect(
    app.text('Demasiados intentos. Vuelve a intentarlo en 15 min.'),
  ).toBeVisible();
});

test('check 8: an acceptance is announced, shows the contact and charges the commission', async ({
  app,
  post,
  server,
}) => {
  const request = await post();
  const [winner, rival] = [
    await server.signUp({ balanceDop: 1000 }),
    await server.signUp({ balanceDop: 1000 }),
  ];
  const quote = await sendPrices(winner, request, 10_000);
  const rivalQuote = await sendPrices(rival, request, 12_000);
  await app.openAs(winner, 'quotes', { live: true });
  await server.accept(quote);

  await app.page
    .getByRole('status')
    .getByText('El cliente aceptó tu cotización')
    .click();
  await expect(app.text('(809) 555-0142')).toBeVisible();
  await expect(app.text('Calle Ejemplo 12, Piantini')).toBeVisible();
  await expect(app.text('Comisión cobrada').locator('..')).toContainText(
    'RD$500.00',
  );
  await app.inspect('accepted');
  expect(await winner.balance()).toBe(500);
  expect((await rival.get(`/quotes/${rivalQuote.id}`)).status).toBe('lost');
});
