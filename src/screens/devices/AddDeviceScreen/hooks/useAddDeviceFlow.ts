import { useFocusEffect } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type Dispatch, useCallback, useEffect, useReducer } from 'react';
import { BackHandler } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/ui';
import {
  type BindingOptions,
  canGoBack,
  createBindingRequest,
  type FlowAction,
  type FlowState,
  INITIAL_FLOW_STATE,
  reduceFlow,
} from '@/domain/addDeviceFlow';
import { isBindingFailure } from '@/domain/bindingFailures';
import { useBinding, useCreateBinding } from '@/hooks/useBindings';
import { useCompleteGuide } from '@/hooks/useGuides';
import { useRefreshSnapshot } from '@/hooks/useHomes';

export interface AddDeviceFlow {
  homeId: string;
  state: FlowState;
  dispatch: Dispatch<FlowAction>;
  /** Without `options`, this repeats the previous attempt. */
  startBinding: (options?: BindingOptions) => void;
}

/** Connects the flow's reducer to the server and to Android's back button. */
export function useAddDeviceFlow(homeId: string): AddDeviceFlow {
  const [state, dispatch] = useReducer(reduceFlow, INITIAL_FLOW_STATE);
  const createBinding = useCreateBinding(homeId);
  const polledBinding = useBinding(state.pendingBindingId);
  const completeGuide = useCompleteGuide();
  const refreshSnapshot = useRefreshSnapshot();
  const hasPreviousStep = canGoBack(state);

  useEffect(() => {
    if (!polledBinding) return;
    dispatch({ type: 'updateBinding', binding: polledBinding });
    if (polledBinding.error) void notificationAsync(NotificationFeedbackType.Error);
  }, [polledBinding]);

  useEffect(() => {
    if (!state.deviceId) return;
    void notificationAsync(NotificationFeedbackType.Success);
    void refreshSnapshot();
    completeGuide('bind');
  }, [state.deviceId, completeGuide, refreshSnapshot]);

  useFocusEffect(
    useCallback(() => {
      if (!hasPreviousStep) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch({ type: 'goBack' });
        return true;
      });
      return () => subscription.remove();
    }, [hasPreviousStep]),
  );

  function handleRequestError(error: Error): void {
    const apiError = error instanceof ApiError ? error : undefined;
    if (apiError && isBindingFailure(apiError.code))
      return dispatch({ type: 'failBinding', code: apiError.code });
    const { wifiSsid, wifiPassword } = apiError?.fields ?? {};
    dispatch({ type: 'rejectWifi', wifiErrors: { wifiSsid, wifiPassword } });
    if (!wifiSsid && !wifiPassword) showToast('error', getErrorMessage(error));
  }

  function startBinding(options: BindingOptions = {}): void {
    dispatch({ type: 'startBinding', options });
    createBinding.mutate(createBindingRequest({ ...state, ...options }), {
      onSuccess: (binding) => dispatch({ type: 'updateBinding', binding }),
      onError: handleRequestError,
    });
  }

  return { homeId, state, dispatch, startBinding };
}
