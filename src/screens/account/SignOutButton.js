import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useConfirm } from '../../hooks/useConfirm';
import { useSignOut } from '../../hooks/useSignOut';

export default function SignOutButton() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { signOut, unsentDraftCount } = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const hasUnsentDrafts = unsentDraftCount > 0;

  async function handlePress() {
    const isConfirmed = await confirmAction({
      icon: hasUnsentDrafts ? 'cloud-offline-outline' : 'log-out-outline',
      title: t('account:signOut.title'),
      message: hasUnsentDrafts
        ? t('account:signOut.unsentDrafts', { count: unsentDraftCount })
        : t('account:signOut.message'),
      confirmLabel: hasUnsentDrafts
        ? t('account:signOut.discardDrafts')
        : t('account:signOut.action'),
      destructive: hasUnsentDrafts,
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await signOut();
    }
  }

  return (
    <Button
      variant="outlined"
      icon="log-out-outline"
      label={t('account:signOut.action')}
      loading={isSigningOut}
      onPress={handlePress}
    />
  );
}
