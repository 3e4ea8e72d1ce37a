import { customerPage } from './support/customerPage';
import { expect, launchServer, test } from './support/fixtures';
import { phoneApp } from './support/phoneApp';

const TITLE = 'Materiales para una verja';
const BUSINESS = 'Ferretería La Esquina';
const PHONE = '809-555-0101';

test('a newcomer quotes a sample, accepts it as the customer, and finds it all after a restart', async ({
  page,
  context,
}, testInfo) => {
  test.slow();
  const settings = { DEMO_SEED: '1', DATA_DIR: testInfo.outputPath('data') };
  let server = await launchServer(settings);
  try {
    const app = await phoneApp(page, server);
    await app.open();
    await expect(app.card(TITLE)).toContainText('3 artículos');
    await app.inspect('sample-feed');
    await app.card(TITLE).click();
    await app.button('Cotizar').click();
    await app.price('Cemento gris 42.5 kg').fill('450');
    await app.price('Varilla 3/8 × 20 pies').fill('1,350');
    await app.button('No tengo Block de 6 pulgadas').click();
    await app.send();
    await app.field('Nombre del negocio').fill(BUSINESS);
    await app.field('Teléfono celular').fill(PHONE);
    await app.button('Enviar código').click();
    await app.enterCode(PHONE);
    await expect(app.radio('Enviadas')).toBeChecked();
    await expect(app.card(TITLE)).toContainText('RD$7,200.00');

    const customer = customerPage(await context.newPage(), server);
    await customer.open();
    await customer.requests.first().click();
    await expect(customer.total(customer.quote(BUSINESS))).toContainText(
      'Parcial: 2 de 3 artículos',
    );
    await customer.accept(BUSINESS, 'Recoger');

    async function expectTheDeal() {
      await expect(app.text('(849) 555-0199')).toBeVisible();
      await expect(app.text('Comisión cobrada').locator('..')).toContainText(
        'RD$360.00',
      );
      await expect(customer.quote(BUSINESS)).toContainText('Aceptada');
      await expect(
        customer.quote('Ferretería La Plomada (ejemplo)'),
      ).toContainText('No elegida');
    }
    await page
      .getByRole('status')
      .getByText('El cliente aceptó tu cotización')
      .click();
    await expectTheDeal();

    // The same port, since the browser keeps the session by address.
    await server.stop();
    server = await launchServer({
      ...settings,
      PORT: new URL(server.url).port,
    });
    await page.reload();
    await customer.page.reload();
    await expectTheDeal();
    const { items } = await server.anyone.get('/demo/requests');
    const open = items
      .filter(({ status }) => status === 'open')
      .map(({ title }) => title);
    expect(open).toContain(TITLE);
    expect(open).toEqual([...new Set(open)]);
  } finally {
    await server.stop();
  }
});
