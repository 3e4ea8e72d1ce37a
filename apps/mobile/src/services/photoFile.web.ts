import type { ImageResult } from 'expo-image-manipulator';
import type { HeldPhoto } from '../utils/jobs/forms';

/** A browser forgets a blob's address at a reload, so the photo itself is what is kept. */
export const HOLDS_PHOTOS_AS_TEXT = true;

export const holdPhoto = (id: string, { base64 }: ImageResult): HeldPhoto => ({
  id,
  uri: `data:image/jpeg;base64,${base64}`,
});

export const relocated = (photo: HeldPhoto) => photo;

export function keepPhotosNamedIn() {}

export const photoPart = async (uri: string) => (await fetch(uri)).blob();
