import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IssueCard from '../../components/issue/IssueCard';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useAccount } from '../../hooks/useAccount';
import { useInbox } from '../../hooks/useInbox';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIssueCounts } from '../../hooks/useIssueCounts';
import { useOpenIssue } from '../../hooks/useOpenIssue';
import { joinDetails } from '../../utils/labels';
import { createSection } from '../../utils/listRows';
import AssignSheet from '../assign/AssignSheet';
import { useSheetState } from '../common/useSheetState';

/** `totalCount` includes the issues of pages that have not loaded. */
function createInboxSection(label, issues, totalCount = 0) {
  return createSection(label, issues, Math.max(totalCount, issues.length));
}

function createRows(t, issues, counts) {
  const reassignmentIssues = issues.filter((issue) => issue.needsReassignment);
  const newIssues = issues.filter((issue) => issue.status === 'new');
  return [
    ...createInboxSection(
      t('issue:needsReassignment'),
      reassignmentIssues,
      counts?.needsReassignment,
    ),
    ...createInboxSection(t('admin:inbox.newSection'), newIssues, counts?.new),
  ];
}

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { hospitalName } = useAccount();
  const inboxQuery = useInbox();
  const countsQuery = useIssueCounts();
  const isOffline = useIsOffline();
  const openIssue = useOpenIssue();
  const { openSheet, sheetKey, sheetProps } = useSheetState('assign');
  const openAssignSheet = useCallback((issue) => openSheet({ issue }), [openSheet]);

  function renderIssue({ item: issue }) {
    return (
      <IssueCard
        hideStatus
        issue={issue}
        onPress={openIssue}
        actionLabel={issue.needsReassignment ? t('admin:reassign') : t('issue:action.assign')}
        onAction={openAssignSheet}
        actionDisabledReason={isOffline ? t('admin:inbox.needsConnection') : undefined}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Inbox')}
        subtitle={joinDetails(hospitalName, t('admin:inbox.order'))}
      />
      <QueryList
        query={inboxQuery}
        items={createRows(t, inboxQuery.items, countsQuery.data)}
        renderItem={renderIssue}
        onRefresh={countsQuery.refetch}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('admin:inbox.emptyTitle')}
            message={t('admin:inbox.emptyMessage')}
          >
            <Button
              variant="outlined"
              label={t('admin:inbox.seeAllIssues')}
              onPress={() => navigation.navigate('AllIssues')}
            />
          </EmptyState>
        }
      />
      {sheetProps && <AssignSheet key={sheetKey} {...sheetProps} />}
    </Screen>
  );
}
