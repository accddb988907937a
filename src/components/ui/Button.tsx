import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { MAX_LABEL_FONT_SCALE, radii, spacing, typography, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

const HEIGHT = 52;
const OUTLINE_WIDTH = 1;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text' | 'danger' | 'dangerOutline';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

/** Paper's own spinner is a progress bar without an accessible name. */
function renderSpinner({ color }: { color: string }) {
  return <ActivityIndicator aria-hidden color={color} />;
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
      icon={loading ? renderSpinner : icon && (({ color }) => <Icon name={icon} color={color} />)}
      disabled={disabled}
      onPress={() => !loading && onPress()}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={styles.button}
      contentStyle={variant === 'dangerOutline' ? styles.outlinedContent : styles.content}
      labelStyle={[styles.label, !icon && !loading && styles.labelWithoutIcon]}
    >
      {label}
    </PaperButton>
  );
}

/** Gives two buttons equal widths, or a line each if a label needs more. The primary action comes last. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={styles.row}>
      {Children.map(children, (child) => child && <Stack style={styles.cell}>{child}</Stack>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.md, marginHorizontal: -spacing.md / 2 },
  cell: { flexGrow: 1, minWidth: '50%', paddingHorizontal: spacing.md / 2 },
  button: { borderRadius: radii.control },
  content: { minHeight: HEIGHT },
  outlinedContent: { minHeight: HEIGHT - 2 * OUTLINE_WIDTH },
  label: { ...typography.bodyStrong, letterSpacing: 0 },
  labelWithoutIcon: { marginHorizontal: spacing.md },
});
