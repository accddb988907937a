import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  MutationCache,
  QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { showToast } from '@/components/ui/Toast';

import { ApiError, getErrorMessage, NetworkError } from './errors';
import type { HomeResource } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    /** The errors that the caller displays itself. All others appear in a toast. */
    mutationMeta: { handledErrors?: 'fields' | 'all' };
  }
}

const STORAGE_KEY = 'porchlight.queries';
/** A page of the log is about 25 kB, and Android cannot read an AsyncStorage value over 2 MB. */
const MAX_PERSISTED_QUERY_COUNT = 50;

/** Marks the mutations with which the user deletes or leaves a home. */
export const HOME_REMOVAL_MUTATION_KEY = ['removeHome'];

/** The prefix of a home's query keys. A `home.changed` message invalidates the queries under it. */
export function getHomeQueryKey(homeId: string, resource?: HomeResource): string[] {
  return resource ? ['homes', homeId, resource] : ['homes', homeId];
}

/** Unlike invalidation alone, this also restarts a first fetch, whose result may predate the change. */
export async function refetchQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Waits for a running refetch first. `fetchNextPage` alone would cancel it and lose its new items. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: Infinity,
        retry: (failureCount, error) => error instanceof NetworkError && failureCount < 1,
      },
      // By default a mutation pauses while offline and resumes later, which would queue an unlock.
      mutations: { networkMode: 'always', retry: 0, gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, { meta }) {
        const hasFieldErrors = error instanceof ApiError && error.fields !== undefined;
        const isHandled =
          meta?.handledErrors === 'all' || (meta?.handledErrors === 'fields' && hasFieldErrors);
        if (!isHandled) showToast('error', getErrorMessage(error));
      },
    }),
  });
}

export function keepFirstPage(data?: Partial<InfiniteData<unknown>> | null) {
  return data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) } : data;
}

function serializeRecentQueries({ clientState, ...client }: PersistedClient): string {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

export function createQueryPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeRecentQueries,
    }),
    buster: '1',
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
