import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { BatteryIcon } from '@/components/devices/StatusIcons';
import { Row, Text } from '@/components/ui';
import { getBatteryTone, getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';

import { DeviceCard } from './DeviceCard';
import { WifiStatusRow } from './WifiStatusRow';

export const LockCard = memo(function LockCard({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getLockStatus(lock);
  const { icon, tone } = LOCK_APPEARANCES[status];
  const statusText = t(`lock.statuses.${status}`);
  const level = lock.battery;

  const statusLabels = [statusText];
  if (level !== null)
    statusLabels.push(
      t(getBatteryTone(level) === 'red' ? 'device.lowBatteryLabel' : 'device.batteryLabel', { level }),
    );
  if (lock.online) statusLabels.push(t('device.online'));

  const statusReading = (
    <Text variant="secondary" tone={tone}>
      {statusText}
    </Text>
  );
  const batteryReading = level !== null && (
    <Row gap="xs">
      <BatteryIcon device={lock} />
      <Text variant="secondary" tabular>
        {t('device.batteryLevel', { level })}
      </Text>
    </Row>
  );
  return (
    <DeviceCard
      name={lock.name}
      icon={icon}
      tone={tone}
      statusLabels={statusLabels}
      onPress={() => navigation.navigate('LockDetail', { deviceId: lock.id })}
    >
      {batteryReading && statusReading}
      <WifiStatusRow device={lock}>{batteryReading || statusReading}</WifiStatusRow>
    </DeviceCard>
  );
});
