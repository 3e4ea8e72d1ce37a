import { expect, test } from './support/fixtures';

test('a sheet pulled down by its title closes', async ({ app }) => {
  await app.open();
  await app.page.getByRole('button', { name: /^Filtros/ }).click();
  const title = app.sheet.getByRole('heading', { name: 'Filtros' });
  await title.hover();
  const { x, y } = await title.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + 40, y + 250, { steps: 10 });
  await app.page.mouse.up();
  await expect(app.sheet).toHaveCount(0);
});

test('after the phone is turned, a tap beside a sheet still closes it', async ({
  app,
}) => {
  await app.open();
  await app.page.getByRole('button', { name: /^Filtros/ }).click();
  await app.page.setViewportSize({ width: 900, height: 400 });
  await app.button('Aplicar').hover();
  await app.page.mouse.click(880, 200);
  await expect(app.sheet).toHaveCount(0);
});
