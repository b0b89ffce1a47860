import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { useIssue } from '../../hooks/useIssue';
import { formatIssueNumber } from '../../utils/labels';
import { useSheetTransition } from '../common/useSheetTransition';

/**
 * Assigns the version of the issue that the admin has seen. A newer version is returned as
 * `changedIssue`, and replaces `issue` only through `acceptChange`.
 */
export function useAssignment({ openedIssue, visible, onClose, onSaved }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const transition = useSheetTransition({ visible, onClose, onSaved });
  const [issue, setIssue] = useState(openedIssue);
  const { data: latestIssue } = useIssue(visible ? issue.id : undefined);
  const hasChanged = latestIssue?.version > issue.version && !transition.isSaving;

  function confirmUnavailable({ firstName: name }) {
    return confirmAction({
      icon: 'moon',
      title: t('admin:assign.unavailableTitle', { name }),
      message: t('admin:assign.unavailableMessage'),
      confirmLabel: t('admin:assign.unavailableConfirm'),
      cancelLabel: t('admin:assign.unavailableCancel'),
    });
  }

  async function assignTo(candidate) {
    if (candidate.available || (await confirmUnavailable(candidate))) {
      await transition.submitTransition(
        { issue, action: 'assign', assigneeId: candidate.id },
        t('admin:assign.success', {
          issueNumber: formatIssueNumber(issue.issueNumber),
          name: candidate.firstName,
        }),
      );
    }
  }

  function acceptChange() {
    setIssue(latestIssue);
    transition.clearError();
  }

  return {
    issue,
    changedIssue: hasChanged ? latestIssue : undefined,
    isSaving: transition.isSaving,
    error: transition.error,
    clearError: transition.clearError,
    assignTo,
    acceptChange,
  };
}
