import { expect, test } from './support/fixtures';
import { sendPrices } from './support/jobs';

const balance = app => app.page.getByTestId('hero-figure');
const payWith = (app, card) =>
  app.page
    .frameLocator('iframe')
    .getByRole('button', { name: `Pagar con tarjeta ${card}` })
    .click();

test('check 6: with no balance a send is blocked, and a top-up leads back to the intact draft', async ({
  app,
  post,
  server,
}) => {
  const provider = await server.signUp();
  const request = await post();
  await app.openAs(provider, `requests/${request.id}/quote`);
  await app.price('Cemento gris').fill('10000');
  await app.send();
  await expect(app.sheet).toContainText('te faltan RD$500.00');
  await app.inspect('shortfall');

  await app.button('Recargar RD$500.00').click();
  await expect(app.field('Monto')).toHaveValue('500.00');
  await app.button('Pagar con tarjeta').click();
  await payWith(app, 'de prueba');
  await app.button('Volver a mi cotización').click();
  await expect(app.sheet).toContainText('Total ITBIS incluidoRD$10,000.00');
  await expect(app.sheet).toContainText('Tu saldo pasa aRD$0.00');
  expect((await provider.get('/quotes')).items).toEqual([]);
  await app.button('Enviar').click();
  await expect(app.card(request.title)).toContainText('Enviada');
});

test('check 7: a top-up of 1,000 with the test card shows in the wallet', async ({
  app,
  server,
}) => {
  await app.openAs(await server.signUp(), 'wallet');
  await expect(balance(app)).toHaveText('RD$0.00');
  await app.inspect('wallet-empty');
  await app.button('Recargar').click();
  await app.field('Monto').fill('199');
  await app.button('Pagar con tarjeta').click();
  await expect(app.page.getByRole('alert')).toHaveText(
    'De RD$200.00 a RD$20,000.00.',
  );
  await app.radio('RD$1,000.00').click();
  await app.inspect('top-up');
  await app.button('Pagar con tarjeta').click();
  await expect(app.text('Recarga de RD$1,000.00 pendiente')).toBeVisible();
  await app.inspect('paying');
  await payWith(app, 'de prueba');
  await expect(app.page.getByRole('alert')).toContainText('Recarga recibida');
  await app.inspect('paid');
  await app.button('Listo').click();
  await expect(balance(app)).toHaveText('RD$1,000.00');
  await expect(app.text('+RD$1,000.00')).toBeVisible();

  await app.button('Recargar').click();
  await expect(app.field('Monto')).toHaveValue('');
});

test('with no socket, a declined card is learnt by polling and leaves the balance alone', async ({
  app,
  server,
}) => {
  await app.page.routeWebSocket(/socket\.io/, socket => socket.close());
  await app.openAs(await server.signUp({ balanceDop: 300 }), 'wallet');
  await app.button('Recargar').click();
  await app.field('Monto').fill('1.200,50');
  await app.button('Pagar con tarjeta').click();
  await payWith(app, 'rechazada');
  await expect(app.page.getByRole('alert')).toContainText('El pago no pasó');
  await app.inspect('declined');
  await app.button('Volver').click();
  await expect(balance(app)).toHaveText('RD$300.00');
  await expect(app.text('Rechazada')).toBeVisible();
});

test('a top-up whose reply is lost resumes after a restart as the same one', async ({
  app,
  server,
}) => {
  const provider = await server.signUp();
  await app.openAs(provider, 'top-up');
  await app.page.route(
    '**/wallet/topups',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.radio('RD$500.00').click();
  await app.button('Pagar con tarjeta').click();
  await expect(app.text('Sin conexión')).toBeVisible();

  await app.page.reload();
  await app.button('Pagar con tarjeta').click();
  await payWith(app, 'de prueba');
  await expect(app.text('Recarga recibida')).toBeVisible();
  expect(await provider.get('/wallet')).toMatchObject({
    balanceDop: 500,
    items: [{ status: 'succeeded' }],
  });
});

test('each row of the wallet explains itself and opens its quote', async ({
  app,
  post,
  server,
}) => {
  const provider = await server.signUp({ balanceDop: 2500 });
  const [small, cancelled, large, waiting] = [
    await post(),
    await post(),
    await post(),
    await post(),
  ];
  await sendPrices(provider, waiting, 8200);
  const [smallQuote, cancelledQuote, largeQuote] = [
    await sendPrices(provider, small, 800),
    await sendPrices(provider, cancelled, 12_800),
    await sendPrices(provider, large, 50_000),
  ];
  await app.openAs(provider, 'wallet', { live: true });
  for (const sent of [smallQuote, cancelledQuote, largeQuote])
    await server.accept(sent);
  await server.customer.post(`/customer/requests/${cancelled.id}/cancel`);

  await expect(balance(app)).toHaveText('−RD$50.00');
  await expect(app.text('Debes RD$50.00')).toBeVisible();
  await expect(
    app.text('Tu cotización enviada costaría RD$410.00'),
  ).toBeVisible();
  await expect(
    app.card(`El cliente canceló · ${cancelled.title}`),
  ).toContainText('+RD$640.00');
  await expect(app.card(`Mínimo de RD$50.00 sobre RD$800.00`)).toContainText(
    'Saldo RD$2,450.00',
  );
  await app.page.reload();
  await expect(balance(app)).toHaveText('−RD$50.00');
  await app.inspect('wallet');
  await app.button('Recargar').click();
  await expect(app.page.getByRole('main')).toContainText(
    /Debes RD\$50\.00.*De RD\$200/,
  );
  await app.button('Volver').click();
  await app.card('5% de RD$50,000.00').click();
  await expect(app.page).toHaveURL(new RegExp(largeQuote.id));
});
