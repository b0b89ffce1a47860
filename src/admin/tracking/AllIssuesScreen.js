import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useAccount } from '../../hooks/useAccount';
import { useHospitalDate } from '../../hooks/useHospitalDate';
import { useIssueCounts } from '../../hooks/useIssueCounts';
import { useSheetState } from '../common/useSheetState';
import CountTiles from './CountTiles';
import ExportButton from './ExportButton';
import FilterPills from './FilterPills';
import FilterSheet from './FilterSheet';
import { countActiveFilters, EMPTY_FILTERS, toRequestFilters } from './issueFilters';
import IssueList from './IssueList';
import IssueSearchField from './IssueSearchField';

export default function AllIssuesScreen({ navigation }) {
  const { t } = useTranslation();
  const { hospitalName } = useAccount();
  const today = useHospitalDate();
  const countsQuery = useIssueCounts();
  const { openSheet, sheetKey, sheetProps } = useSheetState('filter');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // The search field holds its own text, which a new key clears.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const requestFilters = toRequestFilters(filters, today);

  function changeFilters(changes) {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  function clearFilters() {
    setFilters(EMPTY_FILTERS);
    setSearchFieldKey(searchFieldKey + 1);
  }

  function editFilter(filterName) {
    Keyboard.dismiss();
    openSheet({ filterName });
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.AllIssues')} subtitle={hospitalName}>
        <IconButton
          icon="stats-chart"
          label={t('admin:insights.title')}
          onPress={() => navigation.navigate('Insights')}
        />
        <ExportButton requestFilters={requestFilters} />
      </TabHeader>
      <IssueList
        ref={listRef}
        requestFilters={requestFilters}
        isFiltered={countActiveFilters(filters) > 0}
        onClearFilters={clearFilters}
        onRefresh={countsQuery.refetch}
        header={
          <>
            <CountTiles counts={countsQuery.data} filters={filters} onChange={changeFilters} />
            <IssueSearchField
              key={searchFieldKey}
              onSearch={(search) => changeFilters({ search })}
            />
            <FilterPills
              filters={filters}
              onEdit={editFilter}
              onChange={changeFilters}
              onClearAll={clearFilters}
            />
          </>
        }
        emptyState={
          <EmptyState
            compact
            icon="albums-outline"
            title={t('admin:tracking.emptyTitle')}
            message={t('admin:tracking.emptyMessage')}
          />
        }
      />
      {sheetProps && (
        <FilterSheet key={sheetKey} filters={filters} onChange={changeFilters} {...sheetProps} />
      )}
    </Screen>
  );
}
