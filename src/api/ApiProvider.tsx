import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/services/services';
import { clearSession } from '@/stores/sessionLifecycle';
import { useSessionStore } from '@/stores/sessionStore';

import { type ApiClient, createApiClient } from './client';
import { createQueryClient, createQueryPersistOptions } from './queryClient';

const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiProvider');
}

export function ApiProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createQueryPersistOptions);
  const [api] = useState(() =>
    createApiClient({
      apiUrl: services.apiUrl,
      fetch: services.fetch,
      getToken: () => useSessionStore.getState().token,
      onUnauthorized: () => void clearSession(services, queryClient),
    }),
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
