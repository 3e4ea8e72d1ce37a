import { beforeAll, expect, test } from 'vitest';
import { linesFor, MATERIALS, REPAIR } from './support/client';
import { shareServer } from './support/scenes';
import { asUpload, blankImage } from './support/uploads';

const server = shareServer();
let shop;
beforeAll(async () => {
  shop = await server.signUp({ balanceDop: 5000 });
  await server.ops.patch('/ops/settings', { commissionPercent: 0.01 });
});

const several = (length, make) =>
  Array.from({ length }, (_, index) => make(`n${index}`));
const item = (name, quantity = 1) => ({ name, quantity, unit: 'caja' });
const postItems = items =>
  server.customer.attempt('POST', '/customer/requests', {
    ...MATERIALS,
    items,
  });
async function quoteRepair(offer) {
  const { id } = await server.postRequest({}, REPAIR);
  return shop.attempt('POST', '/quotes', { requestId: id, ...offer });
}
const addItems = count => {
  const addedItems = several(count, id => ({ id, ...item(id) }));
  const lines = linesFor({ items: addedItems }, ...addedItems.map(() => 1));
  return quoteRepair({ addedItems, lines });
};
const addTasks = count =>
  quoteRepair({
    labourTasks: several(count, name => ({ name, amountDop: 1 })),
  });
const upload = bytes => shop.attempt('POST', '/photos', asUpload(bytes));

test.for([
  ['items in a request', 500, 501, count => postItems(several(count, item))],
  ['added items', 100, 101, addItems],
  ['labour tasks', 50, 51, addTasks],
  [
    'the smallest quantity',
    0.001,
    0,
    quantity => postItems([item('Clavo', quantity)]),
  ],
  [
    'the largest quantity',
    1e6,
    1e6 + 0.001,
    quantity => postItems([item('Clavo', quantity)]),
  ],
  ['a price', 5e7, 5e7 + 1, labourDop => quoteRepair({ labourDop })],
  [
    'a total',
    5e7,
    5e7 + 1,
    total => quoteRepair({ labourDop: total - 9, visitFeeDop: 9 }),
  ],
  ['a page', 100, 101, limit => shop.attempt('GET', `/quotes?limit=${limit}`)],
])(
  'the limit on %s is reachable, and named when passed',
  async ([, limit, beyond, attempt]) => {
    expect((await attempt(limit)).body.error).toBeUndefined();
    const { status, body } = await attempt(beyond);
    expect(status).toBe(422);
    expect(body.error.message).toContain(String(limit));
  },
);

test('a body or a photo that is too large gets 413', async () => {
  for (const { status, body } of [
    await shop.attempt('POST', '/quotes', { note: 'x'.repeat(512 * 1024) }),
    await upload(Buffer.alloc(5 * 1024 * 1024 + 1)),
  ]) {
    expect(status).toBe(413);
    expect(body.error.message).toMatch(/512 KB.*5 MB/);
  }
});

test('a photo is a JPEG, PNG or WebP of a sane size, whatever it claims to be', async () => {
  for (const format of ['jpeg', 'png', 'webp'])
    expect(
      (await upload(await blankImage().toFormat(format).toBuffer())).status,
    ).toBe(201);
  for (const bytes of [
    '',
    'not an image',
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    await blankImage().gif().toBuffer(),
    (await blankImage().jpeg().toBuffer()).subarray(0, 100),
    await blankImage(8000, 8000).png().toBuffer(),
  ])
    expect((await upload(bytes)).body.error.code).toBe('bad_photo');
});
