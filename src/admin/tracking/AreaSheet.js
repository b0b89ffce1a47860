import { useTranslation } from 'react-i18next';

import { useAreas } from '../../hooks/useAreas';
import { formatFloor, joinDetails } from '../../utils/labels';
import RecordSheet from './RecordSheet';

export default function AreaSheet(sheetProps) {
  const { t } = useTranslation();
  const areasQuery = useAreas();

  return (
    <RecordSheet
      query={areasQuery}
      searchPlaceholder={t('admin:filters.searchAreas')}
      describeRecord={({ name, floor, active }) => ({
        label: name,
        description: joinDetails(formatFloor(floor), !active && t('admin:filters.deactivated')),
      })}
      {...sheetProps}
    />
  );
}
