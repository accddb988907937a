import { Platform } from 'react-native';

import { showToast } from '@/components/ui';
import { nativeFileSharing } from '@/services/fileSharing/nativeFileSharing';
import type { Services } from '@/services/services';

import { devOptions } from '../options';
import { browserFileSharing } from './browserFileSharing';
import { fakeNotifications } from './fakeNotifications';
import { fakeScanning } from './fakeScanning';
import { fakeTokenStore } from './fakeTokenStore';

export const devServices: Services = {
  apiUrl: `http://${devOptions.host}:${devOptions.apiPort}`,
  socketUrl: `ws://${devOptions.host}:${devOptions.realtimePort}/ws`,
  fetch: (request, options) => fetch(request, options),
  createSocket: (url) => new WebSocket(url),
  tokenStore: fakeTokenStore,
  fileSharing: Platform.OS === 'web' ? browserFileSharing : nativeFileSharing,
  shareText: async (message) => showToast('info', `Shared: ${message}`),
  scanning: fakeScanning,
  notifications: fakeNotifications,
};
