import type { ColumnUse, ImportColumn } from '@vanbook/core/protocol/imports';
import { isEmail } from '@vanbook/core/records/fields';
import { readPhone } from '@vanbook/core/rules/contacts';
import { shorten } from '@vanbook/core/rules/shorten';
import { meaningOf, meaningsOf } from './headings.ts';

/** A row that is not empty, with the number that a spreadsheet would show beside it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

/** Titles and export details above the headings take up no more rows than this. */
export const TOP_ROWS = 30;
const SAMPLE_SIZE = 20;
const SHOWN_LENGTH = 80;

const holdsContact = ({ cells }: SheetRow): boolean =>
  cells.some(cell => /\S@\S|(\d[ ()-]{0,2}){9}/.test(cell));

export const filledIn = ({ cells }: SheetRow): number =>
  cells.filter(cell => cell.trim()).length;

/** How many kinds of detail the row names. */
export const headingScore = (row: SheetRow): number =>
  holdsContact(row)
    ? 0
    : new Set(row.cells.flatMap(cell => meaningOf(cell)?.use ?? [])).size;

/** The first of those that score highest. */
export function best<T>(
  items: readonly T[],
  score: (item: T) => number,
): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Nothing, for a list that starts straight in with its customers. */
export function findHeadings(top: readonly SheetRow[]): SheetRow | undefined {
  const widest = Math.max(...top.map(filledIn));
  const wide = top.filter(row => filledIn(row) > widest / 2);
  // One known word on a short row is a title, such as "Customers".
  const named = top.filter(
    row => headingScore(row) > (wide.includes(row) ? 0 : 1),
  );
  const [first] = wide;
  return (
    best(named, headingScore) ??
    (first && !holdsContact(first) ? first : undefined)
  );
}

/** Gathers the first few values of each column. */
export function addToSamples(
  samples: readonly string[][],
  { cells }: SheetRow,
): void {
  samples.forEach((sample, index) => {
    const cell = sample.length < SAMPLE_SIZE && cells[index]?.trim();
    if (cell) sample.push(cell);
  });
}

/** By their headings, or failing that by what they hold. */
export function recogniseColumns(
  headings: readonly string[],
  samples: readonly string[][],
  country: string,
): ImportColumn[] {
  const meanings = meaningsOf(headings);
  const places: string[] = [];
  const tests = {
    email: isEmail,
    // Bare digits could as well be an account number.
    phone: (cell: string) =>
      /^0|\D/.test(cell) && !!readPhone(cell, country)?.isValid(),
  };

  function recognise(index: number, sample: string[]): ColumnUse {
    const meaning = meanings[index];
    if (!meaning) {
      const guess = (['email', 'phone'] as const).find(
        use =>
          !meanings.some(other => other?.use === use) &&
          sample.filter(tests[use]).length > sample.length / 2,
      );
      return guess && !/fax/i.test(headings[index] ?? '') ? guess : 'skip';
    }
    if (meaning.place === undefined) return meaning.use;
    if (!sample.length) return 'skip';
    if (!places.includes(meaning.place)) places.push(meaning.place);
    const uses = [meaning.use, `${meaning.use}2`] as const;
    return uses[places.indexOf(meaning.place)] ?? 'extra';
  }

  return headings.map((heading, index) => {
    const sample = samples[index] ?? [];
    return {
      heading: shorten(heading.trim(), SHOWN_LENGTH) || `Column ${index + 1}`,
      example: shorten(sample[0] ?? '', SHOWN_LENGTH),
      use: recognise(index, sample),
    };
  });
}
