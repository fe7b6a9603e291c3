import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../theme';

/**
 * @param {() => Promise<unknown>} [onRefresh] Reloads the data; the spinner shows until it settles.
 * @returns The `refreshControl` prop of a scroll view or list; undefined without `onRefresh`.
 */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
