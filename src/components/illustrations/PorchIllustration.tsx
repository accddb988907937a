import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type IconName, IconTile } from '@/components/ui';
import { radii, shadows, type Tone, useTheme } from '@/theme';

const LIGHT_PALETTE = {
  sky: '#EEF2FF',
  door: '#4F46E5',
  upperStep: '#A5B4FC',
  lowerStep: '#C7D2FE',
  iron: '#312E81',
};
const DARK_PALETTE = {
  sky: '#1E2247',
  door: '#6366F1',
  upperStep: '#4B509B',
  lowerStep: '#363A78',
  iron: '#A5B4FC',
};

interface PorchIllustrationProps {
  width?: number;
  /** Turns the lamp and the window off, for errors and offline states. */
  isUnlit?: boolean;
  /** Names the subject of an empty state. */
  badgeIcon?: IconName;
  badgeTone?: Tone;
}

export function PorchIllustration({ width = 240, isUnlit, badgeIcon, badgeTone }: PorchIllustrationProps) {
  const { isDark, colors } = useTheme();
  const glowId = useId();
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 200) / 260} viewBox="0 0 260 200">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor="#FBBF24" stopOpacity={0.75} />
            <Stop offset="1" stopColor="#FBBF24" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={130} cy={100} r={92} fill={palette.sky} />
        {!isUnlit && <Circle cx={186} cy={80} r={52} fill={`url(#${glowId})`} />}
        <Path d="M82 170V84a38 38 0 0 1 76 0v86z" fill={palette.door} />
        <Path d="M98 86a22 22 0 0 1 44 0v8H98z" fill={isUnlit ? palette.lowerStep : '#FDE68A'} />
        <Path d="M120 62v32" stroke={palette.door} strokeWidth={3} />
        <Rect x={139} y={112} width={10} height={26} rx={5} fill="#FFFFFF" />
        <Circle cx={144} cy={119} r={2.4} fill={isUnlit ? '#9CA3AF' : '#10B981'} />
        <Rect x={70} y={170} width={100} height={8} rx={3} fill={palette.upperStep} />
        <Rect x={56} y={178} width={128} height={8} rx={3} fill={palette.lowerStep} />
        <Path d="M186 56v10" stroke={palette.iron} strokeWidth={3} strokeLinecap="round" />
        <Path d="M175 72l11-8 11 8z" fill={palette.iron} />
        <Path d="M177 72h18l-3 20h-12z" fill={isUnlit ? palette.lowerStep : '#FBBF24'} />
        <Rect x={179} y={91} width={14} height={3} rx={1.5} fill={palette.iron} />
        <Path d="M196 162h22l-3 24h-16z" fill="#818CF8" />
        <Path
          d="M207 162c-14-6-14-22-10-30 8 6 11 18 10 30zm0 0c0-14 6-24 15-27 2 10-3 23-15 27z"
          fill="#34D399"
        />
      </Svg>
      {badgeIcon && (
        <View
          style={{
            position: 'absolute',
            left: '10%',
            top: '42%',
            padding: 4,
            borderRadius: radii.pill,
            backgroundColor: colors.surface,
            boxShadow: shadows.card,
          }}
        >
          <IconTile icon={badgeIcon} tone={badgeTone} size={width * 0.22} round />
        </View>
      )}
    </View>
  );
}
