/** A browser forgets a blob's address at a reload, so the photo itself is what is kept. */
export const HOLDS_PHOTOS_AS_TEXT = true;

export const photoPart = async (uri: string) => (await fetch(uri)).blob();
