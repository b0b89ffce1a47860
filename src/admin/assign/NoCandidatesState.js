import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import NoMatchState from '../../components/NoMatchState';
import QueryFallback from '../../components/QueryFallback';
import CandidateSkeleton from './CandidateSkeleton';

/** Explains an Assign sheet without rows. `selection` comes from `useCandidateSelection`. */
export default function NoCandidatesState({ issue, selection }) {
  const { t } = useTranslation();
  const category = t(`issue:category.${issue.category}`);

  if (!selection.isLoaded) {
    return <QueryFallback compact query={selection.query} skeleton={<CandidateSkeleton />} />;
  }
  if (selection.candidates.length > 0) {
    return <NoMatchState />;
  }
  return (
    <EmptyState
      announce
      compact
      icon="people-outline"
      title={
        issue.assignedAt
          ? t('admin:assign.nobodyElseTitle', { category })
          : t('admin:assign.nobodyTitle', { category })
      }
      message={t('admin:assign.nobodyMessage')}
    />
  );
}
