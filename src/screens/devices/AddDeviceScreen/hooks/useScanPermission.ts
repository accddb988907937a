import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PermissionName } from '@/domain/addDeviceFlow';
import { useServices } from '@/services/services';

import type { AddDeviceFlow } from './useAddDeviceFlow';

/** Requests a permission when its find method is selected, and detects a later grant in Settings. */
export function useScanPermission({ state, dispatch }: AddDeviceFlow, name: PermissionName): void {
  const permission = useServices().scanning.permissions[name];
  const isRequired = state.findMethod === name;
  const isDenied = state.permissions[name] === 'denied';

  useEffect(() => {
    if (!isRequired) return;
    void permission.requestAccess().then((isGranted) => dispatch({ type: 'setPermission', name, isGranted }));
  }, [isRequired, permission, name, dispatch]);

  useEffect(() => {
    if (!isDenied) return;
    // A request would loop here, because on Android it sends the app to the background and back.
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      dispatch({ type: 'setPermission', name, isGranted: await permission.isGranted() });
    });
    return () => subscription.remove();
  }, [isDenied, permission, name, dispatch]);
}
