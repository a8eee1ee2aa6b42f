import 'intl-pluralrules';

import { languageFor, LANGUAGES, type Language, type Localized } from '@kvadrat/core/local';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { deviceStorage } from '@/storage';

const LANGUAGE_KEY = 'language';

const i18n = createInstance();
void i18n.init({
  lng: languageFor(deviceStorage.getString(LANGUAGE_KEY) ?? getLocales()[0]?.languageTag),
  resources: {},
  initAsync: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;

export function chooseLanguage(language: Language): void {
  deviceStorage.set(LANGUAGE_KEY, language);
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  useTranslation(undefined, { i18n, useSuspense: false });
  return currentLanguage();
}

/** A text whose form follows `count`. */
interface Counted {
  bs: { one: string; few: string; other: string };
  en: { one: string; other: string };
}

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** Registers a feature's texts, both languages side by side, and returns the hook that reads them. */
export function defineStrings<Key extends string>(
  namespace: string,
  texts: Record<Key, Localized | Counted>,
): () => Translate<Key> {
  for (const language of LANGUAGES) {
    const entries = Object.entries<Localized | Counted>(texts).flatMap(
      ([key, { [language]: text }]) =>
        typeof text === 'string'
          ? [[key, text]]
          : Object.entries(text).map(([form, each]) => [`${key}_${form}`, each]),
    );
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
  }
  return function useStrings() {
    const lng = useLanguage();
    return useCallback(
      (key, values) =>
        i18n.t(key, {
          lng,
          ns: namespace,
          count: values?.count as number | undefined,
          replace: values,
        }),
      [lng],
    );
  };
}
