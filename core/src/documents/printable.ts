export type Tone = 'good' | 'warning' | 'bad';

export interface Fact {
  label: string;
  value: string;
}

export interface TableColumn {
  heading: string;
  /** Set to the right, and left a number in a spreadsheet. */
  numeric?: boolean;
  /** On a narrow screen it moves under the row's first cell. */
  minor?: boolean;
}

export interface DataTable {
  columns: TableColumn[];
  rows: string[][];
}

/** A heading over a few lines, of which the first stands out. */
interface Panel {
  heading: string;
  lines: string[];
}

export type Block =
  | { type: 'heading'; text: string; aside?: string }
  | { type: 'panels'; panels: Panel[] }
  | { type: 'figures'; figures: Fact[] }
  | ({ type: 'table' } & DataTable)
  | { type: 'totals'; rows: (Fact & { strong?: boolean })[] }
  | { type: 'text'; heading: string; text: string }
  | { type: 'notice'; tone: Tone; text: string }
  | { type: 'photos'; dataUris: string[] }
  /** With no path, a line to sign on. */
  | { type: 'signature'; path?: string; caption: string };

export type BlockOf<T extends Block['type']> = Extract<Block, { type: T }>;

/** A document as plain data, with every value already in words. Renderers only lay it out. */
export interface Printable {
  /** "Tax invoice". */
  title: string;
  /** What tells it from others of its kind: a number, a customer or a day. */
  reference: string;
  letterhead: { name: string; lines: string[]; logo?: string };
  paper: 'A4' | 'LETTER';
  landscape?: boolean;
  /** Set beside the letterhead. */
  facts: Fact[];
  blocks: Block[];
}

export const INK = {
  text: '#111827',
  muted: '#5B6472',
  rule: '#E5E7EB',
  tint: '#F3F4F6',
  accent: '#007A3D',
} as const;

export const TONES: Record<Tone, { text: string; fill: string }> = {
  good: { text: '#065F32', fill: '#E3F6EB' },
  warning: { text: '#854D0E', fill: '#FEF3C7' },
  bad: { text: '#991B1B', fill: '#FEE2E2' },
};

export const fullTitle = ({ title, reference }: Printable): string =>
  `${title} ${reference}`.trim();

export const withLogo = (
  printable: Printable,
  logo: string | undefined,
): Printable => ({
  ...printable,
  letterhead: { ...printable.letterhead, logo },
});

/** Short enough for any file system, even at four bytes a character. */
export function pdfFileName(printable: Printable): string {
  const words = fullTitle(printable).replace(/[\s/\\:*?"<>|%#.,]+/g, ' ');
  return `${[...words].slice(0, 60).join('').trim()}.pdf`;
}

/** Leaves out the parts that a condition ruled out, and empty text. */
export const present = <T>(
  parts: readonly (T | false | '' | null | undefined)[],
): T[] => parts.filter(Boolean) as T[];

export const inRowsOf = <T>(size: number, items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, row) =>
    items.slice(row * size, (row + 1) * size),
  );
