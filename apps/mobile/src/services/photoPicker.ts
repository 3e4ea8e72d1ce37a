import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import { Failure } from '../utils/failures';
import type { HeldPhoto, PhotoSource } from '../utils/jobs/forms';
import { newId } from './ids';
import { holdPhoto, HOLDS_PHOTOS_AS_TEXT } from './photoFile';

const LONGEST_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.6;

async function shrink({
  uri = '',
  width = 0,
  height = 0,
}: Asset): Promise<HeldPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE_PIXELS)
    context.resize({
      [width > height ? 'width' : 'height']: LONGEST_SIDE_PIXELS,
    });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: HOLDS_PHOTOS_AS_TEXT,
  });
  context.release();
  image.release();
  return holdPhoto(newId(), saved);
}

/** Gives each photo as soon as it is shrunk. One at a time, since a cheap phone has little memory. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
  onPhoto: (photo: HeldPhoto) => void,
) {
  const {
    assets = [],
    errorCode,
    didCancel = false,
  } = source === 'camera'
    ? await launchCamera({ mediaType: 'photo' })
    : await launchImageLibrary({ mediaType: 'photo', selectionLimit: most });
  if (errorCode) throw new Error(errorCode);
  for (const asset of assets.slice(0, most)) {
    onPhoto(
      await shrink(asset).catch(() => {
        throw new Failure('bad_photo');
      }),
    );
  }
  return { didCancel };
}
