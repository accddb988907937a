import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, darkTones, lightColors, lightTones } from './colors';

export const lightTheme = { isDark: false, colors: lightColors, tones: lightTones };
export const darkTheme = { isDark: true, colors: darkColors, tones: darkTones };

export type Theme = typeof lightTheme;

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. Both variants are created once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightTheme));
  const darkStyles = StyleSheet.create(getStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
