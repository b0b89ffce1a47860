import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import i18n, { restoreLanguage, selectLanguage } from '.';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

function setDeviceLanguages(...languageCodes) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

afterEach(() => AsyncStorage.clear());

test('uses the first supported device language', async () => {
  setDeviceLanguages('fr', 'hi', 'en');
  await restoreLanguage();
  expect(i18n.language).toBe('hi');
});

test('uses English when no device language is supported', async () => {
  setDeviceLanguages('fr');
  await restoreLanguage();
  expect(i18n.language).toBe('en');
});

test('prefers the stored choice to the device language', async () => {
  setDeviceLanguages('hi');
  await selectLanguage('es');
  await i18n.changeLanguage('en');

  await restoreLanguage();

  expect(i18n.language).toBe('es');
});

test('inserts a value as text', () => {
  const floor = "O'Brien <b> {{floor}} $t(common:cancel) $&";
  expect(i18n.t('common:floor', { floor, lng: 'en' })).toBe(`Floor ${floor}`);
});
