/** `answer` is the permission after the system's prompt. */
export function createFakeNotifications({
  permission = 'granted',
  answer = 'granted',
  deviceToken = null,
} = {}) {
  let permissionListener;
  let tapListener;

  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = answer)),
    openSettings: jest.fn(async () => {}),
    subscribeToPermission(listener) {
      permissionListener = listener;
      return () => (permissionListener = undefined);
    },
    getDeviceToken: async () => deviceToken,
    showNotification: jest.fn(async () => {}),
    dismissNotifications: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      tapListener = listener;
      return () => (tapListener = undefined);
    },
    tapNotification: () => tapListener(),
    changePermission(nextPermission) {
      permission = nextPermission;
      permissionListener();
    },
  };
}
