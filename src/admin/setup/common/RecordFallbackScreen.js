import BackHeader from '../../../components/BackHeader';
import ErrorState from '../../../components/ErrorState';
import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';

/** Replaces the screen of a record that the list `query` does not hold. */
export default function RecordFallbackScreen({ title, query }) {
  return (
    <Screen>
      <BackHeader title={title} />
      <ScrollContent>
        {query.data ? (
          <ErrorState error={{ code: 'not_found' }} onRetry={query.refetch} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
