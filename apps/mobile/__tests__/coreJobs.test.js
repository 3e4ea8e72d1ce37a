import { screen, waitFor } from '@testing-library/react-native';
import { REPAIR } from '../../server/test/support/client';
import {
  open,
  post,
  see,
  send,
  server,
  signUp,
  tap,
  type,
} from './support/phone';

const onlyQuoteOn = async request => {
  const { items } = await server.customer.get(
    `/customer/requests/${request.id}/quotes`,
  );
  expect(items).toHaveLength(1);
  return items[0];
};

test('a visitor sends a partial quote from the feed, signing up on the way', async () => {
  const request = await post({
    items: [
      { name: 'Cemento gris', quantity: 10, unit: 'fundas' },
      { name: 'Arena lavada', quantity: 1.5, unit: 'metros' },
      { name: 'Block de 6', quantity: 600, unit: 'unidades' },
    ],
  });
  await open();
  await tap(new RegExp(request.title));
  await tap('Cotizar');
  await type('Precio de Cemento gris', '450');
  await type('Precio de Arena lavada', '100,35');
  await tap('No tengo Block de 6');
  expect(screen.getByTestId('editor-footer')).toHaveTextContent(
    'Parcial3 de 3 respondidosRD$4,650.53',
  );

  await send();
  await signUp();

  await see('Enviada');
  expect(await onlyQuoteOn(request)).toMatchObject({
    totalDop: 4650.53,
    partial: true,
    lines: [
      { unitPriceDop: 450 },
      { unitPriceDop: 100.35 },
      { unitPriceDop: null, inStock: false },
    ],
  });
});

test('a repair shop quotes a visit, adds work after it, and is charged at each approval', async () => {
  const request = await post({ siteVisit: true }, REPAIR);
  const shop = await server.signUp({ category: 'repair', balanceDop: 1000 });
  await open({ link: `requests/${request.id}/quote`, as: shop });
  await tap('Precio firme', 'radio');
  await type('Precio de mano de obra', '9,500');
  await type('Costo de la visita', '500');
  await tap('Agregar un horario');
  await tap('Mañana', 'radio');
  await tap('8–10 a.m.', 'checkbox');
  await tap('Listo');
  await send();
  await see('Enviada');
  expect(await shop.balance()).toBe(1000);

  await server.accept(await onlyQuoteOn(request), { windowIndex: 0 });
  await tap(/El cliente aceptó tu cotización/);
  await see('Calle Ejemplo 12, Piantini');
  await see(/8–10 a\.m\./);
  await see('Comisión cobrada');
  expect(await shop.balance()).toBe(500);

  await tap('Anotar hallazgos');
  await type('Qué encontraste', 'Los discos están gastados.');
  await tap('Enviar al cliente');
  await see('Realizada');

  await tap('Proponer');
  await type('Qué hay que hacer', 'Rectificar discos');
  await type('Precio de mano de obra', '2000');
  await send();
  await see('Por aprobar');
  const { extras } = await onlyQuoteOn(request);
  await server.customer.post(`/customer/extras/${extras[0].id}/approve`);
  await see('Aprobado');
  expect(await shop.balance()).toBe(400);

  await tap('Completar');
  await see('¿Marcar como completado?');
  await tap('Completar');
  await see('Completada');
  expect(await onlyQuoteOn(request)).toMatchObject({
    status: 'completed',
    jobTotalDop: 12_000,
    visit: { findings: 'Los discos están gastados.' },
  });
});

test('with no balance, a top-up on the payment page leads back to the draft', async () => {
  const request = await post();
  const shop = await server.signUp();
  await open({ link: `requests/${request.id}/quote`, as: shop });
  await type('Precio de Cemento gris', '10000');
  await send();
  await tap('Recargar RD$500.00');
  await screen.findByDisplayValue('500.00');
  await tap('Pagar con tarjeta');

  const { source } = await waitFor(
    () => screen.UNSAFE_getByType('WebView').props,
  );
  await server.anyone.post(source.uri.replace(server.url, ''), {
    outcome: 'succeeded',
  });

  await tap('Volver a mi cotización');
  await tap('Enviar');
  await see('Enviada');
  expect((await onlyQuoteOn(request)).totalDop).toBe(10_000);
  expect(await shop.balance()).toBe(500);
});
