import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Device } from '@/api/types';
import { PorchArtwork } from '@/components/illustrations/PorchArtwork';
import { GradientCard, Icon, Pulse, Text, Touchable } from '@/components/ui';
import { type HomeSummary, summarizeHome } from '@/domain/homeSummary';
import { findOpeningEvent } from '@/domain/lockStatus';
import { joinDetails } from '@/domain/text';
import { formatElapsedTime } from '@/domain/time';
import { useBoltCommand } from '@/hooks/useDeviceCommands';
import { useNow } from '@/hooks/useNow';
import { useLatestEvents } from '@/hooks/useUnlockEvents';
import { useIsOnline } from '@/stores/connectionStore';
import {
  createStyles,
  DISABLED_OPACITY,
  gradients,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/theme';

export function SummaryCard({ devices }: { devices: Device[] }) {
  const summary = summarizeHome(devices);
  if (summary.unlockedLock) return <UnlockedSummary summary={summary} lock={summary.unlockedLock} />;
  return (
    <GradientCard
      title={summary.title}
      detail={summary.detail}
      trailing={<SummaryPicture status={summary.status} />}
    />
  );
}

function SummaryPicture({ status }: Pick<HomeSummary, 'status'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (status === 'lockProblem') return <Icon name="alert-circle" size={28} color={colors.onGradient} />;

  return (
    <View aria-hidden style={styles.porch}>
      <Svg width={88} height={68} viewBox="48 38 192 148">
        <PorchArtwork background="gradient" isUnlit={status === 'unlit'} />
      </Svg>
    </View>
  );
}

function UnlockedSummary({ summary, lock }: { summary: HomeSummary; lock: Device }) {
  const { t } = useTranslation();
  const now = useNow();
  const event = findOpeningEvent(lock, useLatestEvents(lock).data);
  const openedBy =
    event?.actorName &&
    t('home.summary.openedBy', { name: event.actorName, time: formatElapsedTime(event.at, now) });

  return (
    <GradientCard
      title={summary.title}
      detail={joinDetails(openedBy, summary.detail)}
      trailing={lock.canUnlock && <LockButton lock={lock} />}
    />
  );
}

function LockButton({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { sendCommand, pendingAction } = useBoltCommand(lock.id);
  return (
    <Pulse active={pendingAction === 'lock'}>
      <Touchable
        aria-label={t('lock.lockNamed', { name: lock.name })}
        disabled={!isOnline || pendingAction !== undefined}
        onPress={() => sendCommand('lock')}
        style={[styles.lockButton, !isOnline && styles.disabled]}
      >
        <Icon name="lock-closed" size={15} color={gradients.summary.from} />
        <Text variant="labelStrong" style={styles.lockLabel}>
          {t('lock.lock')}
        </Text>
      </Touchable>
    </Pulse>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Stands on the card's bottom edge and adds no height.
  porch: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: -spacing.lg },
  lockButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradient,
  },
  lockLabel: { color: gradients.summary.from },
  disabled: { opacity: DISABLED_OPACITY },
}));
