import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLiveAlerts } from '@/hooks/useAlerts';
import { useLocalNotifications, usePushTokenRegistration } from '@/hooks/useNotifications';
import { useServices } from '@/services/services';

/** Receives alerts on every screen, and opens the inbox when a notification is tapped. */
export function NotificationListener() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  useLiveAlerts();
  useLocalNotifications();
  usePushTokenRegistration();

  useEffect(
    () =>
      notifications.subscribeToTaps(() => {
        // A sheet lies above every screen, so it would cover the inbox.
        dismissSheets();
        navigation.navigate('Alerts');
      }),
    [notifications, navigation, dismissSheets],
  );
  return null;
}
