import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type GradientName, gradients } from '@/theme';

/** Covers its parent with a gradient and its glow. Render it before the parent's content. */
export function GradientFill({ name, radius }: { name: GradientName; radius: number }) {
  const gradientId = useId();
  const { from, to, glow } = gradients[name];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { borderRadius: radius, boxShadow: glow }]}>
      <View style={{ flex: 1, borderRadius: radius, backgroundColor: to, overflow: 'hidden' }}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.25" y1="0" x2="0.75" y2="1">
              <Stop offset="0" stopColor={from} />
              <Stop offset="1" stopColor={to} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
