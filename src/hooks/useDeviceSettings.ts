import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';

import { useRefreshSnapshot } from './useHomes';

export function useUpdateDevice() {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn: ({ deviceId, ...body }: Schemas['UpdateDeviceBody'] & { deviceId: string }) =>
      unwrapResponse(api.PATCH('/devices/{id}', { params: { path: { id: deviceId } }, body })),
    onSuccess: useRefreshSnapshot(),
  });
}

/** `onRemoved` runs before the device leaves the snapshot, so that its screens can close first. */
export function useRemoveDevice(deviceId: string, onRemoved: () => void) {
  const api = useApi();
  const refreshSnapshot = useRefreshSnapshot();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/devices/{id}', { params: { path: { id: deviceId } } })),
    onSuccess() {
      onRemoved();
      return refreshSnapshot();
    },
  });
}
