/** A browser's screen reader takes its voice from the page's language. */
export function setPageLanguage(language: string) {
  document.documentElement.lang = language;
}
