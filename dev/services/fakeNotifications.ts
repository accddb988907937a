import { create } from 'zustand';

import { showToast } from '@/components/ui';
import type { NotificationPermission, Notifications } from '@/services/notifications/types';

interface FakeNotificationState {
  permission: NotificationPermission;
  /** The titles in the notification tray, newest first. */
  titles: string[];
}

export const useFakeNotificationStore = create<FakeNotificationState>(() => ({
  permission: 'requestable',
  titles: [],
}));

const tapListeners = new Set<() => void>();

export function tapNotification(tappedIndex: number): void {
  useFakeNotificationStore.setState(({ titles }) => ({
    titles: titles.filter((_, index) => index !== tappedIndex),
  }));
  tapListeners.forEach((listener) => listener());
}

async function grantPermission(): Promise<void> {
  useFakeNotificationStore.setState({ permission: 'granted' });
}

/** Shows a notification as a toast, and lists it in the dev menu. */
export const fakeNotifications: Notifications = {
  getPermission: async () => useFakeNotificationStore.getState().permission,
  requestPermission: grantPermission,
  openSettings: grantPermission,
  subscribeToPermission: useFakeNotificationStore.subscribe,
  getDeviceToken: async () => null,
  async showNotification({ title }) {
    useFakeNotificationStore.setState(({ titles }) => ({ titles: [title, ...titles] }));
    showToast('info', `Notification: ${title}`);
  },
  dismissNotifications: async () => useFakeNotificationStore.setState({ titles: [] }),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
