import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Text from '../../components/Text';
import { categoryAppearance, colors } from '../../constants/theme';
import { formatFloor, joinDetails } from '../../utils/labels';
import { formatPeriod } from '../tracking/periods';
import DailyChartCard from './DailyChartCard';
import HeadlineFigures from './HeadlineFigures';
import RankingCard from './RankingCard';

export default function PeriodStatistics({ statistics }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to, days, categories, areas } = statistics;

  function openIssues({ label, detail }, filters) {
    navigation.navigate('FilteredIssues', {
      title: label,
      subtitle: joinDetails(detail, formatPeriod(t, { from, to }, to)),
      requestFilters: { ...filters, from, to },
    });
  }

  function createCategoryRow({ category, issueCount }) {
    const labels = { label: t(`issue:category.${category}`) };
    return {
      ...labels,
      id: category,
      count: issueCount,
      color: categoryAppearance[category].text,
      onPress: () => openIssues(labels, { category }),
    };
  }

  function createAreaRow({ areaId, areaName, areaFloor, issueCount }) {
    const labels = { label: areaName, detail: formatFloor(areaFloor) };
    return {
      ...labels,
      id: areaId,
      count: issueCount,
      color: colors.primary,
      onPress: () => openIssues(labels, { areaId }),
    };
  }

  if (days.every((day) => day.reportedCount === 0 && day.resolvedCount === 0)) {
    return (
      <EmptyState
        icon="stats-chart"
        title={t('admin:insights.emptyTitle', { dayCount: days.length })}
        message={t('admin:insights.emptyMessage')}
      />
    );
  }
  return (
    <>
      <HeadlineFigures statistics={statistics} />
      <DailyChartCard key={from} days={days} />
      <RankingCard
        title={t('admin:insights.byCategory')}
        rows={categories.map(createCategoryRow)}
      />
      <RankingCard title={t('admin:insights.topAreas')} rows={areas.map(createAreaRow)} />
      <Text variant="meta">{t('admin:insights.definitions')}</Text>
    </>
  );
}
