import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLiveAlerts } from '@/hooks/useAlerts';
import { useLocalNotifications, usePushTokenRegistration } from '@/hooks/useNotifications';
import { useServices } from '@/services/services';

/** Receives alerts on every screen, and opens the inbox when a notification is tapped. */
export function NotificationListener() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  useLiveAlerts();
  useLocalNotifications();
  usePushTokenRegistration();

  useEffect(
    () => notifications.subscribeToTaps(() => navigation.navigate('Alerts')),
    [notifications, navigation],
  );
  return null;
}
