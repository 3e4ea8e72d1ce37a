/** Every text is written as a pair, so that neither language can lack one. */
export type Pair = readonly [spanish: string, english: string];

export interface Texts {
  readonly [key: string]: Pair | Texts;
}

export type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends readonly string[]
    ? string
    : InOneLanguage<Tree[Key]>;
};

const isPair = (entry: Pair | Texts): entry is Pair => Array.isArray(entry);

export function pickLanguage(texts: Texts, index: 0 | 1): object {
  return Object.fromEntries(
    Object.entries(texts).map(([key, entry]) => [
      key,
      isPair(entry) ? entry[index] : pickLanguage(entry, index),
    ]),
  );
}
