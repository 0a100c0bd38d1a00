import { getOrMake } from '@vanbook/core/engine/source';
import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { DARK, LIGHT, type Theme } from './palettes';

const SYSTEM_THEME = Appearance.getColorScheme() === 'dark' ? DARK : LIGHT;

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

/** A style sheet that needs the theme's colours, as a hook. Each theme's sheet is made once, and only the likelier one ahead of time. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  const sheetFor = (theme: Theme): T =>
    getOrMake(sheets, theme, () => StyleSheet.create(describe(theme)));
  sheetFor(SYSTEM_THEME);
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
