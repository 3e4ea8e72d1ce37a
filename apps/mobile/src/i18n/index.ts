import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { pickLanguage, type InOneLanguage } from './bilingual';
import { setPageLanguage } from './pageLanguage';
import * as texts from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof texts> };
  }
}

export type Language = 'es' | 'en';

i18next.on('languageChanged', setPageLanguage);

export const startTranslations = (language: Language) =>
  i18next.use(initReactI18next).init({
    lng: language,
    resources: {
      es: { translation: pickLanguage(texts, 0) },
      en: { translation: pickLanguage(texts, 1) },
    },
    // React shows every string as text.
    interpolation: { escapeValue: false },
    initAsync: false,
    showSupportNotice: false,
  });
