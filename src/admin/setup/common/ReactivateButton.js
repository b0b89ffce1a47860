import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useActivation } from './useActivation';

export default function ReactivateButton({ mutation, recordId, name }) {
  const { t } = useTranslation();
  const setActive = useActivation({ mutation, recordId, name });

  return (
    <Button
      compact
      variant="outlined"
      label={t('setup:reactivate')}
      aria-label={t('setup:reactivateLabel', { name })}
      // A recycled list row can hold the pending mutation of another record.
      loading={mutation.isPending && mutation.variables.id === recordId}
      onPress={() => setActive(true)}
    />
  );
}
