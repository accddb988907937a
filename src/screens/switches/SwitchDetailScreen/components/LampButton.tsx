import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Device } from '@/api/types';
import { GradientFill, Icon, Touchable } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { useSwitchPower } from '@/hooks/useDeviceCommands';
import { createStyles, radii, shadows, spacing, useTheme } from '@/theme';

const MAX_SIZE = 172;
// Leaves room for the first timers on a short screen.
const MAX_WINDOW_HEIGHT_FRACTION = 0.205;
const ICONS = { on: 'bulb', off: 'bulb-outline', offline: 'cloud-offline-outline' } as const;

function useFadeStyle(isVisible: boolean) {
  return useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
}

export function LampButton({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION));
  const { status, canToggle, setPower } = useSwitchPower(device);
  const isOn = status === 'on';
  const litStyle = useFadeStyle(isOn);
  const unlitStyle = useFadeStyle(!isOn);
  const iconColors = { on: colors.onGradient, off: colors.accent, offline: colors.textSecondary };

  function handlePress(): void {
    void selectionAsync();
    setPower(!isOn);
  }

  return (
    <Touchable
      aria-label={t(isOn ? 'device.turnOff' : 'device.turnOn', { name: device.name })}
      disabled={!canToggle}
      onPress={handlePress}
      style={[styles.lamp, { width: size, height: size }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, device.online ? styles.unlitFace : styles.offlineFace, unlitStyle]}
      />
      <Animated.View style={[StyleSheet.absoluteFill, litStyle]}>
        <GradientFill name="lamp" radius={radii.pill} />
      </Animated.View>
      <Icon name={ICONS[status]} size={Math.round(size * 0.4)} color={iconColors[status]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  lamp: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xxl,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
  },
  unlitFace: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentMuted,
    backgroundColor: colors.surface,
    boxShadow: `${shadows.card}, 0 0 0 12px ${tones.accent.tint}`,
  },
  offlineFace: {
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.tint,
  },
}));
