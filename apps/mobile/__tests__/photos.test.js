import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { linesFor } from '../../server/test/support/client';
import { ReportSheet } from '../src/components/job/ReportSheet';
import { holdPhoto, keepPhotosNamedIn } from '../src/services/photoFile';
import { gone, onIos, open, post, see, server, tap } from './support/phone';

function mockShrunkPhoto() {
  const file = new File(Paths.cache, 'shrunk.jpg');
  file.write('a photo');
  return { uri: file.uri };
}

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({
    assets: [{ uri: 'file:///camera.jpg' }],
  })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => mockShrunkPhoto(), release() {} };
  return {
    SaveFormat: {},
    ImageManipulator: {
      manipulate: () => ({ renderAsync: async () => image, release() {} }),
    },
  };
});

async function photographForReport() {
  const request = await post();
  const shop = await server.signUp({ balanceDop: 1000 });
  const quote = await shop.post('/quotes', {
    requestId: request.id,
    lines: linesFor(request, 100),
  });
  await server.accept(quote);
  await open({ link: `quotes/${quote.id}`, as: shop });
  await tap(/^Reportar/);
  await tap('Tomar foto');
  return quote;
}

test('an unsent photo outlives a killed app and an emptied cache', async () => {
  const quote = await photographForReport();
  await screen.findByLabelText('Quitar la foto 1');

  for (const file of new Directory(Paths.cache).list()) file.delete();
  await open({ link: `quotes/${quote.id}` });
  await tap(/^Reportar/);
  await screen.findByLabelText('Quitar la foto 1');
  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  expect(await new File(uri).text()).toBe('a photo');
});

test('a sheet stays while the camera is over it, even if its job is cancelled', async () => {
  let leaveCamera;
  launchCamera.mockReturnValueOnce(
    new Promise(resolve => (leaveCamera = resolve)),
  );
  const { requestId } = await photographForReport();
  await server.customer.post(`/customer/requests/${requestId}/cancel`);
  await gone('Calle Ejemplo 12, Piantini');
  expect(screen.UNSAFE_getByType(ReportSheet).props.visible).toBe(true);

  leaveCamera({ didCancel: true });
  await tap('Cerrar');
  await gone('Tomar foto');
});

onIos('a camera closed with no photo points to its permission', async () => {
  launchCamera.mockResolvedValueOnce({ didCancel: true });
  await photographForReport();
  await see(/Si la cámara se veía negra/);

  await tap('Tomar foto');
  await screen.findByLabelText('Quitar la foto 1');
  await gone(/Si la cámara se veía negra/);
});

test('a photo that no form holds is deleted', () => {
  const [held, sent] = ['held', 'sent'].map(id =>
    holdPhoto(id, mockShrunkPhoto()),
  );
  keepPhotosNamedIn({ 'findings:1:photos': [held] });
  expect(new File(held.uri).exists).toBe(true);
  expect(new File(sent.uri).exists).toBe(false);
});
