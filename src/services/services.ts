import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { FileSharing } from './fileSharing/types';
import type { Notifications } from './notifications/types';
import type { DeviceScanning } from './scanning/types';
import type { TokenStore } from './tokenStore/types';

/** What an entry point hands to the app: the server's addresses and the phone's facilities. */
export interface Services {
  apiUrl: string;
  socketUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  createSocket: (url: string) => WebSocket;
  tokenStore: TokenStore;
  fileSharing: FileSharing;
  shareText: (message: string) => Promise<unknown>;
  scanning: DeviceScanning;
  notifications: Notifications;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
