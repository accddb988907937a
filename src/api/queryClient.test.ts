import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createQueryClient, createQueryPersistOptions } from './queryClient';

test('only the 50 most recently updated queries are stored', async () => {
  const queryClient = createQueryClient();
  const persistOptions = createQueryPersistOptions();
  queryClient.setQueryDefaults([], { meta: { isPersisted: true } });
  for (let index = 1; index <= 60; index++) queryClient.setQueryData([index], {}, { updatedAt: index });

  await persistQueryClientSave({ queryClient, ...persistOptions });

  const { queries } = (await persistOptions.persister.restoreClient()).clientState;
  expect(queries).toHaveLength(50);
  expect(Math.min(...queries.map(({ queryKey }) => queryKey[0]))).toBe(11);
});
