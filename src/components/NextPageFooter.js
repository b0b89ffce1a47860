import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import Notice from './Notice';
import Spinner from './Spinner';

/** Shows the progress or the failure of an infinite query's next page. */
export default function NextPageFooter({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return <Spinner style={styles.spinner} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        announce
        variant="neutral"
        message={t('common:list.nextPageFailed')}
        actionLabel={t('common:retry')}
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
