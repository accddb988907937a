import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type IconName, IconTile } from '@/components/ui';
import { radii, shadows, type Tone, useTheme } from '@/theme';

import { PorchArtwork } from './PorchArtwork';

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

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 200) / 260} viewBox="0 0 260 200">
        <Circle cx={130} cy={100} r={92} fill={isDark ? '#1E2247' : '#EEF2FF'} />
        <PorchArtwork background={isDark ? 'dark' : 'light'} isUnlit={isUnlit} />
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
