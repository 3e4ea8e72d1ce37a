import { expect, test } from 'vitest';
import { shareServer } from './support/scenes';

const server = shareServer();

test.each([
  ['Pagar con tarjeta de prueba', 'Pago aprobado', 1250.5],
  ['Pagar con tarjeta rechazada', 'Tarjeta rechazada', 0],
])('the payment page: %s', async (button, answer, balance) => {
  const provider = await server.signUp();
  const { paymentUrl } = await provider.post('/wallet/topups', {
    amountDop: 1250.5,
  });
  const page = await (await fetch(paymentUrl)).text();
  expect(page).toContain('RD$1,250.50');

  const form = page.split('<form').find(html => html.includes(button));
  const paid = await fetch(server.url + form.match(/action="(.*?)"/)[1], {
    method: 'POST',
    body: new URLSearchParams(),
  });
  expect(await paid.text()).toContain(answer);
  expect(await provider.balance()).toBe(balance);
});
