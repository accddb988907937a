import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { radii } from '@/theme';

import { PorchArtwork } from './PorchArtwork';

const STARS = [
  { cx: 92, cy: 58, r: 1.4 },
  { cx: 152, cy: 92, r: 1 },
  { cx: 166, cy: 34, r: 1.6 },
  { cx: 208, cy: 62, r: 1.2 },
  { cx: 246, cy: 24, r: 1 },
  { cx: 342, cy: 26, r: 1.4 },
  { cx: 378, cy: 66, r: 1 },
  { cx: 450, cy: 96, r: 1.3 },
  { cx: 506, cy: 44, r: 1.4 },
];

/** The whole house against an evening sky. It fills the available width by cropping its sides. */
export function DuskIllustration() {
  const skyId = useId();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox="0 0 600 300"
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#3730A3" />
            <Stop offset="0.4" stopColor="#6366F1" />
            <Stop offset="0.64" stopColor="#C4B5FD" />
            <Stop offset="0.82" stopColor="#FED7AA" />
          </LinearGradient>
        </Defs>
        <Rect width={600} height={280} fill={`url(#${skyId})`} />
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill="#E0E7FF" />
        ))}
        <Path d="M424 28a16 16 0 1 0 16 22a14 14 0 0 1-16-22z" fill="#FEF3C7" />
        <Path d="M0 232q90-36 200-6t220-8t180 12v50H0z" fill="#6D6FD8" />
        <G fill="#363A78">
          <Ellipse cx={160} cy={214} rx={19} ry={54} />
          <Circle cx={190} cy={252} r={24} />
          <Circle cx={128} cy={262} r={20} />
          <Circle cx={414} cy={248} r={28} />
          <Circle cx={452} cy={260} r={21} />
        </G>
        <Path d="M352 64h20v50h-20zM202 122l98-70 98 70v150H202z" fill="#1E2247" />
        <Path
          d="M190 128l110-78 110 78"
          fill="none"
          stroke="#171A3A"
          strokeWidth={11}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={300} cy={94} r={11} fill="#4B509B" />
        <Path d="M300 82v24M288 94h24" stroke="#1E2247" strokeWidth={2.5} />
        <Rect y={266} width={600} height={34} fill="#262A5C" />
        <G transform="translate(162 84)">
          <PorchArtwork background="dark" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Shrinks on a short screen and above the keyboard, so that the form under it stays in view.
  frame: { flexGrow: 1, minHeight: 156, maxHeight: 320, borderRadius: radii.sheet, overflow: 'hidden' },
});
