import { Chip } from '@/components/ui';
import type { NotificationPermission } from '@/services/notifications/types';

import { MenuSection } from './MenuSection';
import { tapNotification, useFakeNotificationStore } from '../services/fakeNotifications';

const PERMISSIONS: { value: NotificationPermission; label: string }[] = [
  { value: 'requestable', label: 'Not asked yet' },
  { value: 'granted', label: 'Notifications allowed' },
  { value: 'blocked', label: 'Notifications denied' },
];

/** Stands in for the phone's notification settings and its notification tray. */
export function NotificationControls() {
  const { permission, titles } = useFakeNotificationStore();

  return (
    <>
      <MenuSection title="Notification permission">
        {PERMISSIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={value === permission}
            onPress={() => useFakeNotificationStore.setState({ permission: value })}
          />
        ))}
      </MenuSection>
      {titles.length > 0 && (
        <MenuSection title="Notification tray">
          {titles.map((title, index) => (
            <Chip key={index} icon="notifications" label={title} onPress={() => tapNotification(index)} />
          ))}
        </MenuSection>
      )}
    </>
  );
}
