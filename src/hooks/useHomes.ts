import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { getHomeQueryKey, HOME_REMOVAL_MUTATION_KEY, refetchQueries } from '@/api/queryClient';
import { refreshSnapshot } from '@/api/snapshot';
import type { Home, Room, Schemas } from '@/api/types';
import { showToast } from '@/components/ui/Toast';
import { removeHome, useHomeStore } from '@/stores/homeStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { useIdempotentRequest } from './useIdempotentRequest';

export function useHomes(): Home[] {
  return useHomeStore((state) => state.homes);
}

export function findCurrentHome(homes: Home[], selectedHomeId: string | null): Home | undefined {
  return homes.find(({ id }) => id === selectedHomeId) ?? homes[0];
}

/** For screens of the main navigator, which is mounted only while the user has a home. */
export function useCurrentHome(): Home {
  const selectedHomeId = usePreferencesStore((state) => state.selectedHomeId);
  const home = useHomeStore(({ homes }) => findCurrentHome(homes, selectedHomeId));
  if (!home) throw new Error('useCurrentHome requires at least one home');
  return home;
}

export function useRooms(homeId: string): Room[] {
  return useHomeStore(useShallow((state) => state.rooms.filter((room) => room.homeId === homeId)));
}

/** The returned function never rejects, so awaiting it cannot turn a saved change into a failed one. */
export function useRefreshSnapshot(): () => Promise<void> {
  const api = useApi();
  return useCallback(
    () => refreshSnapshot(api).catch((error: unknown) => showToast('error', getErrorMessage(error))),
    [api],
  );
}

export function useCreateHome() {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn: useIdempotentRequest((body: Schemas['CreateHomeBody']) =>
      unwrapResponse(api.POST('/homes', { body })),
    ),
    onSuccess: useRefreshSnapshot(),
  });
}

/** Pass `handledErrors` from a form, which shows the error of a field under it. */
export function useUpdateHome(homeId: string, handledErrors?: 'fields') {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshSnapshot = useRefreshSnapshot();
  return useMutation({
    meta: { handledErrors },
    mutationFn: (body: Schemas['UpdateHomeBody']) =>
      unwrapResponse(api.PATCH('/homes/{id}', { params: { path: { id: homeId } }, body })),
    onSuccess() {
      // The days of the log depend on the time zone.
      void refetchQueries(queryClient, getHomeQueryKey(homeId));
      return refreshSnapshot();
    },
  });
}

export function useDeleteHome({ id, name }: Home) {
  const api = useApi();
  return useMutation({
    mutationKey: HOME_REMOVAL_MUTATION_KEY,
    mutationFn: () => unwrapResponse(api.DELETE('/homes/{id}', { params: { path: { id } } })),
    onSuccess() {
      removeHome(id);
      showToast('success', t('homeSettings.delete.success', { name }));
    },
  });
}
