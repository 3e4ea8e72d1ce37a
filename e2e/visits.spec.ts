import { REPAIR } from '../apps/server/test/support/client';
import { expect, test, testAlone } from './support/fixtures';
import {
  cameraPhoto,
  DIAGNOSIS,
  diagnosisAt,
  quoteOn,
  windowIn,
  winJob,
} from './support/jobs';

test('a no-show is rescheduled, and a second one is reported with the form filled in', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const request = await post({ siteVisit: true }, REPAIR);
  await app.openAs(shop, `requests/${request.id}/quote`);
  await app.price('mano de obra').fill('500');
  await app.send();
  await app.card(request.title).click();
  await server.accept(await quoteOn(shop, request));
  await expect(app.text('Llama al cliente y acuerden')).toBeVisible();
  await expect(app.button('No se presentó')).toHaveCount(0);

  for (const [opener, hours] of [
    ['Poner horario', '8–10 a.m.'],
    ['Reprogramar', '2–4 p.m.'],
  ]) {
    await app.button(opener).click();
    await app.radio('Mañana').click();
    await app.checkbox(hours).click();
    await app.sheet.getByRole('button', { name: 'Confirmar' }).click();
    await expect(app.sheet).toHaveCount(0);
    await app.button('No se presentó').click();
    await app.inspect('no-show-question');
    await job.confirm('Anotar');
  }
  await app.inspect('record-no-show');
  await app.button('Reportar').click();
  await expect(app.radio('El cliente no responde')).toBeChecked();
  await expect(app.field('Cuéntanos más')).toHaveValue(
    /no se presentó.*2–4\u00a0p\.m\./,
  );
  await job.confirm('Enviar reporte');
  await expect(app.button('Reprogramar')).toHaveCount(0);
  expect(await quoteOn(shop, request)).toMatchObject({
    status: 'disputed',
    visit: { status: 'no_show' },
    report: { reason: 'customer_unreachable' },
  });
});

test('findings cut off midway carry on from the photo that failed, and a lost reply still ends as done', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const request = await post({ siteVisit: true }, REPAIR);
  const quote = await winJob(server, shop, request, DIAGNOSIS);
  await app.openAs(shop, `quotes/${quote.id}`);
  await app.button('Anotar hallazgos').click();
  await app.field('Qué encontraste').fill('Bomba de agua con fuga.');
  await job.attach(...Array(7).fill(await cameraPhoto('tan')));
  await expect(app.sheet).toContainText('6 de 6');
  await job.inSheet('Quitar la foto 1').click();

  let uploads = 0;
  await app.page.route('**/photos', route =>
    ++uploads === 3 ? route.abort() : route.continue(),
  );
  await job.inSheet('Enviar al cliente').click();
  await expect(app.sheet).toContainText('Sin conexión');
  await job.loseReply('**/visit/done');
  await job.confirm('Enviar al cliente');
  await expect(app.text('Bomba de agua con fuga.')).toBeVisible();
  await expect(app.button('Proponer')).toBeEnabled();
  expect(uploads).toBe(6);
  expect((await quoteOn(shop, request)).visit.photos).toHaveLength(5);
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('notes/findings');
});

testAlone(
  'visits head Accepted by day, those still to be recorded first',
  async ({ app, server, shop }) => {
    const book = async (model, offer) =>
      winJob(
        server,
        shop,
        await server.postRequest(
          { vehicle: { ...REPAIR.vehicle, model } },
          REPAIR,
        ),
        offer,
      );
    await book('Hilux', diagnosisAt(windowIn(3, 8)));
    await book('Yaris', diagnosisAt(windowIn(1, 8)));
    await book('Camry', diagnosisAt(windowIn(2, 14)));
    await book('Vitz', DIAGNOSIS);
    await server.advanceClock(
      Math.round((Date.parse(windowIn(2, 9).startsAt) - Date.now()) / 1000),
    );

    await app.openAs(shop, 'quotes?tab=accepted');
    const agenda = app.page.getByTestId('agenda');
    await expect(agenda).toHaveText(
      /Visitas por anotar.*Ayer.*Yaris.*Visitas · Hoy2:00.*Camry.*Visitas · Mañana8:00.*Hilux.*En curso/,
    );
    await expect(agenda.getByRole('button', { name: 'Llamar a' })).toHaveCount(
      3,
    );
    await expect(app.card('Vitz')).toContainText('Falta acordar la visita');
    await app.inspect('my-quotes-visits');
    await app.card('Yaris').click();
    await expect(app.text('El horario ya pasó')).toBeVisible();
  },
);
