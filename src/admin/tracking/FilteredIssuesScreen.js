import { useTranslation } from 'react-i18next';

import BackHeader from '../../components/BackHeader';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ExportButton from './ExportButton';
import IssueList from './IssueList';

/** Lists the issues that match fixed `requestFilters`, leaving the filters of All Issues intact. */
export default function FilteredIssuesScreen({ route }) {
  const { t } = useTranslation();
  const { title, subtitle, requestFilters } = route.params;

  return (
    <Screen>
      <BackHeader title={title} subtitle={subtitle}>
        <ExportButton requestFilters={requestFilters} />
      </BackHeader>
      <IssueList
        requestFilters={requestFilters}
        emptyState={<EmptyState icon="albums-outline" title={t('common:list.noMatchTitle')} />}
      />
    </Screen>
  );
}
