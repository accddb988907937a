import { Share } from 'react-native';

import { nativeFileSharing } from './fileSharing/nativeFileSharing';
import { nativeNotifications } from './notifications/nativeNotifications';
import { nativeScanning } from './scanning/nativeScanning';
import type { Services } from './services';
import { secureTokenStore } from './tokenStore/secureTokenStore';

export function createNativeServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

  return {
    apiUrl,
    socketUrl: process.env.EXPO_PUBLIC_SOCKET_URL || `${apiUrl.replace(/^http/, 'ws')}/ws`,
    fetch: (request, options) => fetch(request, options),
    createSocket: (url) => new WebSocket(url),
    tokenStore: secureTokenStore,
    fileSharing: nativeFileSharing,
    shareText: (message) => Share.share({ message }),
    scanning: nativeScanning,
    notifications: nativeNotifications,
  };
}
