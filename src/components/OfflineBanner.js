import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/useIsOffline';
import { formatDayAndTime, formatTime } from '../utils/format';
import Notice from './Notice';

function describeSavedTime(t, savedAt) {
  if (!savedAt) {
    return t('common:offline.checkConnection');
  }
  const now = Date.now();
  return isSameDay(savedAt, now)
    ? t('common:offline.savedAt', { time: formatTime(savedAt) })
    : t('common:offline.savedOn', { dayAndTime: formatDayAndTime(savedAt, now) });
}

/** Renders only while offline. `savedAt` is when the shown data was fetched, in milliseconds. */
export default function OfflineBanner({ savedAt, message, style }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  return (
    <Notice
      announce
      variant="dark"
      icon="cloud-offline"
      title={t('common:offline.label')}
      message={message ?? describeSavedTime(t, savedAt)}
      style={style}
    />
  );
}
