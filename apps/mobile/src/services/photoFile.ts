import { Directory, File, Paths } from 'expo-file-system';
import type { ImageResult } from 'expo-image-manipulator';
import type { HeldPhoto } from '../utils/jobs/forms';

export const HOLDS_PHOTOS_AS_TEXT: boolean = false;

// Not the cache, which a phone that is short of space empties.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export function holdPhoto(id: string, { uri }: ImageResult): HeldPhoto {
  folder().create({ idempotent: true });
  new File(uri).moveSync(fileOf(id));
  return { id, uri: fileOf(id).uri };
}

/** iOS moves the app's folder at each update, so a stored address may no longer hold. */
export const relocated = ({ id }: HeldPhoto): HeldPhoto => ({
  id,
  uri: fileOf(id).uri,
});

/** Deletes the photos that were sent or removed. */
export function keepPhotosNamedIn(notes: object) {
  if (!folder().exists) return;
  const written = JSON.stringify(notes);
  for (const file of folder().list())
    if (!written.includes(file.name)) file.delete();
}

/** React Native's FormData reads the file from its address. */
export const photoPart = (uri: string) =>
  Promise.resolve({
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  } as unknown as Blob);
