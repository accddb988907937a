import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { PULSE_DURATION_MS } from '@/config/timings';

/** Fades its content in and out while waiting for data or hardware. */
export function Pulse({ active = true, children }: { active?: boolean; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const shouldAnimate = active && !isMotionReduced;

  useEffect(() => {
    opacity.set(shouldAnimate ? withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true) : 1);
  }, [shouldAnimate, opacity]);

  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
