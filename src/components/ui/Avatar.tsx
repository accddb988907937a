import { type Tone, useTheme } from '@/theme';

import { Stack } from './Stack';
import { Text } from './Text';

const TONES: Tone[] = ['green', 'orange', 'accent', 'amber'];

function getInitials(name: string): string {
  const [firstWord = [], secondWord] = name.split(' ').map((word) => [...word]);
  return [firstWord[0], secondWord?.[0] ?? firstWord[1]].join('').toUpperCase();
}

/** The same name always gets the same tone. */
function getTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'accent';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { tones } = useTheme();
  const tone = getTone(name);

  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].tint }}
    >
      <Text variant={size > 40 ? 'sheetTitle' : 'labelStrong'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Stack>
  );
}
