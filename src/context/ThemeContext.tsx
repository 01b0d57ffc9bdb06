import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import type {ThemePreference} from '../models/preferences';
import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from '../theme/colors';

interface ThemeTokens {
  colors: Palette;
  isDark: boolean;
}

const THEMES = {
  light: {colors: LIGHT_PALETTE, isDark: false},
  dark: {colors: DARK_PALETTE, isDark: true},
};

const ThemeContext = createContext<ThemeTokens>(THEMES.light);

interface ThemeTokensProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeTokensProvider({
  preference,
  children,
}: ThemeTokensProviderProps): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemTheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useThemeTokens(): ThemeTokens {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return useThemeTokens().isDark ? darkStyles : lightStyles;
  };
}
