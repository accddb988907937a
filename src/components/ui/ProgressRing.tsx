import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, useTheme } from '@/theme';

import { Stack } from './Stack';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: DerivedValue<number>;
  size: number;
  strokeWidth?: number;
  tone?: Tone;
  children: ReactNode;
}

/** Fills clockwise from the top, around its children. */
export function ProgressRing({
  progress,
  size,
  strokeWidth = 10,
  tone = 'accent',
  children,
}: ProgressRingProps) {
  const { tones } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot at zero progress.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Stack align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tones[tone].tint} />
          <AnimatedCircle
            {...circle}
            stroke={tones[tone].text}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </Stack>
  );
}
