import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { radii, spacing, typography, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | 'dangerOutline';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, loading, disabled }: ButtonProps) {
  const { colors, tones } = useTheme();
  const variants = {
    primary: { mode: 'contained' },
    secondary: { mode: 'contained-tonal' },
    text: { mode: 'text' },
    danger: { mode: 'contained', buttonColor: tones.red.text, textColor: colors.onAccent },
    dangerOutline: {
      mode: 'outlined',
      textColor: tones.red.text,
      theme: { colors: { outline: tones.red.text } },
    },
  } as const;

  return (
    <PaperButton
      {...variants[variant]}
      accessibilityLabel={label}
      icon={icon && (({ color }) => <Icon name={icon} color={color} />)}
      loading={loading}
      disabled={disabled}
      onPress={() => !loading && onPress()}
      maxFontSizeMultiplier={1.5}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && !loading && styles.labelWithoutIcon]}
    >
      {label}
    </PaperButton>
  );
}

/** Gives its buttons equal widths. The primary action comes last. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <Row gap="md">{Children.map(children, (child) => child && <Stack fill>{child}</Stack>)}</Row>;
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: 52 },
  label: { ...typography.bodyStrong, letterSpacing: 0 },
  labelWithoutIcon: { marginHorizontal: spacing.md },
});
