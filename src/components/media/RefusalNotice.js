import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/contract';
import { useServices } from '../../hooks/useServices';
import Button from '../Button';
import Notice from '../Notice';

const PERMISSION_REFUSALS = ['cameraDenied', 'libraryDenied'];

/** Says why a file was not attached. `refusal` is a key of `media:refusal`. */
export default function RefusalNotice({ refusal }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  return (
    <>
      <Notice announce variant="warning" message={t(`media:refusal.${refusal}`, LIMITS)} />
      {PERMISSION_REFUSALS.includes(refusal) && (
        <Button
          compact
          variant="outlined"
          icon="settings-outline"
          label={t('common:openSettings')}
          onPress={() => systemSettings.openAppSettings()}
        />
      )}
    </>
  );
}
