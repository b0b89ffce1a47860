import { useTranslation } from 'react-i18next';

import { useAreas } from '../../../hooks/useAreas';
import { groupAreasByFloor } from '../../../utils/floorGroups';
import RecordFallbackScreen from '../common/RecordFallbackScreen';
import AreaForm from './AreaForm';

export default function AreaFormScreen({ route }) {
  const { t } = useTranslation();
  const query = useAreas();
  const areaId = route.params?.areaId;
  const area = query.items.find(({ id }) => id === areaId);

  if (areaId && !area) {
    return <RecordFallbackScreen title={t('setup:areas.edit')} query={query} />;
  }
  const floors = groupAreasByFloor(query.items).map((group) => group.areas[0].floor);
  return <AreaForm area={area} floors={floors} />;
}
