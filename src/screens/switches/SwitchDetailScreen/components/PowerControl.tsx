import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Card, Notice, Row, Stack, Text, Toggle } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { formatTimestamp } from '@/domain/time';
import { differsFromPhoneTime, getTimeZoneCity } from '@/domain/timeZones';
import { useSwitchPower } from '@/hooks/useDeviceCommands';
import { useCurrentHome } from '@/hooks/useHomes';
import { useNow } from '@/hooks/useNow';
import { useNextRunText } from '@/hooks/useTimers';
import { spacing } from '@/theme';

import { LampButton } from './LampButton';

export function PowerControl({ device }: { device: Device }) {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = useCurrentHome();
  const { status, canToggle, setPower } = useSwitchPower(device);
  const nextRunText = useNextRunText(device, 'long');
  const changeTime = formatTimestamp(device.switchState?.updatedAt ?? now, timeZone, now);
  const detail = joinDetails(
    device.online
      ? (nextRunText ?? t('device.since', { time: changeTime }))
      : t('device.lastSeen', { time: formatTimestamp(device.lastSeenAt, timeZone, now) }),
    differsFromPhoneTime(timeZone, now) && t('common.timeZone.cityTime', { city: getTimeZoneCity(timeZone) }),
  );

  return (
    <>
      <LampButton device={device} />
      <Card style={{ paddingVertical: spacing.md }}>
        <Row gap="md">
          <Stack fill>
            <Text variant="title">{t(`device.${status}`)}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
          <Toggle label={device.name} value={status === 'on'} disabled={!canToggle} onChange={setPower} />
        </Row>
      </Card>
      {!device.online && (
        <Notice tone="amber" icon="cloud-offline-outline" message={t('timers.switchOffline')} />
      )}
    </>
  );
}
