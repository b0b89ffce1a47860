import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable `openIssue(issue)`, which keeps memoised cards from rendering again. */
export function useOpenIssue() {
  const navigation = useNavigation();
  return useCallback(
    (issue) => navigation.navigate('IssueDetail', { issueId: issue.id }),
    [navigation],
  );
}
