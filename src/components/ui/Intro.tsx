import type { Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export interface IntroProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The centered icon, title and sentence at the top of a form or a sheet. */
export function Intro({ title, message, icon, tone, compact }: IntroProps & { compact?: boolean }) {
  return (
    <Stack gap={compact ? 'md' : 'lg'}>
      {icon && (
        <Stack align="center">
          <IconTile icon={icon} tone={tone} size={compact ? 64 : 80} round={compact} />
        </Stack>
      )}
      <Stack gap="xs">
        <Text role="heading" variant={compact ? 'sheetTitle' : 'title'} centered>
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'secondary' : 'body'} color="textSecondary" centered>
            {message}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}
