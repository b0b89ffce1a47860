import IssueDetail from '../components/issue/IssueDetail';
import { useIssue } from '../hooks/useIssue';
import CancelActionBar from './progress/CancelActionBar';
import ProgressCard from './progress/ProgressCard';

export default function UserIssueScreen({ route }) {
  const query = useIssue(route.params.issueId);

  return (
    <IssueDetail
      query={query}
      renderBanner={(issue) => <ProgressCard issue={issue} />}
      renderActions={(issue) =>
        issue.allowedActions.includes('cancel') && <CancelActionBar issue={issue} />
      }
    />
  );
}
