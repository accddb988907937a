import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Text, Toggle } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { useSwitchPower } from '@/hooks/useDeviceCommands';
import { useNextRunText } from '@/hooks/useTimers';

import { DeviceCard } from './DeviceCard';
import { WifiStatusRow } from './WifiStatusRow';

export const SwitchCard = memo(function SwitchCard({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, canToggle, setPower } = useSwitchPower(device);
  const isOn = status === 'on';
  const nextRunText = useNextRunText(device, 'short');
  const statusText = joinDetails(t(`device.${status}`), device.online && nextRunText);

  return (
    <DeviceCard
      name={device.name}
      icon={isOn ? 'bulb' : 'bulb-outline'}
      tone={isOn ? 'amber' : 'neutral'}
      statusLabels={[statusText]}
      control={<Toggle label={device.name} value={isOn} disabled={!canToggle} onChange={setPower} />}
      onPress={() => navigation.navigate('SwitchDetail', { deviceId: device.id })}
    >
      <WifiStatusRow device={device}>
        <Text variant="secondary">{statusText}</Text>
      </WifiStatusRow>
    </DeviceCard>
  );
});
