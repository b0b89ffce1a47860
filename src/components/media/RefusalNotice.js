import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/contract';
import { useServices } from '../../hooks/useServices';
import Button from '../Button';
import Notice from '../Notice';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const PERMISSION_REFUSALS = ['cameraDenied', 'libraryDenied'];
const LIMIT_VALUES = {
  maxCount: LIMITS.photoMaxCount,
  maxSeconds: LIMITS.videoMaxSeconds,
  imageMegabytes: LIMITS.imageMaxBytes / BYTES_PER_MEGABYTE,
  videoMegabytes: LIMITS.videoMaxBytes / BYTES_PER_MEGABYTE,
};

/** Says why a file was not attached. `refusal` is a key of `media:refusal`. */
export default function RefusalNotice({ refusal }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  return (
    <>
      <Notice announce variant="warning" message={t(`media:refusal.${refusal}`, LIMIT_VALUES)} />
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
