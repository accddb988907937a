import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Row, Stack, Text } from '@/components/ui';
import { MAX_LABEL_FONT_SCALE } from '@/theme';

import { BatteryIcon, WifiIcon } from './StatusIcons';

interface DeviceReadingProps {
  device: Device;
  centered?: boolean;
}

export function ModeReading({ device, centered }: DeviceReadingProps) {
  const { t } = useTranslation();
  return (
    <Reading
      label={t('lock.mode')}
      value={t(`lock.modes.${device.lockState?.mode ?? 'normal'}`)}
      centered={centered}
    />
  );
}

export function BatteryReading({ device, centered }: DeviceReadingProps) {
  const { t } = useTranslation();
  const value =
    device.battery === null ? t('device.unknown') : t('device.batteryLevel', { level: device.battery });
  return (
    <Reading
      label={t('device.battery')}
      value={value}
      icon={<BatteryIcon device={device} />}
      centered={centered}
    />
  );
}

export function WifiReading({ device, centered }: DeviceReadingProps) {
  const { t } = useTranslation();
  const value = t(device.online ? 'device.online' : 'device.offline');
  return (
    <Reading label={t('device.wifi')} value={value} icon={<WifiIcon device={device} />} centered={centered} />
  );
}

interface ReadingProps {
  label: string;
  value: string;
  icon?: ReactNode;
  centered?: boolean;
}

function Reading({ label, value, icon, centered }: ReadingProps) {
  return (
    <Stack accessible gap="xxs">
      <Text variant="caption" centered={centered} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
      <Row wrap justify={centered ? 'center' : undefined} style={{ columnGap: 5 }}>
        {icon}
        <Text variant="bodyStrong" centered={centered} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {value}
        </Text>
      </Row>
    </Stack>
  );
}
