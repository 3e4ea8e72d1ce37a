import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { PIANTINI } from '../../apps/server/test/support/client';

/** Runs in the page. Axe lets a tab stop with no role pass; only what scrolls may be one. */
function findRolelessStops() {
  return [...document.querySelectorAll('div[tabindex="0"]:not([role])')]
    .filter(
      stop =>
        stop.checkVisibility() && getComputedStyle(stop).overflowY !== 'auto',
    )
    .map(stop => stop.outerHTML.slice(0, 300));
}

/** What a person does with the app. Screens under the top one stay in the page, so only what shows is found. */
export async function phoneApp(page, server) {
  const context = page.context();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: PIANTINI.lat,
    longitude: PIANTINI.lng,
  });

  const byRole = role => name => page.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const field = byRole('textbox');
  const text = words => page.getByText(words).filter({ visible: true });
  const sheet = page.getByRole('dialog');
  const isApiCall = url => !url.pathname.startsWith('/app');

  return {
    page,
    button,
    field,
    text,
    sheet,
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    tab: name => page.getByRole('tab', { name }),
    card: title => page.getByRole('button', { name: title }).first(),
    price: itemName => field(`Precio de ${itemName}`),
    editorFooter: page.getByTestId('editor-footer'),

    open: (path = '') => page.goto(`${server.url}/app/${path}`),

    /** Opens the app with a session that the API made. `live` waits until its socket is connected. */
    async openAs(provider, path = '', { live = false } = {}) {
      await page.goto(`${server.url}/health`);
      await page.evaluate(
        token => localStorage.setItem('cotiza.session', token),
        provider.token,
      );
      const connected =
        live &&
        page
          .waitForEvent('websocket')
          .then(socket =>
            socket.waitForEvent('framereceived', ({ payload }) =>
              payload.startsWith('40'),
            ),
          );
      await page.goto(`${server.url}/app/${path}`);
      await connected;
    },

    /** Waits until the phone's storage holds each of these texts. */
    waitUntilStored: (...texts) =>
      page.waitForFunction(
        wanted =>
          wanted.every(one =>
            JSON.stringify({ ...localStorage }).includes(one),
          ),
        texts,
      ),

    async send() {
      await button('Revisar y enviar').click();
      await sheet.getByRole('button', { name: 'Enviar', exact: true }).click();
    },

    async enterCode(phone) {
      await expect(field('Código de 6 dígitos')).toBeAttached();
      const { code } = await server.anyone.get(
        `/demo/sms/${encodeURIComponent(phone)}`,
      );
      await field('Código de 6 dígitos').fill(code);
    },

    /** As on a phone with no signal: the app's own files are still there. */
    loseSignal: () =>
      page.route(isApiCall, route => route.abort('internetdisconnected')),
    regainSignal: () => page.unroute(isApiCall),

    /** Fails on any serious fault of access. With SCREENSHOTS set to a folder, also saves a picture there. */
    async inspect(name) {
      await page.evaluate(() => document.fonts.ready);
      // Text that is still fading in would be measured at the wrong contrast.
      await page.waitForTimeout(400);
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}.png`,
        });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`,
          ),
          name,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(findRolelessStops), name).toEqual([]);
    },
  };
}
