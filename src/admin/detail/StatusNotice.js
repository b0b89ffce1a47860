import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { statusAppearance } from '../../constants/theme';
import { formatDuration } from '../../utils/format';

function describeStatus(t, issue) {
  if (issue.needsReassignment) {
    return {
      variant: 'warning',
      icon: 'swap-horizontal',
      title: t('admin:detail.reassignmentTitle'),
      message: t('admin:detail.reassignmentMessage'),
    };
  }
  const { icon } = statusAppearance[issue.status];
  switch (issue.status) {
    case 'resolved': {
      const duration = formatDuration(Date.parse(issue.resolvedAt) - Date.parse(issue.createdAt));
      return { variant: 'success', icon, message: t('admin:detail.resolved', { duration }) };
    }
    case 'rejected':
      return { variant: 'neutral', icon, message: t('admin:detail.rejected') };
    case 'cancelled':
      return { variant: 'neutral', icon, message: t('admin:detail.cancelled') };
    default:
      return null;
  }
}

/** Explains an issue that needs reassignment or is final. */
export default function StatusNotice({ issue }) {
  const { t } = useTranslation();
  const noticeProps = describeStatus(t, issue);
  return noticeProps && <Notice {...noticeProps} />;
}
