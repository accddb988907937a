import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { GradientFill, Icon, type IconName, ProgressRing, Pulse, Text } from '@/components/ui';
import { HOLD_DURATION_MS, TRANSITION_DURATION_MS } from '@/config/timings';
import type { DialState } from '@/domain/dialState';
import { type GradientName, radii, spacing, type Tone, useTheme } from '@/theme';

const RING_SIZE = 216;
const DISC_SIZE = 174;
const TRANSITION = { duration: TRANSITION_DURATION_MS };
// The ring shows progress, so it also animates with reduced motion.
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface DialAppearance {
  icon: IconName;
  tone: Tone;
  gradient?: GradientName;
  isRingFull?: boolean;
  isWaiting?: boolean;
}

const APPEARANCES: Record<DialState, DialAppearance> = {
  locked: { icon: 'lock-closed', tone: 'accent', gradient: 'locked' },
  unknown: { icon: 'help', tone: 'accent', gradient: 'locked' },
  unlocking: { icon: 'lock-closed', tone: 'accent', gradient: 'locked', isRingFull: true, isWaiting: true },
  unlocked: { icon: 'lock-open', tone: 'orange', gradient: 'unlocked', isRingFull: true },
  locking: { icon: 'lock-open', tone: 'orange', gradient: 'unlocked', isRingFull: true, isWaiting: true },
  deadbolt: { icon: 'shield', tone: 'red' },
  jammed: { icon: 'warning', tone: 'red' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  appOffline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  connecting: { icon: 'wifi', tone: 'neutral', isWaiting: true },
};

interface DialFaceProps {
  state: DialState;
  isHolding: boolean;
  isPressed: SharedValue<boolean>;
}

export function DialFace({ state, isHolding, isPressed }: DialFaceProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { icon, tone, gradient, isRingFull, isWaiting = false } = APPEARANCES[state];
  const contentColor = gradient ? colors.onGradient : tones[tone].text;
  const progress = useSharedValue(isRingFull ? 1 : 0);

  useEffect(() => {
    progress.set(isHolding ? withTiming(1, HOLD_TIMING) : withTiming(isRingFull ? 1 : 0, TRANSITION));
  }, [isHolding, isRingFull, progress]);

  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed.get() ? 0.96 : 1, TRANSITION) }],
  }));

  return (
    <ProgressRing progress={progress} size={RING_SIZE} tone={tone}>
      <Animated.View style={[styles.disc, { backgroundColor: tones[tone].tint }, pressStyle]}>
        {gradient && <GradientFill name={gradient} radius={radii.pill} />}
        <Pulse active={isWaiting}>
          <Icon name={icon} size={60} color={contentColor} />
        </Pulse>
        <Text
          variant="bodyStrong"
          centered
          selectable={false}
          maxFontSizeMultiplier={1.3}
          style={{ color: contentColor }}
        >
          {t(`lock.dial.${isHolding ? 'holding' : state}.label`)}
        </Text>
      </Animated.View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
