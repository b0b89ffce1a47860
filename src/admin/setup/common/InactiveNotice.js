import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useActivation } from './useActivation';

export default function InactiveNotice({ mutation, recordId, name, message }) {
  const { t } = useTranslation();
  const setActive = useActivation({ mutation, recordId, name });

  return (
    <Notice
      variant="warning"
      message={message}
      actionLabel={t('setup:reactivate')}
      onAction={() => setActive(true)}
    />
  );
}
