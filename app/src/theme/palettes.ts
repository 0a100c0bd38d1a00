import type { Stage } from '@vanbook/core/records/jobs';

/** `solid` is for edges, dots and charts. `text` can be read on `soft`, on a card and on the page. */
interface ToneColours {
  solid: string;
  soft: string;
  text: string;
}

export type Tone =
  'neutral' | 'info' | 'success' | 'warning' | 'danger' | Stage;

type Hue = 'slate' | 'violet' | 'blue' | 'amber' | 'green' | 'teal' | 'red';

const tonesOf = (
  hues: Record<Hue, ToneColours>,
): Record<Tone, ToneColours> => ({
  neutral: hues.slate,
  info: hues.blue,
  success: hues.green,
  warning: hues.amber,
  danger: hues.red,
  enquiry: hues.slate,
  quoted: hues.violet,
  confirmed: hues.blue,
  in_progress: hues.amber,
  completed: hues.green,
  invoiced: hues.teal,
});

const LIGHT_COLOURS = {
  brand: '#00A950',
  /** On the brand's green and on members' colours. */
  onSolid: '#FFFFFF',
  action: '#007A3D',
  onAction: '#FFFFFF',
  danger: '#B91C1C',
  page: '#FFFFFF',
  card: '#F9FAFB',
  field: '#F3F4F6',
  /** Dialogs, sheets and menus. */
  raised: '#FFFFFF',
  text: '#111827',
  secondary: '#374151',
  muted: '#5B6472',
  border: '#E5E7EB',
  /** The edge of a field or a button. */
  outline: '#C9CED6',
  pressed: 'rgba(17, 24, 39, 0.12)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
};

export type Colour = keyof typeof LIGHT_COLOURS;

export interface Theme {
  dark: boolean;
  colours: Record<Colour, string>;
  tones: Record<Tone, ToneColours>;
}

export const LIGHT: Theme = {
  dark: false,
  colours: LIGHT_COLOURS,
  tones: tonesOf({
    slate: { solid: '#64748B', soft: '#E8ECF1', text: '#3F4C5F' },
    violet: { solid: '#8B5CF6', soft: '#EDE9FE', text: '#6D28D9' },
    blue: { solid: '#3B82F6', soft: '#E0ECFE', text: '#1D4ED8' },
    amber: { solid: '#F59E0B', soft: '#FEF3C7', text: '#92400E' },
    green: { solid: '#00A950', soft: '#DCF5E6', text: '#006B36' },
    teal: { solid: '#0D9488', soft: '#D0F5F0', text: '#0F645E' },
    red: { solid: '#DC2626', soft: '#FEE7E7', text: '#B91C1C' },
  }),
};

export const DARK: Theme = {
  dark: true,
  colours: {
    brand: '#00A950',
    onSolid: '#FFFFFF',
    action: '#2FD27A',
    onAction: '#111827',
    danger: '#FCA5A5',
    page: '#111827',
    card: '#1F2937',
    field: '#374151',
    raised: '#1F2937',
    text: '#F9FAFB',
    secondary: '#D1D5DB',
    muted: '#B0B7C3',
    border: '#374151',
    outline: '#566173',
    pressed: 'rgba(249, 250, 251, 0.16)',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: tonesOf({
    slate: { solid: '#94A3B8', soft: '#334155', text: '#D5DCE6' },
    violet: { solid: '#A78BFA', soft: '#372E66', text: '#D0C4FE' },
    blue: { solid: '#60A5FA', soft: '#1C3660', text: '#A9CFFD' },
    amber: { solid: '#FBBF24', soft: '#47361A', text: '#FCD34D' },
    green: { solid: '#2FD27A', soft: '#12402F', text: '#7BE8AE' },
    teal: { solid: '#2DD4BF', soft: '#134245', text: '#6FE9D8' },
    red: { solid: '#F87171', soft: '#4E232B', text: '#FCA5A5' },
  }),
};
