import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useHasOpenSheet } from '@/components/ui/SheetProvider';
import { useLiveAlerts } from '@/hooks/useAlerts';
import { useLocalNotifications, usePushTokenRegistration } from '@/hooks/useNotifications';
import { useServices } from '@/services/services';

/** Receives alerts on every screen, and opens the inbox when a notification is tapped. */
export function NotificationListener() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const hasOpenSheet = useHasOpenSheet();
  const isTapPendingRef = useRef(false);
  useLiveAlerts();
  useLocalNotifications();
  usePushTokenRegistration();

  // A sheet would cover the inbox, and dismissing it would discard its input or cancel its enrollment.
  const handleTap = useEffectEvent(() => {
    isTapPendingRef.current = hasOpenSheet;
    if (hasOpenSheet) showToast('info', t('alerts.opensAfterSheet'));
    else navigation.navigate('Alerts');
  });

  useEffect(() => notifications.subscribeToTaps(() => handleTap()), [notifications]);

  useEffect(() => {
    if (hasOpenSheet || !isTapPendingRef.current) return;
    isTapPendingRef.current = false;
    navigation.navigate('Alerts');
  }, [hasOpenSheet, navigation]);

  return null;
}
