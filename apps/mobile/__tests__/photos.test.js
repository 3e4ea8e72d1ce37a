import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { linesFor } from '../../server/test/support/client';
import { holdPhoto, keepPhotosNamedIn } from '../src/services/photoFile';
import { open, post, server, tap } from './support/phone';

function mockShrunkPhoto() {
  const file = new File(Paths.cache, 'shrunk.jpg');
  file.write('a photo');
  return { uri: file.uri };
}

jest.mock('react-native-image-picker', () => ({
  launchCamera: async () => ({ assets: [{ uri: 'file:///camera.jpg' }] }),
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

test('an unsent photo outlives a killed app and an emptied cache', async () => {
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
  await screen.findByLabelText('Quitar la foto 1');

  for (const file of new Directory(Paths.cache).list()) file.delete();
  await open({ link: `quotes/${quote.id}` });
  await tap(/^Reportar/);
  await screen.findByLabelText('Quitar la foto 1');
  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  expect(await new File(uri).text()).toBe('a photo');
});

test('a photo that no form holds is deleted', () => {
  const [held, sent] = ['held', 'sent'].map(id =>
    holdPhoto(id, mockShrunkPhoto()),
  );
  keepPhotosNamedIn({ 'findings:1:photos': [held] });
  expect(new File(held.uri).exists).toBe(true);
  expect(new File(sent.uri).exists).toBe(false);
});
