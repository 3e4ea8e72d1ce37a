import { CONTACT } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';

// Each test has a town to itself, since a worker's tests share one server.
const LA_VEGA = { lat: 19.22, lng: -70.53 };
const BARAHONA = { lat: 18.21, lng: -71.1 };
const HIGUEY = { lat: 18.62, lng: -68.71 };
const PUERTO_PLATA = { lat: 19.79, lng: -70.69 };

const northOf = (town, km = 0) => ({
  contact: { ...CONTACT, lat: town.lat + km / 111.2, lng: town.lng },
});
const standIn = (app, { lat, lng }) =>
  app.page.context().setGeolocation({ latitude: lat, longitude: lng });

test('check 2: a radius of 5 km and pickup only leave the pickup requests within 5 km', async ({
  app,
  post,
}) => {
  const near = await post({
    ...northOf(LA_VEGA, 4.4),
    fulfilment: ['delivery', 'pickup'],
  });
  const far = await post({ ...northOf(LA_VEGA, 5.6), fulfilment: ['pickup'] });
  const delivered = await post({
    ...northOf(LA_VEGA, 1),
    fulfilment: ['delivery'],
  });
  await standIn(app, LA_VEGA);
  await app.open();
  for (const { title } of [near, far, delivered])
    await expect(app.card(title)).toBeVisible();

  await app.button('Filtros').click();
  for (let km = 10; km > 5; km--)
    await app.button('Un kilómetro menos').click();
  await app.checkbox('Recoger').click();
  await app.inspect('filters');
  await app.button('Aplicar').click();
  await expect(app.card(far.title)).toBeHidden();
  await expect(app.card(delivered.title)).toBeHidden();
  await expect(app.card(near.title)).toContainText('4.4 km');

  await app.page.reload();
  await expect(app.text('La Vega · 5 km')).toBeVisible();
  await expect(app.button('Filtros (1)')).toBeVisible();
});

test('check 11: with no signal the cached feed shows under a banner, and Send offers a retry', async ({
  app,
  server,
  post,
}) => {
  const request = await post();
  await app.openAs(await server.signUp({ balanceDop: 1000 }));
  await app.waitUntilStored(request.id);
  await app.loseSignal();
  await app.page.reload();
  await expect(
    app.text('Sin conexión. Ves lo último que se guardó.'),
  ).toBeVisible();
  await app.inspect('feed-offline');

  await app.card(request.title).click();
  await app.button('Cotizar').click();
  await app.price('Cemento gris').fill('450');
  await app.send();
  await expect(
    app.sheet.getByRole('button', { name: 'Reintentar' }),
  ).toBeVisible();
});

test('an empty feed widens its radius', async ({ app, post }) => {
  const request = await post(northOf(BARAHONA, 15));
  await standIn(app, BARAHONA);
  await app.open();
  await expect(
    app.text('Todavía no hay solicitudes cerca de ti'),
  ).toBeVisible();
  await app.inspect('feed-empty');
  await app.button('Ampliar a 20 km').click();
  await expect(app.card(request.title)).toBeVisible();
});

test('with location denied, a town is found whatever its accents and case', async ({
  app,
  post,
}) => {
  const request = await post(northOf(HIGUEY));
  await app.page.context().clearPermissions();
  await app.open();
  await app.inspect('no-location');
  await app.button('Elegir sector o ciudad').click();
  await app.inspect('places');
  await app.page.getByRole('searchbox').fill('HIGUEY');
  await app.card('Salvaleón de Higüey').click();
  await expect(app.card(request.title)).toBeVisible();
});

test('someone outside the country is offered Santo Domingo in one tap', async ({
  app,
  post,
}) => {
  const request = await post();
  await standIn(app, { lat: 40.71, lng: -74.01 });
  await app.open();
  await expect(app.text('Estás fuera del país')).toBeVisible();
  await app.button('Ver Santo Domingo').click();
  await expect(app.card(request.title)).toBeVisible();
});

test('the feed pages to its end, and a new request appears live once signed in', async ({
  app,
  server,
  post,
}) => {
  const oldest = await post({
    ...northOf(PUERTO_PLATA),
    title: 'La más antigua',
  });
  for (let count = 0; count < 30; count++) await post(northOf(PUERTO_PLATA));
  await standIn(app, PUERTO_PLATA);
  await app.openAs(await server.signUp(PUERTO_PLATA), '', { live: true });

  const fresh = await post({ ...northOf(PUERTO_PLATA), title: 'La más nueva' });
  await expect(app.text('Nueva solicitud cerca de ti')).toBeVisible();
  await expect(app.card(fresh.title)).toBeInViewport();
  await app.page.mouse.move(100, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.card(oldest.title)).toBeVisible({ timeout: 500 });
  }).toPass();
});
