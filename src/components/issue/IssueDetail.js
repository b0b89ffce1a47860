import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useStatusAnnouncement } from '../../hooks/useStatusAnnouncement';
import { formatFloor, formatIssueNumber, joinDetails } from '../../utils/labels';
import BackHeader from '../BackHeader';
import Button from '../Button';
import ErrorState from '../ErrorState';
import QueryFallback from '../QueryFallback';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import StaleDataNotice from '../StaleDataNotice';
import IssueDetailSkeleton from './IssueDetailSkeleton';
import IssueSummary from './IssueSummary';
import Timeline from './Timeline';

// A reporter is already at the location and does not need its floor.
function formatSubtitle(issue, role) {
  return joinDetails(
    role !== 'user' && formatFloor(issue.areaFloor),
    issue.roomLabel,
    formatIssueNumber(issue.issueNumber),
  );
}

/**
 * The detail screen that all roles share. `query` comes from `useIssue`. Each `render…` function
 * receives the issue and is called only once it has loaded. `children` are the screen's sheets.
 */
export default function IssueDetail({
  query,
  renderBanner,
  renderSummary = (issue) => <IssueSummary issue={issue} />,
  renderActions,
  renderHeaderActions,
  onEditDraft,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const issue = query.data;
  useStatusAnnouncement(issue?.status);

  if (!issue) {
    return (
      <Screen>
        <BackHeader title={t(`issue:detailTitle.${role}`)} />
        <ScrollContent>
          {query.isNotAvailable ? (
            <ErrorState error={query.error}>
              <Button label={t('common:goBack')} onPress={() => navigation.goBack()} />
            </ErrorState>
          ) : (
            <QueryFallback query={query} skeleton={<IssueDetailSkeleton />} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <BackHeader title={issue.areaName} subtitle={formatSubtitle(issue, role)}>
        {renderHeaderActions?.(issue)}
      </BackHeader>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        {renderBanner?.(issue)}
        {renderSummary(issue)}
        <Timeline issue={issue} onEditDraft={onEditDraft} />
      </ScrollContent>
      {renderActions?.(issue)}
      {children}
    </Screen>
  );
}
