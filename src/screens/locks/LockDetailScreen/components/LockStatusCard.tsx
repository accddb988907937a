import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { Icon, Row, Stack, Text } from '@/components/ui';
import { getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { formatElapsedTime } from '@/domain/time';
import { useLastSyncTime } from '@/hooks/useDevices';
import { useNow } from '@/hooks/useNow';
import { radii, spacing, useTheme } from '@/theme';

export function LockStatusCard({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const now = useNow();
  const lastSyncTime = useLastSyncTime(lock);
  const status = getLockStatus(lock);
  const { icon, tone } = LOCK_APPEARANCES[status];

  return (
    <Row
      accessible
      gap="md"
      style={[styles.card, { backgroundColor: tones[tone].tint, borderLeftColor: tones[tone].icon }]}
    >
      <Icon name={icon} tone={tone} size={34} />
      <Stack fill>
        <Text variant="title">{t(`lock.statuses.${status}`)}</Text>
        <Text variant="secondary" color="text">
          {t('lock.modeAndSync', {
            mode: t(`lock.modes.${lock.lockState?.mode ?? 'normal'}`),
            time: formatElapsedTime(lastSyncTime, now),
          })}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderLeftWidth: 4,
  },
});
