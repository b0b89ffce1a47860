import { useQuery } from '@tanstack/react-query';

const NO_ITEMS = [];

/** Returns the query result plus `items`, which is always an array. */
export function useListQuery(options) {
  const query = useQuery(options);
  return { ...query, items: query.data ?? NO_ITEMS };
}
