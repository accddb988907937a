import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';

import { HOME_REMOVAL_MUTATION_KEY } from '@/api/queryClient';
import type { Home } from '@/api/types';
import { showToast } from '@/components/ui/Toast';
import { useHomeStore } from '@/stores/homeStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { findCurrentHome, useHomes } from './useHomes';

function removeQueriesOfOtherHomes(queryClient: QueryClient, homes: Home[]): void {
  queryClient.removeQueries({
    queryKey: ['homes'],
    predicate: ({ queryKey: [, homeId] }) => !homes.some(({ id }) => id === homeId),
  });
}

/**
 * Drops the cached queries of each home that the user no longer belongs to. Unless the user removed the
 * home on this phone, it also shows a toast and, for the current home, calls `onCurrentHomeLost`.
 */
export function useHomeLoss(onCurrentHomeLost: () => void): void {
  const queryClient = useQueryClient();
  const homes = useHomes();

  useEffect(() => removeQueriesOfOtherHomes(queryClient, homes), [queryClient, homes]);

  useEffect(
    () =>
      useHomeStore.subscribe((state, { homes: previousHomes }) => {
        const lostHomes = previousHomes.filter(({ id }) => !state.homes.some((home) => home.id === id));
        const isSignedOut = state.lastUpdatedAt === null;
        if (lostHomes.length === 0 || isSignedOut) return;
        if (queryClient.isMutating({ mutationKey: HOME_REMOVAL_MUTATION_KEY })) return;

        showToast('info', t('common.lostHome', { names: lostHomes.map(({ name }) => name).join(', ') }));
        const currentHome = findCurrentHome(previousHomes, usePreferencesStore.getState().selectedHomeId);
        if (lostHomes.some((home) => home === currentHome)) onCurrentHomeLost();
      }),
    [queryClient, onCurrentHomeLost],
  );
}
