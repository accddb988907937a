import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { Icon, Stack, Text, Touchable } from '@/components/ui';
import { getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { formatElapsedTime } from '@/domain/time';
import { useLastSyncTime } from '@/hooks/useDevices';
import { useNow } from '@/hooks/useNow';
import { selectHome, selectLock } from '@/stores/preferencesStore';
import { radii, spacing, useTheme } from '@/theme';

/** Pressing it opens the lock's dial. */
export function LockStatusCard({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const now = useNow();
  const lastSyncTime = useLastSyncTime(lock);
  const status = getLockStatus(lock);
  const { icon, tone } = LOCK_APPEARANCES[status];

  function openDial(): void {
    selectHome(lock.homeId);
    selectLock(lock.id);
    navigation.navigate('Tabs', { screen: 'SmartLock' }, { pop: true });
  }

  return (
    <Touchable
      onPress={openDial}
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
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderLeftWidth: 4,
  },
});
