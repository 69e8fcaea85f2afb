import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { colorsByScheme, type Colors, type ColorScheme } from '@/lib/colors';

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}

/** Builds one style sheet per colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
