import { StyleSheet } from 'react-native';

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

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].text} />
      <Row fill wrap style={styles.content}>
        <Stack style={styles.message}>
          <Text variant="secondary" color="text">
            {message}
          </Text>
        </Stack>
        {action && <TextButton {...action} tone={tone} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { columnGap: spacing.md, rowGap: spacing.xs },
  // An action that needs more than the remaining width moves under the message.
  message: { flexGrow: 1, flexBasis: '70%' },
});
