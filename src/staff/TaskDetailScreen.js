import IssueDetail from '../components/issue/IssueDetail';
import { useIssue } from '../hooks/useIssue';
import TaskActionBar from './detail/TaskActionBar';
import TaskNotice from './detail/TaskNotice';
import TaskSummary from './detail/TaskSummary';
import { useEditUpdate } from './useEditUpdate';

export default function TaskDetailScreen({ route }) {
  const query = useIssue(route.params.issueId);
  const editUpdate = useEditUpdate();

  return (
    <IssueDetail
      query={query}
      renderBanner={(issue) => <TaskNotice issue={issue} />}
      renderSummary={(issue) => <TaskSummary issue={issue} />}
      renderActions={(issue) => <TaskActionBar issue={issue} />}
      onEditDraft={editUpdate}
    />
  );
}
