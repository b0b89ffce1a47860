import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';

/** Says why a task was sent back, or that nothing is left to do. */
export default function TaskNotice({ issue }) {
  const { t } = useTranslation();

  if (issue.status === 'work_done') {
    return <Notice icon="hourglass" message={t('staff:detail.awaitingCheck')} />;
  }
  if (issue.status === 'resolved') {
    return <Notice variant="success" message={t('staff:detail.resolved')} />;
  }

  // The reason also applies to someone who took the task over after it was sent back.
  const sendBack = issue.updates.findLast(({ kind }) => kind === 'sent_back');
  if (!sendBack) {
    return null;
  }
  return (
    <Notice
      variant="warning"
      icon="arrow-undo"
      title={t('staff:detail.sentBack')}
      message={sendBack.note}
    />
  );
}
