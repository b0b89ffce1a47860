import { useTranslation } from 'react-i18next';

import { describeUpdate } from '../../components/issue/updateDescriptions';
import Notice from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';

/** Names the update that gave `issue` its current version, and its author. */
export default function IssueChangeNotice({ issue, ...noticeProps }) {
  const { t } = useTranslation();
  const account = useAccount();
  const update = issue.updates.findLast(({ kind }) => kind !== 'note');

  return (
    <Notice
      announce
      variant="warning"
      icon="sync"
      title={
        update.authorName
          ? t('admin:change.byName', { name: update.authorName })
          : t('admin:change.bySomeone')
      }
      message={t('admin:change.summary', { change: describeUpdate(t, update, account) })}
      {...noticeProps}
    />
  );
}
