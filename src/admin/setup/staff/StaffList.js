import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryList from '../../../components/QueryList';
import SearchField from '../../../components/SearchField';
import { createSection } from '../../../utils/listRows';
import { matchesSearch } from '../../../utils/text';
import { getMemberChips } from './memberDetails';
import StaffCard from './StaffCard';

/** Has no empty state, because the list always holds the signed-in admin. */
export default function StaffList({ query, guide }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isFiltered = searchText.trim() !== '';

  function matchesMember(member) {
    const chipLabels = getMemberChips(t, member).map((chip) => chip.label);
    return matchesSearch(
      searchText,
      member.displayName,
      member.email,
      member.department,
      ...chipLabels,
    );
  }

  const members = isFiltered ? query.items.filter(matchesMember) : query.items;
  const activeMembers = members.filter((member) => member.active);
  const inactiveMembers = members.filter((member) => !member.active);

  return (
    <QueryList
      query={query}
      items={[...activeMembers, ...createSection(t('setup:staff.inactive'), inactiveMembers)]}
      renderItem={({ item }) => <StaffCard member={item} />}
      isFiltered={isFiltered}
      onClearFilters={() => setSearchText('')}
      header={
        <>
          {query.data?.length !== 0 && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('setup:staff.search')}
            />
          )}
          {!isFiltered && guide}
        </>
      }
    />
  );
}
