import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSnackbar } from '../../hooks/useSnackbar';

export default function DeleteAccountButton({ accountRole }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const deletion = useAccountDeletion();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('account:deletion.title'),
      message: t(`account:deletion.consequences.${accountRole}`),
      confirmLabel: t('account:deletion.action'),
      cancelLabel: t('account:deletion.keep'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      // Success unmounts this button, after which `mutate` would not call `onSuccess`.
      await deletion.mutateAsync();
      showSnackbar(t('account:deletion.done'));
    } catch {
      // The notice below shows `deletion.error`.
    }
  }

  return (
    <>
      {deletion.error && (
        <Notice
          announce
          variant="danger"
          message={
            deletion.error.code === 'last_admin'
              ? t('account:deletion.lastAdmin')
              : getErrorMessage(t, deletion.error)
          }
        />
      )}
      <Button
        variant="destructiveText"
        label={t('account:deletion.action')}
        loading={deletion.isPending}
        disabledReason={isOffline && t('common:offlineAction')}
        onPress={handlePress}
      />
    </>
  );
}
