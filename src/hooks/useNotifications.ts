import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { refetchQueries } from '@/api/queryClient';
import { useSocketMessage } from '@/api/socketMessages';
import type { NotificationPermission } from '@/services/notifications/types';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/connectionStore';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Undefined until the phone has answered. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: notifications.getPermission }).data;
}

/** Shows the system's prompt, or the phone's settings once the prompt is no longer available. */
export function useEnableNotifications() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();
  return useMutation({
    mutationFn: () =>
      permission === 'blocked' ? notifications.openSettings() : notifications.requestPermission(),
    onSuccess: () => refetchQueries(queryClient, PERMISSION_QUERY_KEY),
  });
}

/** Shows each relayed push as a local notification, while the permission is granted. */
export function useLocalNotifications(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();

  useEffect(
    () => notifications.subscribeToPermission(() => refetchQueries(queryClient, PERMISSION_QUERY_KEY)),
    [notifications, queryClient],
  );
  useSocketMessage('push.notification', ({ data }) => {
    if (permission === 'granted') void notifications.showNotification(data);
  });
}

/** Registers the phone's push token, if it has one, on each connection. A failure is retried on the next. */
export function usePushTokenRegistration(): void {
  const api = useApi();
  const { notifications } = useServices();
  const isOnline = useIsOnline();
  const permission = useNotificationPermission();
  const { mutate: registerToken } = useMutation({
    meta: { handledErrors: 'all' },
    async mutationFn() {
      const token = await notifications.getDeviceToken();
      if (token) await unwrapResponse(api.PUT('/me/push-token', { body: { token } }));
    },
  });

  useEffect(() => {
    if (isOnline && permission === 'granted') registerToken();
  }, [isOnline, permission, registerToken]);
}
