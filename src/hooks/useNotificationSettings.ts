import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { refetchQueries } from '@/api/queryClient';
import { useSocketMessage } from '@/api/socketMessages';
import type { Schemas } from '@/api/types';

export type NotificationSettingName = keyof Schemas['NotificationSettingsResponse'];

const SETTINGS_QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  useSocketMessage('alerts.settingsChanged', () => refetchQueries(queryClient, SETTINGS_QUERY_KEY));
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/me/notification-settings')),
    meta: { isPersisted: true },
  });
}

export function useUpdateNotificationSetting(name: NotificationSettingName) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in order, so the last of several quick presses wins.
    scope: { id: 'notificationSettings' },
    mutationFn: (isEnabled: boolean) =>
      unwrapResponse(api.PATCH('/me/notification-settings', { body: { [name]: isEnabled } })),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
  });
}
