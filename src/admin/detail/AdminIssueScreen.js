import { useTranslation } from 'react-i18next';

import IssueDetail from '../../components/issue/IssueDetail';
import { useIssue } from '../../hooks/useIssue';
import AssignSheet from '../assign/AssignSheet';
import IssueChangeNotice from '../common/IssueChangeNotice';
import { useSheetState } from '../common/useSheetState';
import AdminActionBar from './AdminActionBar';
import AdminSummary from './AdminSummary';
import IssueMenu from './IssueMenu';
import ReasonSheet from './ReasonSheet';
import StatusNotice from './StatusNotice';
import { useUnseenChange } from './useUnseenChange';

export default function AdminIssueScreen({ route }) {
  const { t } = useTranslation();
  const query = useIssue(route.params.issueId);
  const { hasUnseenChange, acknowledgeIssue } = useUnseenChange(query);
  const assignSheet = useSheetState('assign');
  const reasonSheet = useSheetState('reason');

  function renderBanner(issue) {
    if (!hasUnseenChange) {
      return <StatusNotice issue={issue} />;
    }
    return (
      <IssueChangeNotice
        issue={issue}
        actionLabel={t('admin:change.dismiss')}
        onAction={() => acknowledgeIssue(issue)}
      />
    );
  }

  return (
    <IssueDetail
      query={query}
      renderHeaderActions={(issue) => <IssueMenu issue={issue} onSaved={acknowledgeIssue} />}
      renderBanner={renderBanner}
      renderSummary={(issue) => <AdminSummary issue={issue} />}
      renderActions={(issue) => (
        <AdminActionBar
          issue={issue}
          onAssign={() => assignSheet.openSheet({ issue })}
          onRequestReason={(action) => reasonSheet.openSheet({ action })}
          onSaved={acknowledgeIssue}
        />
      )}
    >
      {assignSheet.sheetProps && (
        <AssignSheet
          key={assignSheet.sheetKey}
          onSaved={acknowledgeIssue}
          {...assignSheet.sheetProps}
        />
      )}
      {reasonSheet.sheetProps && (
        <ReasonSheet
          key={reasonSheet.sheetKey}
          issue={query.data}
          onSaved={acknowledgeIssue}
          {...reasonSheet.sheetProps}
        />
      )}
    </IssueDetail>
  );
}
