import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import QueryList from '../../../components/QueryList';
import SearchField from '../../../components/SearchField';
import SettingGroup from '../../../components/SettingGroup';
import SettingRow from '../../../components/SettingRow';
import { groupAreasByFloor } from '../../../utils/floorGroups';
import { formatFloor } from '../../../utils/labels';
import { createSection } from '../../../utils/listRows';
import { matchesSearch } from '../../../utils/text';
import AreaCard from './AreaCard';

function buildRows(t, areas) {
  const floorGroups = groupAreasByFloor(areas.filter((area) => area.active));
  const inactiveAreas = areas.filter((area) => !area.active);
  return [
    ...floorGroups.flatMap((group) =>
      createSection(group.label || t('setup:areas.noFloor'), group.areas),
    ),
    ...createSection(t('setup:areas.inactive'), inactiveAreas),
  ];
}

export default function AreaList({ query, guide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const isFiltered = searchText.trim() !== '';
  const matchingAreas = query.items.filter((area) =>
    matchesSearch(searchText, area.name, formatFloor(area.floor)),
  );
  const hasActiveAreas = query.items.some((area) => area.active);

  return (
    <QueryList
      query={query}
      items={buildRows(t, matchingAreas)}
      renderItem={({ item }) => <AreaCard area={item} />}
      isFiltered={isFiltered}
      onClearFilters={() => setSearchText('')}
      header={
        <>
          {query.data?.length !== 0 && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('setup:areas.search')}
            />
          )}
          {!isFiltered && guide}
          {!isFiltered && hasActiveAreas && (
            <SettingGroup>
              <SettingRow
                icon="print"
                label={t('setup:print.title')}
                description={t('setup:print.subtitle')}
                onPress={() => navigation.navigate('PrintSigns')}
              />
            </SettingGroup>
          )}
        </>
      }
      emptyState={
        <EmptyState
          compact
          icon="location"
          title={t('setup:areas.emptyTitle')}
          message={t('setup:areas.emptyMessage')}
        />
      }
    />
  );
}
