// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { localizeDigits } from './digits';
import type { Locale } from './locale';
import ar from './locales/ar';
import en from './locales/en';
import fr from './locales/fr';
import id from './locales/id';
import tr from './locales/tr';
import ur from './locales/ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Creates a ready instance. `{{name, number}}` placeholders use the locale's digits. */
export function createI18n({
  language,
  digitSystem,
}: Pick<Locale, 'language' | 'digitSystem'>): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: {
      [language]: { translation: { ar, en, fr, id, tr, ur }[language] },
    },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', value =>
    localizeDigits(value, digitSystem),
  );
  return instance;
}
