import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is removed while `hasChanges` is true. Returns a function that disables
 * the guard, for the navigation that follows a save.
 */
export function useDiscardGuard(hasChanges, { onDiscard } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isConfirmed = await confirmAction({
        icon: 'trash-outline',
        title: t('common:discardChanges.title'),
        message: t('common:discardChanges.message'),
        confirmLabel: t('common:discard'),
        cancelLabel: t('common:discardChanges.keepEditing'),
        destructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
