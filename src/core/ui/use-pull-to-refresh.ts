import { useState } from 'react';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** A list's refresh props. The spinner shows only for the user's own refresh. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
