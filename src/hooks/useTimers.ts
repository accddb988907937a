import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey, refetchQueries } from '@/api/queryClient';
import type { Device, Schemas } from '@/api/types';
import { computeTimerChanges, type TimerValues } from '@/domain/timerForm';
import { findNextSwitchRun, type Timer } from '@/domain/timerRuns';
import { formatNextRun } from '@/domain/timerText';

import { useCurrentHome } from './useHomes';
import { useIdempotentRequest } from './useIdempotentRequest';
import { useTimeText } from './useNow';

/** All switches of a home share one request. */
export function useSwitchTimers(device: Device) {
  const api = useApi();
  return useQuery({
    queryKey: getHomeQueryKey(device.homeId, 'timers'),
    queryFn: () => unwrapResponse(api.GET('/homes/{id}/timers', { params: { path: { id: device.homeId } } })),
    select({ items, maxTimersPerSwitch }) {
      const timers = items.filter((timer) => timer.deviceId === device.id);
      return { timers, maxTimerCount: maxTimersPerSwitch };
    },
    meta: { isPersisted: true },
  });
}

/** Describes the switch's next run in the home's time zone. */
export function useNextRunText(device: Device, length: 'short' | 'long'): string | undefined {
  const { timeZone } = useCurrentHome();
  const timers = useSwitchTimers(device).data?.timers ?? [];
  return useTimeText((now) => {
    const run = findNextSwitchRun(timers, now);
    return run && formatNextRun(run, timeZone, now, length, device.switchState?.power);
  });
}

function useRefetchTimers(device: Device): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refetchQueries(queryClient, getHomeQueryKey(device.homeId, 'timers'));
}

/** Creates a timer, or changes `initialTimer`, which is the timer as the editor first showed it. */
export function useSaveTimer(device: Device, initialTimer?: Timer) {
  const api = useApi();
  const createTimer = useIdempotentRequest((body: Schemas['CreateTimerBody']) =>
    unwrapResponse(api.POST('/switches/{id}/timers', { params: { path: { id: device.id } }, body })),
  );
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn(values: TimerValues) {
      if (!initialTimer) return createTimer({ ...values, enabled: true });
      const body = computeTimerChanges(initialTimer, values);
      return unwrapResponse(api.PATCH('/timers/{id}', { params: { path: { id: initialTimer.id } }, body }));
    },
    onSuccess: useRefetchTimers(device),
  });
}

export function useSetTimerEnabled(device: Device, timerId: string) {
  const api = useApi();
  const params = { path: { id: timerId } };
  return useMutation({
    mutationFn: (enabled: boolean) =>
      unwrapResponse(api.PATCH('/timers/{id}', { params, body: { enabled } })),
    // Sends quick successive presses in order.
    scope: { id: timerId },
    onSuccess: useRefetchTimers(device),
  });
}

/** `onDeleted` runs before the timer leaves the list, so that its editor can close first. */
export function useDeleteTimer(device: Device, timerId: string, onDeleted: () => void) {
  const api = useApi();
  const refetchTimers = useRefetchTimers(device);
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/timers/{id}', { params: { path: { id: timerId } } })),
    onSuccess() {
      onDeleted();
      return refetchTimers();
    },
  });
}
