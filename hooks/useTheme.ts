import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { colorsByScheme, type Colors, type ColorScheme } from '@/lib/colors';

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const appearance = useStore(useRuntime().settingsStore, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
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
