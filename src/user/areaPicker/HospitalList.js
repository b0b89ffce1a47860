import { useTranslation } from 'react-i18next';

import { matchesSearch } from '../../utils/text';
import LocationList from './LocationList';

export default function HospitalList({ query, onSelect }) {
  const { t } = useTranslation();

  return (
    <LocationList
      query={query}
      findRows={(searchText) => query.items.filter(({ name }) => matchesSearch(searchText, name))}
      icon="business"
      searchPlaceholder={t('user:picker.searchHospitals')}
      emptyTitle={t('user:picker.noHospitalsTitle')}
      onSelect={onSelect}
    />
  );
}
