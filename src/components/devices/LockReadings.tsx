import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device } from '@/api/types';
import { Card, Notice, Row, Stack, Text } from '@/components/ui';
import { createStyles, MAX_LABEL_FONT_SCALE, spacing } from '@/theme';

import { BatteryIcon, WifiIcon } from './StatusIcons';

/** A lock's mode, battery and connection, and what to check if it is offline. */
export function LockReadings({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = lock.battery;

  return (
    <Stack gap="sm">
      <Card padded={false} style={styles.card}>
        <Reading label={t('lock.mode')} value={t(`lock.modes.${lock.lockState?.mode ?? 'normal'}`)} />
        <View style={styles.divider} />
        <Reading
          label={t('device.battery')}
          value={level === null ? t('device.unknown') : t('device.batteryLevel', { level })}
          icon={<BatteryIcon device={lock} />}
        />
        <View style={styles.divider} />
        <Reading
          label={t('device.wifi')}
          value={t(lock.online ? 'device.online' : 'device.offline')}
          icon={<WifiIcon device={lock} />}
        />
      </Card>
      {!lock.online && <Notice tone="amber" icon="cloud-offline-outline" message={t('lock.offlineHint')} />}
    </Stack>
  );
}

function Reading({ label, value, icon }: { label: string; value: string; icon?: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack accessible fill gap="xxs" style={styles.reading}>
      <Text variant="caption" centered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
      <Row wrap justify="center" style={styles.value}>
        {icon}
        <Text variant="bodyStrong" centered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {value}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: 10 },
  divider: { width: 1, backgroundColor: colors.border },
  reading: { paddingHorizontal: spacing.xs },
  value: { columnGap: 5 },
}));
