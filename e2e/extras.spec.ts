import { REPAIR } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';
import {
  DIAGNOSIS,
  diagnosisAt,
  quoteOn,
  windowIn,
  winJob,
} from './support/jobs';
import { isQuotesCall, loseReplies } from './support/lostReplies';

test('with the fee not credited, an extra of 12,000 makes a job of 12,800 and a further 590', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const request = await post({ siteVisit: true }, REPAIR);
  const quote = await winJob(server, shop, request, DIAGNOSIS);
  await shop.post(`/quotes/${quote.id}/visit/done`, {
    findings: 'Discos rayados.',
  });
  await app.openAs(shop, `quotes/${quote.id}`);
  await app.button('Proponer').click();
  await app.button('Revisar y enviar').click();
  await expect(app.page.getByRole('alert')).toHaveText(
    'Qué hay que hacer: Falta este dato.',
  );
  await app.field('Qué hay que hacer').fill('Discos nuevos');
  await app.price('mano de obra').fill('12000');
  await app.button('Volver').click();
  await app.button('Seguir borrador').click();
  await app.button('Revisar y enviar').click();
  await expect(app.sheet).toContainText('RD$590.00');
  await app.inspect('extra-confirm');
  await job.confirm('Enviar');
  const [extra] = (await quoteOn(shop, request)).extras;
  await server.customer.post(`/customer/extras/${extra.id}/approve`);
  await expect(job.money).toContainText(
    'Comisión cobradaRD$640.00Total del trabajoRD$12,800.00',
  );

  await server.customer.post(`/customer/requests/${request.id}/cancel`);
  await expect(job.money).toContainText('Comisión devueltaRD$640.00');
  await expect(app.text('(809) 555-0142')).toHaveCount(0);
  await expect(app.button('Completar')).toHaveCount(0);
  await app.inspect('record-cancelled');
});

test('extras stop at five, can be withdrawn, and completing says what it ends', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const request = await post({}, REPAIR);
  const quote = await winJob(server, shop, request, {
    ...diagnosisAt(windowIn(2, 8)),
    basis: 'firm',
  });
  for (const title of ['Aceite', 'Bujías', 'Correa', 'Filtro', 'Gomas'])
    await shop.post(`/quotes/${quote.id}/extras`, { title, labourDop: 100 });
  await app.openAs(shop, `quotes/${quote.id}`);
  await expect(app.button('Proponer')).toBeDisabled();
  await expect(app.text('Ya hay 5 adicionales')).toBeVisible();
  await app.card('Correa').click();
  await app.button('Retirar adicional').click();
  await app.inspect('withdraw-extra-question');
  await job.loseReply('**/extras/*/withdraw');
  await job.confirm('Retirar');
  await expect(app.card('Correa')).toContainText('Retirado');
  await expect(app.button('Proponer')).toBeEnabled();

  await app.button('Completar').click();
  await expect(app.sheet).toContainText(
    'Se retiran los 4 adicionales por aprobar: Aceite, Bujías, Filtro, Gomas.',
  );
  await expect(app.sheet).toContainText('Se cancela la visita');
  await app.inspect('complete-question');
  await job.loseReply('**/quotes/*/complete');
  await job.confirm('Completar');
  await expect(app.card('Gomas')).toContainText('Retirado');
  await expect(app.text('Falta que el cliente confirme')).toBeVisible();
});

test('an extra changed after a lost reply is not proposed twice without a warning', async ({
  app,
  job,
  post,
  server,
  shop,
}) => {
  const quote = await winJob(server, shop, await post({}, REPAIR), {
    labourDop: 2000,
  });
  await app.openAs(shop, `quotes/${quote.id}`);
  await app.button('Proponer').click();
  await app.field('Qué hay que hacer').fill('Cambiar discos');
  await app.field('Precio de mano de obra').fill('3000');
  await loseReplies(app.page, { lookupsWork: false });
  await app.send();
  await expect(app.sheet).toContainText('no pudimos confirmar el envío');
  await app.page.unroute(isQuotesCall);
  await job.confirm('Editar');
  await app.field('Precio de mano de obra').fill('3500');
  await app.send();
  await expect(app.sheet).toContainText('El envío anterior sí le llegó');
  expect((await shop.get(`/quotes/${quote.id}`)).extras).toMatchObject([
    { totalDop: 3000 },
  ]);
});

test('an extra that did not get through is not mistaken for an earlier one just like it', async ({
  app,
  post,
  server,
  shop,
}) => {
  const request = await post({}, REPAIR);
  const quote = await winJob(server, shop, request, { labourDop: 500 });
  await shop.post(`/quotes/${quote.id}/extras`, {
    title: 'Otra goma',
    labourDop: 900,
  });
  await app.openAs(
    shop,
    `requests/${request.id}/quote?quoteId=${quote.id}&purpose=extra`,
  );
  await app.field('Qué hay que hacer').fill('Otra goma');
  await app.price('mano de obra').fill('900');
  await app.page.route('**/extras', route => route.abort());
  await app.send();
  await expect(app.sheet).toContainText('no pudimos confirmar el envío');
});
