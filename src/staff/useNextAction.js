import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionBlock } from '../hooks/useActionBlock';
import { useIssueAction } from '../hooks/useIssueAction';
import { formatIssueNumber } from '../utils/labels';

/**
 * Returns the action that moves a task forward as `{label, block, isPending, runAction}`, or null
 * if there is none. `block` is the result of `useActionBlock`.
 */
export function useNextAction(issue) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useActionBlock(issue.id);
  const { applyAction, isPending } = useIssueAction(issue);
  const action = ['start', 'work_done'].find((name) => issue.allowedActions.includes(name));

  function runAction() {
    if (action === 'start') {
      const issueNumber = formatIssueNumber(issue.issueNumber);
      applyAction(action, t('staff:detail.started', { issueNumber }));
    } else {
      navigation.navigate('AddUpdate', { issueId: issue.id, action });
    }
  }

  return action ? { label: t(`issue:action.${action}`), block, isPending, runAction } : null;
}
