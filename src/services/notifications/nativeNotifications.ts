export const nativeNotifications = {};
