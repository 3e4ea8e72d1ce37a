import { REPAIR } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';

test('the space bar presses a radio, a checkbox and a button once each', async ({
  app,
  post,
}) => {
  const request = await post({ siteVisit: true }, REPAIR);
  await app.open(`requests/${request.id}/quote`);
  await app.radio('Precio firme').press('Space');
  await expect(app.radio('Precio firme')).toBeChecked();

  await app.field('Costo de la visita').fill('300');
  const credited = app.checkbox('Se descuenta si hace la reparación');
  await credited.press('Space');
  await expect(credited).toBeChecked();
  await credited.press('Space');
  await expect(credited).not.toBeChecked();

  await app.button('Otra tarea').press('Space');
  await expect(app.field('Tarea 2')).toBeVisible();
  await expect(app.field('Tarea 3')).toHaveCount(0);
});
