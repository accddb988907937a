import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { AppState, Linking } from 'react-native';

import type { Notifications } from './types';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification is not shown while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent, and does nothing on iOS. Android 13 shows no permission prompt until a channel exists. */
function createChannel(): Promise<unknown> {
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('alerts.title'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const nativeNotifications: Notifications = {
  // `status` is not used, because Android 13 reports `denied` before the first request.
  async getPermission() {
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async requestPermission() {
    await createChannel();
    await ExpoNotifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  subscribeToPermission(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },

  // The request fails in a build without push credentials, which is the default.
  getDeviceToken: () =>
    ExpoNotifications.getDevicePushTokenAsync().then(
      ({ data }) => data,
      () => null,
    ),

  async showNotification(content) {
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      content: { ...content, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissNotifications: ExpoNotifications.dismissAllNotificationsAsync,

  subscribeToTaps(listener) {
    function handleTap(): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }

    if (ExpoNotifications.getLastNotificationResponse()) handleTap();
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
