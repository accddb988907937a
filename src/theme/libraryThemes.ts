import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

/** Sets every MD3 role, because an unset one keeps Paper's purple. */
export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...MD3LightTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: tones.accent.tint,
      onPrimaryContainer: tones.accent.text,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: tones.accent.tint,
      onSecondaryContainer: tones.accent.text,
      tertiary: tones.amber.text,
      onTertiary: colors.onAccent,
      tertiaryContainer: tones.amber.tint,
      onTertiaryContainer: tones.amber.text,
      error: tones.red.text,
      onError: colors.onAccent,
      errorContainer: tones.red.tint,
      onErrorContainer: tones.red.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.tint,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.controlOutline,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.accentMuted,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: { ...DefaultTheme.fonts, medium: { fontFamily: 'System', fontWeight: '500' } },
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: tones.red.text,
    },
  };
}
