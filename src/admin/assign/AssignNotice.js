import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import Notice from '../../components/Notice';
import IssueChangeNotice from '../common/IssueChangeNotice';

/** Shows the most important reason why the assignment cannot proceed, if there is one. */
export default function AssignNotice({ changedIssue, removedCandidate, error }) {
  const { t } = useTranslation();

  if (changedIssue) {
    return <IssueChangeNotice issue={changedIssue} />;
  }
  if (removedCandidate) {
    const message = t('admin:assign.candidateRemoved', { name: removedCandidate.firstName });
    return <Notice announce variant="warning" message={message} />;
  }
  return error && <Notice announce variant="danger" message={getErrorMessage(t, error)} />;
}
