import { Platform, type TextStyle } from 'react-native';
import { hasMouse } from './pointer';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, round: 999 } as const;

export const target = {
  /** The least size of anything that a finger taps. */
  min: 44,
  /** A screen's main button. */
  main: 52,
  /** A row among many at a desk, which only a mouse can hit when it is thinner. */
  dense: hasMouse ? 30 : 44,
} as const;

export const widths = {
  card: 400,
  dialog: 480,
  form: 680,
  list: 880,
  detail: 1720,
  full: '100%',
} as const;

const inter = (weight: string): string =>
  Platform.OS === 'web'
    ? `Inter-${weight}, system-ui, sans-serif`
    : `Inter-${weight}`;

/** Each weight is a family of its own: Android finds a font by its file's name. */
export const fonts = {
  regular: inter('Regular'),
  medium: inter('Medium'),
  semibold: inter('SemiBold'),
  bold: inter('Bold'),
} as const;

export const typeScale = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.semibold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** How long a sheet takes to come or go. */
export const MOTION_MS = 200;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.06)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.22)',
} as const;
