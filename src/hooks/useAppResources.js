import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontFiles } from '../constants/fontFiles';
import { restoreLanguage } from '../locales';

/**
 * Loads the fonts and the stored language, and returns whether both have settled. After a failure
 * the app runs with the system font or the device language.
 */
export function useAppResources(crashReporter) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [isLanguageSettled, setIsLanguageSettled] = useState(false);

  useEffect(() => {
    restoreLanguage()
      .catch((error) => crashReporter.recordError(error))
      .finally(() => setIsLanguageSettled(true));
  }, [crashReporter]);

  return isLanguageSettled && (areFontsLoaded || Boolean(fontError));
}
