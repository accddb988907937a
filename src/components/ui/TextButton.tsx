import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing, type Tone } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
}

/** An inline action. Negative margins give it a full-size target without adding height to its row. */
export function TextButton({ label, onPress, tone = 'accent' }: TextButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="labelStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
