import { Circle, G, Path, Rect } from 'react-native-svg';

import { LampGlow } from './LampGlow';

/** Keyed by what lies behind the artwork. */
const PALETTES = {
  light: { door: '#4F46E5', upperStep: '#A5B4FC', lowerStep: '#C7D2FE', iron: '#312E81' },
  dark: { door: '#6366F1', upperStep: '#4B509B', lowerStep: '#363A78', iron: '#A5B4FC' },
  gradient: { door: '#1E1B4B', upperStep: '#A5B4FC', lowerStep: '#818CF8', iron: '#1E1B4B' },
};

interface PorchArtworkProps {
  background: keyof typeof PALETTES;
  isUnlit?: boolean;
}

/** The door, lamp and plant in a 260 by 200 area of an `Svg`. They stand on y = 186. */
export function PorchArtwork({ background, isUnlit }: PorchArtworkProps) {
  const palette = PALETTES[background];

  return (
    <G>
      {!isUnlit && <LampGlow cx={186} cy={80} r={52} />}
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
    </G>
  );
}
