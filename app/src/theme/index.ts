export type { Colour, Theme, Tone } from './palettes';
export * from './tokens';
export { styleEach, themedStyles, useTheme } from './useTheme';
