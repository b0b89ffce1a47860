import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BackHeader from '../../components/BackHeader';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useAccount } from '../../hooks/useAccount';
import { useIssueStatistics } from '../../hooks/useIssueStatistics';
import InsightsSkeleton from './InsightsSkeleton';
import PeriodStatistics from './PeriodStatistics';

const DAY_COUNTS = [7, 30, 90];

export default function InsightsScreen() {
  const { t } = useTranslation();
  const { hospitalName } = useAccount();
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const query = useIssueStatistics(dayCount);

  return (
    <Screen>
      <BackHeader title={t('admin:insights.title')} subtitle={hospitalName} />
      <ScrollContent onRefresh={query.refetch}>
        <SegmentedControl
          label={t('admin:insights.period')}
          options={DAY_COUNTS.map((value) => ({
            value,
            label: t('admin:insights.periodDays', { dayCount: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
        {query.data ? (
          <>
            <StaleDataNotice query={query} />
            <PeriodStatistics statistics={query.data} />
          </>
        ) : (
          <QueryFallback query={query} skeleton={<InsightsSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
