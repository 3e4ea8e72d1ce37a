import type { HeldPhoto } from '../utils/jobs/forms';
import { call } from './http';
import { photoPart } from './photoFile';
import { SERVER_URL } from './serverUrl';

const TRANSFER_TIMEOUT_MS = 90_000;

/** The API gives a photo's address as a path on the server. */
export const photoAddress = (url: string) => SERVER_URL + url;

const uploadedUrls = new Map<string, string>();

async function upload({ id, uri }: HeldPhoto) {
  const data = new FormData();
  data.append('file', await photoPart(uri));
  const { url } = await call<{ url: string }>({
    method: 'POST',
    url: '/photos',
    data,
    headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': id },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  uploadedUrls.set(id, url);
  return url;
}

/** One at a time, so that on a poor signal a retry carries on from the photo that failed. */
export async function uploadPhotos(photos: readonly HeldPhoto[]) {
  const urls: string[] = [];
  for (const photo of photos)
    urls.push(uploadedUrls.get(photo.id) ?? (await upload(photo)));
  return urls;
}

/** A visit's or a report's photo needs the session's token, so it comes as a data address. */
export async function readPrivatePhoto(url: string) {
  const jpeg = await call<Blob>({
    url,
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read'));
    reader.readAsDataURL(jpeg);
  });
}
