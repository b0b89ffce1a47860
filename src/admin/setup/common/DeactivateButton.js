import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useConfirm } from '../../../hooks/useConfirm';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useActivation } from './useActivation';

/** Asks for confirmation with `message`, deactivates the record and leaves its form. */
export default function DeactivateButton({ mutation, recordId, name, label, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isOffline = useIsOffline();
  const setActive = useActivation({ mutation, recordId, name });

  async function deactivateRecord() {
    const isConfirmed = await confirmAction({
      destructive: true,
      icon: 'ban',
      title: t('setup:deactivateTitle', { name }),
      message,
      confirmLabel: t('setup:deactivate'),
    });
    if (!isConfirmed) {
      return;
    }
    const isSaved = await setActive(false);
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="destructiveText"
      label={label}
      loading={mutation.isPending}
      disabled={isOffline}
      onPress={deactivateRecord}
    />
  );
}
