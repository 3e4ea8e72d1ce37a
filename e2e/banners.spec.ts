import { expect, test } from './support/fixtures';

const ACCEPTED = 'El cliente aceptó tu cotización';
const NEW_REQUEST = 'Nueva solicitud cerca de ti';

const banner = app => app.page.getByRole('status');

test('a new request does not push away news of a quote', async ({
  app,
  post,
  sent: { quote },
  server,
  shop,
}) => {
  await app.openAs(shop, '', { live: true });
  await server.accept(quote);
  await expect(banner(app)).toContainText(ACCEPTED);
  await expect(app.card((await post()).title)).toBeVisible();
  expect(await app.text(NEW_REQUEST).count()).toBe(0);

  await expect(banner(app)).toHaveCount(0);
  await post();
  await expect(banner(app)).toContainText(NEW_REQUEST);
});

test('a new request does not interrupt the pricing of another', async ({
  app,
  page,
  post,
  shop,
}) => {
  await app.openAs(shop, `requests/${(await post()).id}/quote`, { live: true });
  await app.price('Cemento gris').fill('450');
  await page.waitForLoadState('networkidle');
  await app.waitUntilStored((await post()).id);
  expect(await app.text(NEW_REQUEST).count()).toBe(0);
});

test('a banner leaves the buttons clear, and does not offer to open the quote that is open', async ({
  app,
  sent: { quote },
  server,
  shop,
}) => {
  await app.openAs(shop, `quotes/${quote.id}`, { live: true });
  const back = await app.button('Volver').boundingBox();
  const footer = await app.button('Editar').boundingBox();
  await server.accept(quote);
  const [box, words] = await banner(app).evaluate(element => [
    element.getBoundingClientRect().toJSON(),
    element.textContent,
  ]);
  expect(words).toContain(ACCEPTED);
  expect(words).not.toContain('Toca para verla');
  expect(box.top).toBeGreaterThan(back.y + back.height);
  expect(box.bottom).toBeLessThan(footer.y);
});
