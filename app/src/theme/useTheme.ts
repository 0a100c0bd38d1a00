import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { DARK, LIGHT, type Theme } from './palettes';

export const CurrentTheme = createContext(LIGHT);

export const useTheme = (): Theme => useContext(CurrentTheme);

/** A style for each token, to go in a sheet. A browser compiles a sheet once, but an inline style at every render. */
export const styleEach = <Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  describe: (token: Token) => Style,
): Record<Name, Style> =>
  Object.fromEntries(
    Object.entries<Token>(tokens).map(([name, token]) => [
      name,
      describe(token),
    ]),
  ) as Record<Name, Style>;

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
