import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';

import { useRefreshSnapshot } from './useHomes';

/** Pass `handledErrors` from a form, which shows the error of the name under its field. */
export function useCreateRoom(homeId: string, handledErrors?: 'fields') {
  const api = useApi();
  return useMutation({
    meta: { handledErrors },
    mutationFn: (name: string) =>
      unwrapResponse(api.POST('/homes/{id}/rooms', { params: { path: { id: homeId } }, body: { name } })),
    onSuccess: useRefreshSnapshot(),
  });
}
