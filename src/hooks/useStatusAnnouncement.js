import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak an issue's `status` when it changes, but not when it first loads. */
export function useStatusAnnouncement(status) {
  const { t } = useTranslation();
  const previousStatus = useRef(status);

  useEffect(() => {
    if (status && previousStatus.current && status !== previousStatus.current) {
      AccessibilityInfo.announceForAccessibility(
        t('issue:statusChanged', { status: t(`issue:status.${status}`) }),
      );
    }
    previousStatus.current = status;
  }, [status, t]);
}
