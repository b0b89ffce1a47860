import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';

/**
 * Returns a `refreshControl` element that spins until `onRefresh` settles, or undefined without
 * `onRefresh`. Background refetches do not show it.
 */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
