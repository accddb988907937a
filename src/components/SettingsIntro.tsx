import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Intro, Stack } from './ui';

interface SettingsIntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Shows the home, device or person that a settings screen is about. */
export function SettingsIntro({ illustration, ...texts }: SettingsIntroProps) {
  return (
    <Stack gap="md" style={{ paddingBottom: spacing.sm }}>
      <Stack align="center">{illustration}</Stack>
      <Intro compact {...texts} />
    </Stack>
  );
}
