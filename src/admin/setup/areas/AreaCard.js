import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useAreaSave } from '../../../hooks/useAreaSave';
import { formatFloor, joinDetails } from '../../../utils/labels';
import ReactivateButton from '../common/ReactivateButton';
import RecordCard from '../common/RecordCard';

function AreaCard({ area }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useAreaSave();
  const floorLabel = formatFloor(area.floor);

  return (
    <RecordCard
      label={t('setup:editLabel', { details: joinDetails(area.name, floorLabel) })}
      title={area.name}
      // An active area is listed under its floor's heading.
      subtitle={!area.active && floorLabel}
      isActive={area.active}
      onPress={() => navigation.navigate('AreaForm', { areaId: area.id })}
      control={
        area.active ? (
          <Button
            compact
            variant="tonal"
            icon="qr-code-outline"
            label={t('setup:areas.showQr')}
            aria-label={t('setup:areas.showQrLabel', { name: area.name })}
            onPress={() => navigation.navigate('AreaSign', { areaId: area.id })}
          />
        ) : (
          <ReactivateButton mutation={mutation} recordId={area.id} name={area.name} />
        )
      }
    />
  );
}

export default memo(AreaCard);
