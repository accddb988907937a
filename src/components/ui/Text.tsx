import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Theme, type Tone, typography, useTheme } from '@/theme';

const MAX_FONT_SCALE = 2;
// Titles grow less than body text, as in the system's own apps, so that a long word still fits a line.
const MAX_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to `textSecondary` for the secondary and caption variants, otherwise to `text`. */
  color?: keyof Theme['colors'];
  tone?: Tone;
  centered?: boolean;
  /** Gives digits equal widths, for times and counts. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color, tone, centered, tabular, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...props}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color ?? defaultColor], flexShrink: 1, minWidth: 0 },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'], flexShrink: 0 },
        style,
      ]}
    />
  );
}
