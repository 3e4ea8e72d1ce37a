import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MATERIALS } from './support/client';
import { DAY, shareServer, tryGet, tryPost } from './support/scenes';
import { asUpload, blankImage, uploadPhoto } from './support/uploads';

const server = shareServer();

test.each(['jpeg', 'png', 'webp'])(
  'a %s loses its metadata, and is turned upright and shrunk',
  async format => {
    const original = await blankImage(2000, 100)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Artist: 'Cliente de ejemplo' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 28/1 16/1' },
      })
      .toFormat(format)
      .toBuffer();
    expect(original.includes('Cliente de ejemplo')).toBe(true);
    const { url } = await server.customer.post(
      '/customer/photos',
      asUpload(original),
    );
    const { photos } = await server.postRequest({ photos: [url] });
    const served = await server.anyone.get(photos[0]);
    const { exif, width, height } = await sharp(served).metadata();
    expect([exif, width, height]).toEqual([undefined, 80, 1600]);
    expect(served.includes('Cliente de ejemplo')).toBe(false);
  },
);

test("a visit's photo is for the two parties and operations, and a report's is not for the customer", async () => {
  const deal = await server.wonDiagnosis();
  const [ofVisit, ofReport] = [
    await uploadPhoto(deal.provider),
    await uploadPhoto(deal.provider),
  ];
  await deal.act('visit/done', { findings: 'Discos', photos: [ofVisit] });
  await deal.report({ photoUrl: ofReport });
  const viewers = [
    deal.provider,
    server.ops,
    server.customer,
    await server.signUp(),
    server.anyone,
  ];
  const accessTo = url =>
    Promise.all(viewers.map(viewer => tryGet(viewer, url)));
  expect(await accessTo(ofVisit)).toEqual([
    '200',
    '200',
    '200',
    '404 not_found',
    '401 unauthorized',
  ]);
  expect(await accessTo(ofReport)).toEqual([
    '200',
    '200',
    '404 not_found',
    '404 not_found',
    '401 unauthorized',
  ]);
});

test("a request's photo may be cached, and a provider's may not", async () => {
  const provider = await server.signUp();
  const cachingOf = async url =>
    (await provider.attempt('GET', url)).headers.get('cache-control');
  expect([
    await cachingOf(await uploadPhoto(server.customer, '/customer/photos')),
    await cachingOf(await uploadPhoto(provider)),
  ]).toEqual(['public, max-age=31536000, immutable', 'no-store']);
});

test("only one's own uploads can be attached, six at most", async () => {
  const deal = await server.wonDiagnosis();
  const [own, foreign] = [
    await uploadPhoto(deal.provider),
    await uploadPhoto(await server.signUp()),
  ];
  const attach = photos =>
    deal.attempt('visit/done', { findings: 'Discos', photos });
  expect(await attach([foreign])).toBe('422 photos unknown_photo');
  expect(await attach(['foto.jpg'])).toBe('422 photos unknown_photo');
  expect(await attach(Array(7).fill(own))).toBe('422 photos too_big');
  expect(
    await tryPost(server.customer, '/customer/requests', {
      ...MATERIALS,
      photos: [own],
    }),
  ).toBe('422 photos unknown_photo');
  expect(await attach([own])).toBe('200');
});

test('an upload that is never attached is dropped after a week', async () => {
  const [used, unused] = [
    await uploadPhoto(server.customer, '/customer/photos'),
    await uploadPhoto(server.customer, '/customer/photos'),
  ];
  await server.postRequest({ photos: [used] });
  await server.advanceClock(8 * DAY);
  expect([
    await tryGet(server.anyone, used),
    await tryGet(server.anyone, unused),
  ]).toEqual(['200', '404 not_found']);
});
