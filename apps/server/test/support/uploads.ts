import sharp from 'sharp';

export const blankImage = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });

export function asUpload(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const uploadPhoto = async (who, path = '/photos') =>
  (await who.post(path, asUpload(await blankImage().jpeg().toBuffer()))).url;
