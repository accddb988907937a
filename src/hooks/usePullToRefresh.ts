import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

import { useRefreshSnapshot } from './useHomes';

/** Returns the props of a RefreshControl that fetches the snapshot and every displayed list again. */
export function usePullToRefresh(): RefreshControlProps {
  const { colors } = useTheme();
  const refreshSnapshot = useRefreshSnapshot();
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await Promise.all([refreshSnapshot(), queryClient.invalidateQueries()]);
    setRefreshing(false);
  }

  return {
    refreshing,
    onRefresh: handleRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
