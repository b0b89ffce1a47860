import { useTranslation } from 'react-i18next';

import EmptyState from '../components/EmptyState';
import { formatDoneCount } from '../components/issue/formatDoneCount';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';
import { useDrafts } from '../hooks/useDrafts';
import { useIssueCounts } from '../hooks/useIssueCounts';
import { createSection } from '../utils/listRows';
import AvailabilityPill from './list/AvailabilityPill';
import TaskCard from './list/TaskCard';
import UnsentUpdateCard from './list/UnsentUpdateCard';
import { useTasks } from './list/useTasks';

function createDraftRows(t, drafts, groups) {
  const issues = Object.values(groups).flat();
  const rows = drafts.map((draft) => ({
    id: draft.id,
    draft,
    issue: issues.find(({ id }) => id === draft.issueId),
  }));
  return createSection(t('staff:list.section.unsent'), rows);
}

function createTaskRows(t, groups, counts) {
  return [
    ...createSection(t('staff:list.section.assigned'), groups.assigned),
    ...createSection(t('staff:list.section.inProgress'), groups.inProgress),
    ...createSection(t('staff:list.section.done'), groups.done, counts && formatDoneCount(counts)),
  ];
}

function renderTaskRow({ item }) {
  return item.draft ? (
    <UnsentUpdateCard draft={item.draft} issue={item.issue} />
  ) : (
    <TaskCard issue={item} />
  );
}

export default function TasksScreen() {
  const { t } = useTranslation();
  const { groups, query } = useTasks();
  const countsQuery = useIssueCounts();
  const drafts = useDrafts().filter(({ kind }) => kind !== 'report');
  const hasLoaded = query.data !== undefined;
  const openCount = groups.assigned.length + groups.inProgress.length;
  const rows = [
    ...createDraftRows(t, drafts, groups),
    ...(hasLoaded ? createTaskRows(t, groups, countsQuery.data) : []),
  ];

  function renderEmptyState({ compact }) {
    return (
      <EmptyState
        compact={compact}
        icon="clipboard-outline"
        title={t('staff:list.emptyTitle')}
        message={t('staff:list.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Tasks')}
        subtitle={hasLoaded && t('staff:list.openCount', { count: openCount })}
      >
        <AvailabilityPill />
      </TabHeader>
      <QueryList
        query={query}
        items={rows}
        renderItem={renderTaskRow}
        onRefresh={countsQuery.refetch}
        header={
          hasLoaded && openCount === 0 && rows.length > 0 && renderEmptyState({ compact: true })
        }
        emptyState={renderEmptyState({ compact: false })}
      />
    </Screen>
  );
}
