import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useHomes } from '@/hooks/useHomes';
import { useEnableNotifications, useNotificationPermission } from '@/hooks/useNotifications';

/** The only way to the system's permission prompt, so the prompt always follows its explanation. */
export function PermissionHint() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const enableNotifications = useEnableNotifications();
  const receivesBatteryAlerts = useHomes().some((home) => home.canManage);
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Notice
      tone="amber"
      icon="notifications-off-outline"
      message={t(receivesBatteryAlerts ? 'alerts.permission.hint' : 'alerts.permission.memberHint')}
      action={{
        label: t(`alerts.permission.actions.${permission}`),
        onPress: () => enableNotifications.mutate(),
      }}
    />
  );
}
