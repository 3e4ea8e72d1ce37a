import { REPAIR } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';
import { LABOUR, windowIn, winJob } from './support/jobs';

test('a quote starts from an earlier one, and a time that clashes is pointed out', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const earlier = await post({}, REPAIR);
  await winJob(server, shop, earlier, {
    labourTasks: [
      { name: 'Cambiar pastillas', amountDop: 900 },
      { name: 'Purgar frenos', amountDop: 400 },
    ],
    addedItems: [
      { id: 'pads', name: 'Pastillas', quantity: 2, unit: 'juegos' },
    ],
    lines: [{ itemId: 'pads', inStock: true, unitPriceDop: 1200 }],
    visitFeeDop: 300,
    visit: { place: 'shop', windows: [windowIn(1, 8)] },
  });
  const request = await post({}, REPAIR);
  await app.openAs(shop, `requests/${request.id}/quote`);
  await app.button('Partir de una cotización anterior').click();
  await app.inspect('earlier-quotes');
  await app.sheet.getByRole('button', { name: earlier.title }).click();
  await expect(app.field('Tarea 2')).toHaveValue('Purgar frenos');
  await expect(app.editorFooter).toContainText('RD$4,000.00');

  await app.button('Agregar un horario').click();
  await app.radio('Mañana').click();
  await expect(app.sheet).toContainText(
    `Choca con otra visita: ${earlier.title}`,
  );
  await app.checkbox('8–10 a.m.').click();
  await job.confirm('Listo');
  await expect(
    app.text(`Choca con otra visita: ${earlier.title}`),
  ).toBeVisible();
  await app.inspect('clash');
  await app.send();
  await expect(app.card(request.title)).toContainText('RD$4,000.00');
});

test('the confirmation names the warranty, the days and a credited visit fee', async ({
  app,
  job,
  post,
}) => {
  const request = await post({ siteVisit: true }, REPAIR);
  await app.open(`requests/${request.id}/quote`);
  await app.price(LABOUR).fill('500');
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText('Garantía de 30 días');
  await job.confirm('Editar');

  await app.field('Costo de la visita').fill('300');
  await app.checkbox('Se descuenta si hace la reparación').click();
  await app.button('Días de trabajo: más').click();
  for (let step = 0; step < 3; step++)
    await app.button('Garantía: menos').click();
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText(
    'Su costo se descuenta de la reparación',
  );
  await expect(app.sheet).toContainText('Trabajo de 1 día · Sin garantía');
});

test('an added part shows at once, with the button that adds the next', async ({
  app,
  job,
  page,
  post,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(`requests/${(await post({}, REPAIR)).id}/quote`);
  for (let number = 1; number <= 11; number++) {
    if (number === 11) await page.getByLabel('Buscar').fill('Bujía 2');
    await job.addPart(`Bujía ${number}`, '1', '450');
    await expect(app.price(`Bujía ${number}`)).toBeInViewport({ ratio: 1 });
    await expect(app.button('Agregar pieza o material')).toBeInViewport();
    if (number === 2) await app.inspect('part-added');
  }
});
