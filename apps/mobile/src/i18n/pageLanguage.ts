/** A phone has no page whose language could be set. */
export const setPageLanguage: (language: string) => void = () => undefined;
