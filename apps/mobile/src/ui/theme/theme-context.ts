import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that selects the style sheet of the current theme. Call it at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
