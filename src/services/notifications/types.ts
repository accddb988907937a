/** `blocked` can be changed only in the phone's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt and resolves after the answer. */
  requestPermission: () => Promise<unknown>;
  openSettings: () => Promise<void>;
  /** Calls `listener` whenever the permission may have changed. Returns a function that unsubscribes. */
  subscribeToPermission: (listener: () => void) => () => void;
  /** Returns the APNs or FCM token, or null if the build or the phone has none. */
  getDeviceToken: () => Promise<string | null>;
  showNotification: (content: { title: string; body: string }) => Promise<void>;
  dismissNotifications: () => Promise<void>;
  /** Also reports, once, the tap that started the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: () => void) => () => void;
}
