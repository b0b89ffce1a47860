import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';
import { useAccountUpdate } from './useAccountUpdate';
import { useIsOffline } from './useIsOffline';

/** Sends the app's language to the server, which writes notifications and e-mail in it. */
export function useLocaleSync() {
  const { language } = useTranslation().i18n;
  const account = useAccount();
  const isOffline = useIsOffline();
  const accountUpdate = useAccountUpdate();

  // `account.locale` is not a dependency: the rollback of a failed request would repeat it forever.
  const sendLocale = useEffectEvent((locale) => {
    if (account.locale !== locale) {
      accountUpdate.mutate({ locale });
    }
  });

  useEffect(() => {
    if (!isOffline) {
      sendLocale(language);
    }
  }, [isOffline, language]);
}
