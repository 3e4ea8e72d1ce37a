import { linesFor, REPAIR } from '../apps/server/test/support/client';
import { expect, test } from './support/fixtures';
import { diagnosisAt, windowIn, winJob } from './support/jobs';
import { scaleText } from './support/largeText';

const LONG_ITEM =
  'Tubo de polipropileno termofusión 3/4 × 19 pies, agua caliente';
const LONG_LIST = {
  title: 'Materiales para la ampliación del segundo nivel y la marquesina',
  fulfilment: ['delivery', 'pickup'],
  items: [
    { name: LONG_ITEM, quantity: 1250, unit: 'unidades' },
    { name: 'Impermeabilizante elastomérico', quantity: 12.5, unit: 'cubetas' },
  ],
};

/** Runs in the page: whatever sticks out at the side, and controls too small for a thumb. */
function findMisfits() {
  const controls =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';
  return [...document.querySelectorAll(`${controls}, [dir=auto]`)].flatMap(
    element => {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0 || element.closest('[aria-hidden=true]')) return [];
      const name = element.ariaLabel ?? element.textContent;
      if (left < -1 || right > innerWidth + 1) return `overflows: ${name}`;
      const isSmall = Math.round(Math.min(width, height)) < 44;
      return isSmall && element.matches(controls) ? `too small: ${name}` : [];
    },
  );
}

/** Runs in the page: words and amounts that are split over two lines. */
function findSplitWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const split = [];
  while (texts.nextNode()) {
    const text = texts.currentNode;
    for (const { 0: word, index } of text.data.matchAll(
      /RD\$[\d,]+\.\d\d|\p{L}+/gu,
    )) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) split.push(word);
    }
  }
  return split;
}

test.use({ viewport: { width: 320, height: 640 } });

async function expectScreensToFit(app, server) {
  const shop = await server.signUp({
    balanceDop: 20_000,
    businessName: 'Ferretería y Centro de Terminaciones Hermanos Rodríguez SRL',
  });
  for (let more = 0; more < 3; more++) await server.topUp(shop, 20_000);
  const [open, sold] = [
    await server.postRequest(LONG_LIST),
    await server.postRequest(LONG_LIST),
  ];
  const repair = await server.postRequest({ siteVisit: true }, REPAIR);
  const job = await winJob(
    server,
    shop,
    await server.postRequest({ siteVisit: true }, REPAIR),
    diagnosisAt(windowIn(1, 10)),
  );
  const order = await winJob(
    server,
    shop,
    sold,
    { lines: linesFor(sold, 987.65, null), deliveryFeeDop: 12_500 },
    { fulfilment: 'delivery' },
  );

  async function expectToFit(screen, words) {
    await expect(app.text(words).first()).toBeVisible();
    await expect.soft
      .poll(() => app.page.evaluate(findMisfits), { message: screen })
      .toEqual([]);
    expect.soft(await app.page.evaluate(findSplitWords), screen).toEqual([]);
  }

  await app.openAs(shop, 'profile');
  await app.radio('English').click();
  await app.waitUntilStored('\\"en\\"');
  for (const [path, words] of [
    ['', LONG_LIST.title],
    [`requests/${open.id}`, LONG_ITEM],
    [`requests/${repair.id}/quote`, 'Diagnosis first'],
    ['quotes?tab=accepted', 'RD$1,247,062.50'],
    [`quotes/${order.id}`, 'Commission charged'],
    [`quotes/${order.id}/items?picking=true`, LONG_ITEM],
    [`quotes/${job.id}`, 'Record findings'],
    ['wallet', '5% of RD$1,247,062.50'],
    ['top-up', 'Pay by card'],
    ['notifications', 'The customer accepted'],
    ['profile', 'Hermanos'],
    ['profile/business', 'Kind of business'],
    ['profile/referrals', 'Your code'],
    [`requests/${open.id}/quote`, LONG_ITEM],
  ]) {
    await app.open(path);
    await expectToFit(path, words);
  }

  await app.field(`Price of ${LONG_ITEM}`).fill('9876.54');
  await app.button('Impermeabilizante elastomérico is not in stock').click();
  await expectToFit('priced list', 'RD$12,345,675.00');
  await app.button('Review and send').click();
  await expectToFit('confirm send', 'Your balance goes to');
}

test('long names and millions fit 320 px in English, with every control 44 px or more', ({
  app,
  server,
}) => expectScreensToFit(app, server));

test('they also fit with text at 200%', async ({ app, server }) => {
  await scaleText(app.page, 2);
  await expectScreensToFit(app, server);
  await expect(app.text('Your balance goes to')).toHaveCSS('font-size', '28px');
});

test('with text at 200%, a pinned error leaves half the screen to the list', async ({
  app,
  page,
  post,
}) => {
  await scaleText(page, 2);
  await app.open(`requests/${(await post()).id}/quote`);
  await app.price('Cemento gris').fill('1.500');
  await app.button('Revisar y enviar').click();
  await expect(app.text('Hay un precio que no entendemos')).toBeVisible();
  const list = await page.getByRole('main').boundingBox();
  expect(list.height).toBeGreaterThan(300);
  const row = await page.getByTestId('price-row').boundingBox();
  const more = await app.button('Más opciones de Cemento gris').boundingBox();
  expect(more.x + more.width).toBeLessThanOrEqual(row.x + row.width);
});

test('long names wrap in their fields', async ({ app, job, post }) => {
  async function expectToWrap(label) {
    const field = app.field(label);
    await field.fill('Desabolladura y Pintura\nHermanos Gómez');
    await expect(field).toHaveValue('Desabolladura y Pintura Hermanos Gómez');
    const hidden = await field.evaluate(box => [
      box.scrollWidth - box.clientWidth,
      box.scrollHeight - box.clientHeight,
    ]);
    expect(hidden, label).toEqual([0, 0]);
  }

  await app.open(`requests/${(await post({}, REPAIR)).id}/quote`);
  await expectToWrap('Tarea 1');
  await app.price('mano de obra').fill('500');
  await app.button('Agregar pieza o material').click();
  await expectToWrap('Pieza o material');
  await app.field('Precio por unidad').fill('900');
  await app.inspect('add-part');
  await job.confirm('Agregar');
  await app.card('Más opciones de').click();
  await expectToWrap('Marca (opcional)');
  await job.confirm('Listo');
  await app.send();
  await expectToWrap('Nombre del negocio');
});
