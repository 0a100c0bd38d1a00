export type { Colour, Theme, Tone } from './palettes';
export * from './tokens';
export { themedStyles, useTheme } from './useTheme';
