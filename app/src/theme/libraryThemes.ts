import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Theme } from './palettes';
import { fonts } from './tokens';

export function paperTheme({ dark, colours, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      primary: colours.action,
      onPrimary: colours.onAction,
      primaryContainer: tones.success.soft,
      onPrimaryContainer: tones.success.text,
      secondary: colours.secondary,
      onSecondary: colours.page,
      secondaryContainer: tones.success.soft,
      onSecondaryContainer: tones.success.text,
      tertiary: tones.info.text,
      onTertiary: colours.page,
      tertiaryContainer: tones.info.soft,
      onTertiaryContainer: tones.info.text,
      error: colours.danger,
      onError: colours.onAction,
      errorContainer: tones.danger.soft,
      onErrorContainer: tones.danger.text,
      background: colours.page,
      onBackground: colours.text,
      surface: colours.card,
      onSurface: colours.text,
      surfaceVariant: colours.field,
      onSurfaceVariant: colours.secondary,
      surfaceDisabled: colours.field,
      onSurfaceDisabled: colours.muted,
      outline: colours.outline,
      outlineVariant: colours.border,
      inverseSurface: colours.text,
      inverseOnSurface: colours.page,
      inversePrimary: tones.success.soft,
      backdrop: colours.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colours.card,
        level2: colours.raised,
        level3: colours.raised,
        level4: colours.raised,
        level5: colours.raised,
      },
    },
  };
}

export const navigationTheme = ({ dark, colours }: Theme): NavigationTheme => ({
  dark,
  colors: {
    primary: colours.action,
    background: colours.page,
    card: colours.card,
    text: colours.text,
    border: colours.border,
    notification: colours.danger,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
});
