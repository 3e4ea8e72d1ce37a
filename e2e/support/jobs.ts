import { expect } from '@playwright/test';
import sharp from 'sharp';
import { linesFor } from '../../apps/server/test/support/client';
import { dayOf, daysAfter, instantOn } from '../../packages/domain/src/days';

export const LABOUR = 'mano de obra';

/** A two-hour window, in Dominican time. */
export function windowIn(days, hour) {
  const day = daysAfter(dayOf(new Date()), days);
  return {
    startsAt: instantOn(day, hour).toISOString(),
    endsAt: instantOn(day, hour + 2).toISOString(),
  };
}

export const DIAGNOSIS = {
  basis: 'diagnosis',
  labourDop: 500,
  visitFeeDop: 300,
};

export const diagnosisAt = window => ({
  ...DIAGNOSIS,
  visit: { place: 'customer', windows: [window] },
});

export const sendPrices = (shop, request, ...prices) =>
  shop.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, ...prices),
  });

export async function winJob(server, shop, request, offer, choices = {}) {
  const quote = await shop.post('/quotes', { requestId: request.id, ...offer });
  await server.accept(quote, {
    ...(offer.visit?.windows.length && { windowIndex: 0 }),
    ...choices,
  });
  return quote;
}

/** The shop's one quote on a request, if it has any. A second fails the test. */
export async function quoteOn(shop, request) {
  const { items } = await shop.get(`/quotes?requestId=${request.id}`);
  expect(items.length).toBeLessThan(2);
  return items[0];
}

/** As large as a phone's camera makes them. */
export const cameraPhoto = async background => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({
    create: { width: 2000, height: 1500, channels: 3, background },
  })
    .jpeg()
    .toBuffer(),
});

/** What a person does on a quote's screen. */
export function jobScreen(app) {
  const { page, sheet } = app;
  const inSheet = name => sheet.getByRole('button', { name, exact: true });
  return {
    inSheet,
    money: page.getByTestId('money').filter({ visible: true }),
    events: page.getByTestId('event').filter({ visible: true }),

    async confirm(name) {
      await inSheet(name).click();
      await expect(sheet).toHaveCount(0);
    },

    async attach(...files) {
      const chooser = page.waitForEvent('filechooser');
      await inSheet('Elegir foto').click();
      await (await chooser).setFiles(files);
    },

    async addPart(name, quantity, price) {
      await app.button('Agregar pieza o material').click();
      await app.field('Pieza o material').fill(name);
      await app.field('Cantidad').fill(quantity);
      await app.field('Precio por unidad').fill(price);
      await this.confirm('Agregar');
    },

    async share(name) {
      await page
        .context()
        .grantPermissions(['clipboard-read', 'clipboard-write']);
      await app.button(name).click();
      await expect(app.text('Texto copiado')).toBeVisible();
      return page.evaluate(() => navigator.clipboard.readText());
    },

    /** The next call to this address reaches the server, and its reply never comes back. */
    loseReply: address =>
      page.route(
        address,
        async route => {
          await route.fetch();
          await route.abort('connectionreset');
        },
        { times: 1 },
      ),
  };
}
