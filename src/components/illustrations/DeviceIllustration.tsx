import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Device } from '@/api/types';
import { Icon, type IconName } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { createStyles, radii, spacing, type Tone, useTheme } from '@/theme';

import { LampGlow } from './LampGlow';

const KEYPAD_POINTS = [32, 41, 50].flatMap((cy) => [46, 55, 64].map((cx) => ({ cx, cy })));

interface DeviceIllustrationProps {
  type: Device['type'];
  size: number;
  /** A status in the lower corner. */
  badge?: { icon: IconName; tone: Tone };
}

export function DeviceIllustration({ type, size, badge }: DeviceIllustrationProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={tones.accent.tint} />
        {type === 'lock' ? <LockShapes /> : <SwitchShapes />}
      </Svg>
      {badge && (
        <Animated.View
          entering={ZoomIn.duration(TRANSITION_DURATION_MS)}
          style={[styles.badge, { backgroundColor: tones[badge.tone].icon }]}
        >
          <Icon name={badge.icon} size={Math.round(size / 5.5)} color={colors.onAccent} />
        </Animated.View>
      )}
    </View>
  );
}

function LockShapes() {
  const { isDark } = useTheme();
  return (
    <>
      <Rect x={39} y={16} width={38} height={90} rx={15} fill={isDark ? '#4338CA' : '#3730A3'} />
      <Rect x={36} y={15} width={38} height={90} rx={15} fill={isDark ? '#6366F1' : '#4F46E5'} />
      {KEYPAD_POINTS.map((point, index) => (
        <Circle key={index} {...point} r={2.3} fill="#E0E7FF" />
      ))}
      <Rect x={49} y={59} width={12} height={3} rx={1.5} fill="#A5B4FC" />
      <Circle cx={55} cy={82} r={12} fill="#312E81" />
      <Rect x={50} y={77} width={48} height={10} rx={5} fill="#A5B4FC" />
      <Circle cx={55} cy={82} r={9} fill="#FFFFFF" />
      <Circle cx={55} cy={82} r={4.5} fill="none" stroke="#A5B4FC" strokeWidth={2} />
    </>
  );
}

function SwitchShapes() {
  const { isDark } = useTheme();
  const bodyColor = isDark ? '#6366F1' : '#4F46E5';
  const ironColor = isDark ? '#A5B4FC' : '#312E81';

  return (
    <>
      <LampGlow cx={85} cy={48} r={32} />
      <Path d="M85 6v22" stroke={ironColor} strokeWidth={2} />
      <Circle cx={85} cy={43} r={7} fill="#FBBF24" />
      <Path d="M70 42a15 15 0 0 1 30 0z" fill={ironColor} />
      <Rect x={23} y={39} width={44} height={58} rx={11} fill="#C7D2FE" />
      <Rect x={20} y={37} width={44} height={58} rx={11} fill="#FFFFFF" />
      <Rect x={31} y={47} width={22} height={38} rx={6} fill={bodyColor} />
      <Path d="M31 66h22v13a6 6 0 0 1-6 6H37a6 6 0 0 1-6-6z" fill="#3730A3" />
      <Rect x={38} y={53} width={8} height={3} rx={1.5} fill="#FDE68A" />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picture: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: '36%',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
  },
}));
