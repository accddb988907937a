import Ionicons from '@expo/vector-icons/Ionicons';

import { type Tone, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the text or control beside it carries the label. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps) {
  const { tones } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? tones[tone].icon} />;
}
