import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** The light around a lamp, inside an `Svg`. */
export function LampGlow(circleProps: { cx: number; cy: number; r: number }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor="#FBBF24" stopOpacity={0.75} />
          <Stop offset="1" stopColor="#FBBF24" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...circleProps} fill={`url(#${gradientId})`} />
    </>
  );
}
