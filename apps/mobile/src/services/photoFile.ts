/** On a phone a held photo is a file, which outlives the app. */
export const HOLDS_PHOTOS_AS_TEXT: boolean = false;

/** React Native's FormData reads the file from its address. */
export const photoPart = (uri: string) =>
  Promise.resolve({
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  } as unknown as Blob);
