import type { ReactNode } from 'react';

import { ChipRow, Stack, Text } from '@/components/ui';
import { spacing } from '@/theme';

/** A caption above a row of chips. */
export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack style={{ paddingTop: spacing.xs }}>
      <Text variant="caption" selectable>
        {title}
      </Text>
      <ChipRow>{children}</ChipRow>
    </Stack>
  );
}
