import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import Notice from '../Notice';

/** Explains why a form opened already filled in, and offers to empty it. */
export default function RestoredValuesNotice({ onClear }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const [isCleared, setIsCleared] = useState(false);

  async function requestClear() {
    if (await confirmDiscard()) {
      setIsCleared(true);
      onClear();
    }
  }

  if (isCleared) {
    return null;
  }
  return (
    <Notice
      icon="create"
      message={t('drafts:form.restored')}
      actionLabel={t('drafts:form.startAgain')}
      onAction={requestClear}
    />
  );
}
