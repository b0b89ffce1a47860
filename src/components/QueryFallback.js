import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/** Stands in for the content of a query that has no data yet. */
export default function QueryFallback({ query, skeleton = <SkeletonList />, compact }) {
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} compact={compact} />;
  }
  return skeleton;
}
