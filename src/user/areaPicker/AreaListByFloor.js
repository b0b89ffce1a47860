import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import { useAreas } from '../../hooks/useAreas';
import { groupAreasByFloor } from '../../utils/floorGroups';
import { formatFloor } from '../../utils/labels';
import { createSectionRow } from '../../utils/listRows';
import { matchesSearch } from '../../utils/text';
import LocationList from './LocationList';

export default function AreaListByFloor({ hospitalId, onSelect, onChangeHospital }) {
  const { t } = useTranslation();
  const query = useAreas({ hospitalId });

  function findRows(searchText) {
    const matches = query.items.filter(({ name, floor }) =>
      matchesSearch(searchText, name, formatFloor(floor)),
    );
    if (matches.every(({ floor }) => !floor)) {
      return matches;
    }
    return groupAreasByFloor(matches).flatMap(({ label, areas }) => [
      createSectionRow(label || t('user:picker.otherAreas')),
      ...areas,
    ]);
  }

  return (
    <LocationList
      query={query}
      findRows={findRows}
      icon="location"
      searchPlaceholder={t('user:picker.searchAreas')}
      emptyTitle={t('user:picker.noAreasTitle')}
      header={
        onChangeHospital && (
          <PillRow wrap>
            <Pill
              icon="business-outline"
              label={t('user:picker.changeHospital')}
              onPress={onChangeHospital}
            />
          </PillRow>
        )
      }
      onSelect={onSelect}
    />
  );
}
