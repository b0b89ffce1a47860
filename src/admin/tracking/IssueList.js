import IssueCard from '../../components/issue/IssueCard';
import QueryList from '../../components/QueryList';
import { useIssueList } from '../../hooks/useIssueList';
import { useOpenIssue } from '../../hooks/useOpenIssue';

export default function IssueList({ requestFilters, ...queryListProps }) {
  const query = useIssueList(requestFilters);
  const openIssue = useOpenIssue();

  return (
    <QueryList
      query={query}
      items={query.items}
      renderItem={({ item }) => <IssueCard issue={item} onPress={openIssue} />}
      {...queryListProps}
    />
  );
}
