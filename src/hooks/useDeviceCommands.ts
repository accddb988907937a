import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';

import { useApi } from '@/api/ApiProvider';
import { type ApiClient, unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Device } from '@/api/types';
import { COMMAND_TIMEOUT_MS } from '@/config/timings';
import type { BoltAction } from '@/domain/dialState';
import { getMinServerTimeMs, useIsOnline } from '@/stores/connectionStore';
import { applyDeviceState } from '@/stores/homeStore';

/** The deadline starts here, so time spent in the network counts against it. */
async function sendBoltCommand(api: ApiClient, lockId: string, action: BoltAction): Promise<Device> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), COMMAND_TIMEOUT_MS);
  const lifetimeMs = action === 'logAttempt' ? -COMMAND_TIMEOUT_MS : COMMAND_TIMEOUT_MS;
  const expiresAt = new Date(getMinServerTimeMs() + lifetimeMs).toISOString();
  try {
    return await unwrapResponse(
      api.POST(`/devices/{id}/${action === 'lock' ? 'lock' : 'unlock'}`, {
        params: { path: { id: lockId } },
        body: { requestId: randomUUID(), expiresAt },
        signal: controller.signal,
      }),
      COMMAND_TIMEOUT_MS,
    );
  } catch (error) {
    throw controller.signal.aborted
      ? new ApiError({ code: 'no_response', message: t('lock.noResponse') })
      : error;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Returns the argument of the latest pending mutation under `mutationKey`, from any screen. */
function usePendingVariables<Variables>(mutationKey: string[]): Variables | undefined {
  const pendingVariables = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Variables,
  });
  return pendingVariables.at(-1);
}

/** Never optimistic: only the lock's report changes the displayed bolt. */
export function useBoltCommand(lockId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutationKey = ['bolt', lockId];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (action: BoltAction) => sendBoltCommand(api, lockId, action),
    onSuccess(lock) {
      applyDeviceState(lock.id, lock);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    onError: () => void notificationAsync(NotificationFeedbackType.Error),
  });

  /** Two presses can arrive before a render disables the control, and each would get its own request id. */
  function sendCommand(action: BoltAction): void {
    const pendingCount = queryClient.isMutating({
      mutationKey,
      predicate: ({ state }) => state.variables === action,
    });
    if (pendingCount === 0) mutate(action);
  }

  return { sendCommand, pendingAction: usePendingVariables<BoltAction>(mutationKey) };
}

/** Shows the requested power while the request is pending, and the reported power afterwards. */
export function useSwitchPower(device: Device) {
  const api = useApi();
  const isOnline = useIsOnline();
  const mutationKey = ['power', device.id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (power: boolean) =>
      unwrapResponse(
        api.PUT('/switches/{id}/power', { params: { path: { id: device.id } }, body: { power } }),
      ),
    onSuccess: (updatedDevice) => applyDeviceState(device.id, updatedDevice),
  });
  const power = usePendingVariables<boolean>(mutationKey) ?? device.switchState?.power;
  const powerStatus = power ? 'on' : 'off';

  return {
    status: device.online ? powerStatus : 'offline',
    canToggle: isOnline && device.online,
    setPower: (nextPower: boolean) => mutate(nextPower),
  } as const;
}
