/** Lower case, with no accents and single spaces, for comparing and searching. */
export const foldText = (text: string) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/⁄/g, '/')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Matches text that holds every word of the search, in any order. */
export function searchFor(search: string) {
  const words = foldText(search).split(' ');
  return (text: string) => {
    const folded = foldText(text);
    return words.every(word => folded.includes(word));
  };
}
