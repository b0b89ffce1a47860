import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../components/Notice';
import { useUnfinishedReport } from '../hooks/useUnfinishedReport';

/** Leads back to a report that was half written when the app closed. */
export default function UnfinishedReportNotice({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useUnfinishedReport();

  if (!location) {
    return null;
  }
  return (
    <Notice
      icon="create"
      message={t('user:unfinished.message')}
      actionLabel={t('user:unfinished.continue')}
      onAction={() => navigation.navigate('NewIssue', location)}
      style={style}
    />
  );
}
