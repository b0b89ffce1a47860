import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import IssueCard from '../../components/issue/IssueCard';
import { useOpenIssue } from '../../hooks/useOpenIssue';
import { useNextAction } from '../useNextAction';

function TaskCard({ issue }) {
  const { t } = useTranslation();
  const openIssue = useOpenIssue();
  const nextAction = useNextAction(issue);

  if (!nextAction) {
    return <IssueCard issue={issue} onPress={openIssue} />;
  }
  const { label, block, isPending, runAction } = nextAction;
  return (
    <IssueCard
      hideStatus
      issue={issue}
      onPress={openIssue}
      actionLabel={label}
      onAction={runAction}
      actionLoading={isPending}
      actionDisabledReason={
        block?.reason === 'offline' ? t('staff:list.needsConnection') : block?.message
      }
    />
  );
}

export default memo(TaskCard);
