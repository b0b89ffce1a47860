import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/useIsOffline';
import Notice from './Notice';
import OfflineBanner from './OfflineBanner';

/** Says why a query's data may be out of date: the app is offline, or a refetch failed. */
export default function StaleDataNotice({ query, style }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <OfflineBanner savedAt={query.dataUpdatedAt} style={style} />;
  }
  if (!query.error || query.isFetching || query.isFetchNextPageError) {
    return null;
  }
  return (
    <Notice
      announce
      variant="warning"
      message={t('common:refreshFailed')}
      actionLabel={t('common:retry')}
      onAction={() => query.refetch()}
      style={style}
    />
  );
}
