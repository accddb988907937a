import { radii, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A tinted box with a hint, a warning or an error. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'accent',
  action,
}: NoticeProps) {
  const { tones } = useTheme();
  const style = {
    backgroundColor: tones[tone].tint,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  };

  return (
    <Row gap="md" style={style}>
      <Icon name={icon} color={tones[tone].text} />
      <Stack fill>
        <Text variant="secondary" color="text">
          {message}
        </Text>
      </Stack>
      {action && <TextButton {...action} tone={tone} />}
    </Row>
  );
}
