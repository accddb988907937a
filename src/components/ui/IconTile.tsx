import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on a tint of its own color. */
export function IconTile({ icon, tone = 'accent', size = 40, round }: IconTileProps) {
  const { tones } = useTheme();
  const borderRadius = size / (round ? 2 : 4);

  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: tones[tone].tint }}
    >
      <Icon name={icon} tone={tone} size={Math.max(18, size / 2)} />
    </Stack>
  );
}
