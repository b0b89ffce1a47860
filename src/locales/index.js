// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import es from './es';
import hi from './hi';

const STORAGE_KEY = 'wardwell.language';
const DEFAULT_LANGUAGE = 'en';

export const resources = { en, es, hi };

/** The name of each supported language, in that language. */
export const languageNames = { en: 'English', es: 'Español', hi: 'हिन्दी' };

function getDeviceLanguage() {
  const supportedLocale = getLocales().find(({ languageCode }) => languageCode in resources);
  return supportedLocale?.languageCode ?? DEFAULT_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});

/** Applies the stored choice, or the device language if there is none. */
export async function restoreLanguage() {
  const storedLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  await i18n.changeLanguage(storedLanguage in resources ? storedLanguage : getDeviceLanguage());
}

/** Applies `language` and stores it for later launches. */
export async function selectLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export default i18n;
