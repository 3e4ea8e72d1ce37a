import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { pickLanguage, type InOneLanguage } from './bilingual';
import * as texts from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof texts> };
  }
}

export type Language = 'es' | 'en';

// A browser's screen reader takes its voice from the page's language.
if (Platform.OS === 'web')
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });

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
