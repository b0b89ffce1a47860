import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import DraftCard from '../components/issue/DraftCard';
import { formatDoneCount } from '../components/issue/formatDoneCount';
import IssueCard from '../components/issue/IssueCard';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';
import { spacing } from '../constants/theme';
import { useDrafts } from '../hooks/useDrafts';
import { useIssueCounts } from '../hooks/useIssueCounts';
import { useIssueList } from '../hooks/useIssueList';
import { useOpenIssue } from '../hooks/useOpenIssue';
import { joinDetails } from '../utils/labels';
import UnfinishedReportNotice from './UnfinishedReportNotice';

function formatCounts(t, { open, resolved }) {
  return joinDetails(
    open > 0 && t('user:list.openCount', { count: open }),
    resolved > 0 &&
      t('user:list.resolvedCount', { count: resolved, total: formatDoneCount({ resolved }) }),
  );
}

/** Returns drafts, then issues, each newest first. */
function createRows(drafts, issues) {
  // The list can receive a report before the queue receives the response for it.
  const isDelivered = (draft) => !draft.error && issues.some(({ id }) => id === draft.issueId);
  const draftRows = drafts
    .filter((draft) => !isDelivered(draft))
    .map((draft) => ({ id: draft.id, draft }));
  return [...draftRows.reverse(), ...issues];
}

export default function MyIssuesScreen({ navigation }) {
  const { t } = useTranslation();
  const issuesQuery = useIssueList();
  const countsQuery = useIssueCounts();
  const drafts = useDrafts().filter(({ kind }) => kind === 'report');
  const openIssue = useOpenIssue();

  function editDraft({ id, area, qrToken }) {
    navigation.navigate('NewIssue', { draftId: id, area, qrToken });
  }

  function renderReport({ item }) {
    return item.draft ? (
      <DraftCard draft={item.draft} onEdit={editDraft} />
    ) : (
      <IssueCard issue={item} onPress={openIssue} />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.MyIssues')}
        subtitle={countsQuery.data && formatCounts(t, countsQuery.data)}
      />
      <UnfinishedReportNotice style={styles.unfinishedReport} />
      <QueryList
        query={issuesQuery}
        items={createRows(drafts, issuesQuery.items)}
        renderItem={renderReport}
        onRefresh={countsQuery.refetch}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('user:list.emptyTitle')}
            message={t('user:list.emptyMessage')}
          >
            <Button
              icon="scan"
              label={t('user:list.scanCode')}
              onPress={() => navigation.navigate('Report')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unfinishedReport: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
