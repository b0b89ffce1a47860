import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns `confirmDiscard()`, which resolves to whether a form's changes may be discarded. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  return function confirmDiscard() {
    return confirmAction({
      icon: 'trash-outline',
      title: t('common:discardChanges.title'),
      message: t('common:discardChanges.message'),
      confirmLabel: t('common:discard'),
      cancelLabel: t('common:discardChanges.keepEditing'),
      destructive: true,
    });
  };
}
