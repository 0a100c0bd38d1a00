import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Theme } from './palettes';

export const CurrentTheme = createContext(LIGHT);

export const useTheme = (): Theme => useContext(CurrentTheme);

/** A style sheet that needs the theme's colours, as a hook. Each theme's sheet is made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (theme: Theme) => T,
): () => T {
  const light = StyleSheet.create(describe(LIGHT));
  const dark = StyleSheet.create(describe(DARK));
  return function useStyles(): T {
    return useTheme().dark ? dark : light;
  };
}
