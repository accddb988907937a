import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Stack, TextButton } from '@/components/ui';
import type { WifiField } from '@/domain/addDeviceFlow';
import { useIsOnline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

import { StepFooter } from '../components/StepFooter';
import { StepScreen } from '../components/StepScreen';
import { WifiTextField } from '../components/WifiTextField';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

export function WifiStep({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const passwordRef = useRef<TextInput>(null);
  const { wifi, wifiErrors, deviceType } = flow.state;

  function getFieldProps(field: WifiField) {
    return {
      value: wifi[field],
      error: wifiErrors[field],
      onChangeText: (value: string) => flow.dispatch({ type: 'editWifi', field, value }),
    };
  }

  function submitWifi(): void {
    if (wifi.wifiSsid === '')
      flow.dispatch({ type: 'rejectWifi', wifiErrors: { wifiSsid: t('addDevice.wifi.ssidRequired') } });
    else if (isOnline) flow.startBinding({ isWifiSkipped: false });
  }

  return (
    <StepScreen
      step="wifi"
      icon="wifi"
      title={t('addDevice.wifi.title')}
      hint={t(`addDevice.wifi.hints.${deviceType}`)}
      footer={<StepFooter flow={flow} action={{ label: t('addDevice.wifi.submit'), onPress: submitWifi }} />}
    >
      <WifiTextField
        {...getFieldProps('wifiSsid')}
        label={t('addDevice.wifi.ssidLabel')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <WifiTextField
        {...getFieldProps('wifiPassword')}
        label={t('addDevice.wifi.passwordLabel')}
        ref={passwordRef}
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={submitWifi}
      />
      {isOnline && (
        <Stack style={{ paddingVertical: spacing.md }}>
          <TextButton
            label={t('addDevice.wifi.skip')}
            onPress={() => flow.startBinding({ isWifiSkipped: true })}
          />
        </Stack>
      )}
    </StepScreen>
  );
}
