import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/useAccount';
import { useConfirm } from '../../../hooks/useConfirm';

/** Explains what `member` loses through a role change or deactivation. */
export function useAccessWarnings(member) {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmAction = useConfirm();
  const isOwnRecord = member?.id === account?.id;

  function describeOpenTasks() {
    const { firstName: name, openTaskCount: count } = member;
    return count > 0
      ? t('setup:staff.openTasksMessage', { name, count })
      : t('setup:staff.noOpenTasksMessage', { name });
  }

  async function confirmRoleChange({ role }) {
    if (!member || role === member.role) {
      return true;
    }
    const dialog = { icon: 'swap-horizontal', confirmLabel: t('setup:staff.changeRole') };
    if (isOwnRecord) {
      return confirmAction({
        ...dialog,
        destructive: true,
        title: t('setup:staff.ownDemotionTitle'),
        message: t('setup:staff.ownDemotionMessage'),
      });
    }
    if (role === 'admin' && member.openTaskCount > 0) {
      return confirmAction({
        ...dialog,
        title: t('setup:staff.promotionTitle', { name: member.displayName }),
        message: `${t('setup:staff.promotionMessage')} ${describeOpenTasks()}`,
      });
    }
    return true;
  }

  function getDeactivationMessage() {
    return isOwnRecord
      ? t('setup:staff.ownDeactivationMessage')
      : `${describeOpenTasks()} ${t('setup:staff.deactivateMessage')}`;
  }

  return { confirmRoleChange, getDeactivationMessage };
}
