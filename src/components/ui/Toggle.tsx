import { selectionAsync } from 'expo-haptics';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/config/timings';
import { createStyles, DISABLED_OPACITY, MIN_TARGET_SIZE, radii, useTheme } from '@/theme';

import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { controlOutline, toggleTrack } = useTheme().colors;
  const styles = useStyles();
  const position = useDerivedValue(() => withTiming(value ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(position.get(), [0, 1], [controlOutline, toggleTrack]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * THUMB_TRAVEL }] }));

  function handlePress(): void {
    void selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradient,
  },
}));
