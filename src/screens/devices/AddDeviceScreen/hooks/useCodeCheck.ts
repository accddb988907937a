import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/api/errors';
import { matchesSetupCode } from '@/domain/nearbyDevices';
import { useValidateSetupCode } from '@/hooks/useBindings';

import type { AddDeviceFlow } from './useAddDeviceFlow';

/** Has the server check a scanned or typed code, and advances the flow if it is usable. */
export function useCodeCheck({ homeId, state, dispatch }: AddDeviceFlow) {
  const { t } = useTranslation();
  const validation = useValidateSetupCode(homeId);
  const [error, setError] = useState<string>();

  function rejectCode(message: string): void {
    void notificationAsync(NotificationFeedbackType.Error);
    setError(message);
  }

  function describeError(cause: Error): string {
    const code = cause instanceof ApiError ? cause.code : undefined;
    if (code !== 'already_bound' && code !== 'already_in_home') return getErrorMessage(cause);
    return t('addDevice.find.codeError', {
      title: t(`addDevice.failures.${code}.title`),
      message: t(`addDevice.failures.${code}.message`),
    });
  }

  function checkCode(setupCode: string, onSettled?: () => void): void {
    setError(undefined);
    validation.mutate(setupCode, {
      onSettled,
      onError: (cause) => rejectCode(describeError(cause)),
      onSuccess(code) {
        if (state.nearbyDevice && !matchesSetupCode(state.nearbyDevice, code))
          return rejectCode(t('addDevice.code.otherDevice'));
        void notificationAsync(NotificationFeedbackType.Success);
        dispatch({ type: 'acceptCode', setupCode });
      },
    });
  }

  return { checkCode, isChecking: validation.isPending, error, setError };
}
