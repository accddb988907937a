import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { refetchQueries } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

type GuideProgress = Schemas['GuideProgressResponse'];
export type Guide = GuideProgress['guide'];

const GUIDES_QUERY_KEY = ['guides'];

/** False until the server has answered, so that a completed guide never flashes up. */
export function useIsGuidePending(guide: Guide): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: GUIDES_QUERY_KEY,
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/me/guides', { signal }))).items,
    // Every reconnection invalidates it.
    staleTime: Infinity,
  });
  return data?.some((progress) => progress.guide === guide && !progress.completed) ?? false;
}

/** A failure is not reported, since its only effect is that the guide can appear again. */
export function useCompleteGuide(): (guide: Guide) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  function markCompleted(guide: Guide): void {
    queryClient.setQueryData<GuideProgress[]>(GUIDES_QUERY_KEY, (items) =>
      items?.map((progress) => (progress.guide === guide ? { guide, completed: true } : progress)),
    );
  }

  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (guide: Guide) =>
      unwrapResponse(api.POST('/me/guides/{guide}/complete', { params: { path: { guide } } })),
    onMutate: markCompleted,
    onSuccess: () => refetchQueries(queryClient, GUIDES_QUERY_KEY),
  }).mutate;
}

export function useReplayGuides() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me/guides')),
    onSuccess: () => refetchQueries(queryClient, GUIDES_QUERY_KEY),
  });
}
