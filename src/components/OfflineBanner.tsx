import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '@/domain/time';
import { getPhoneTimeZone } from '@/domain/timeZones';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useNow } from '@/hooks/useNow';
import { useConnectionStore } from '@/stores/connectionStore';
import { useHomeStore } from '@/stores/homeStore';
import { createStyles, spacing, useTheme } from '@/theme';

import { Icon, Row, Text } from './ui';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const now = useNow();
  const isOffline = useConnectionStore((state) => state.status === 'offline');
  const lastUpdatedAt = useHomeStore((state) => (isOffline ? state.lastUpdatedAt : null));
  const message =
    lastUpdatedAt === null
      ? undefined
      : t('common.offline.banner', { time: formatTimestamp(lastUpdatedAt, getPhoneTimeZone(), now) });
  const liveRegionProps = useLiveRegion(message);
  if (!message) return null;

  return (
    <Row accessible role="status" {...liveRegionProps} gap="sm" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color={tones.amber.text} />
      <Text variant="label" tone="amber">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: tones.amber.tint },
}));
