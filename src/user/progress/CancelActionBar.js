import { useTranslation } from 'react-i18next';

import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { useActionBlock } from '../../hooks/useActionBlock';
import { useConfirm } from '../../hooks/useConfirm';
import { useIssueAction } from '../../hooks/useIssueAction';

export default function CancelActionBar({ issue }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const actionBlock = useActionBlock(issue.id);
  const { applyAction, isPending } = useIssueAction(issue);

  async function requestCancellation() {
    const isConfirmed = await confirmAction({
      icon: 'ban',
      title: t('user:cancel.title'),
      message: t('user:cancel.message'),
      confirmLabel: t('issue:action.cancel'),
      cancelLabel: t('user:cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await applyAction('cancel', t('user:cancel.success'));
    }
  }

  return (
    <ActionBar hint={actionBlock?.message}>
      <Button
        variant="outlined"
        label={t('issue:action.cancel')}
        accessibilityHint={actionBlock?.message}
        loading={isPending}
        disabled={Boolean(actionBlock)}
        onPress={requestCancellation}
      />
    </ActionBar>
  );
}
