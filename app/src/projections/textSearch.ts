// A search first asks which rows have a word. If few do, it is quickest to start from them. If many do, a list that is
// read in its own order fills its page after testing a few.
import { LIMITS } from '@vanbook/core/rules/limits';
import type { Reader } from '../repositories/Reader';
import { fold, INDEXED_TEXT } from '../repositories/searchText';
import { allOf, joined, type Condition } from './conditions';

/** Two ways to the rows that have a word. */
export interface WordSearch {
  /** Is put to each row in turn. */
  test: Condition;
  /** Starts from a short list of rows, if there is one. */
  listed(): Promise<Condition | null>;
}

export interface Match {
  condition: Condition;
  /** The condition starts from a short list of rows. */
  few: boolean;
}

/** A phone number stays one word, however it is spaced. */
const WORDS = /[+(]*\d[\d\s().-]*[\d)](?![^\s,])|[^\s,]+/g;
const FEW_ROWS = 400;
/** The index holds runs of three letters, and a question to it ends at a null. */
const INDEXABLE = /^[^\0]{3,}$/u;

/** A pattern for GLOB. */
export const containing = (text: string): string =>
  `*${text.replace(/[*?[]/g, '[$&]')}*`;

/** A query for rowids. Triggers fill an index, so it also names the table whose changes it must follow. */
export const holding = (
  table: keyof typeof INDEXED_TEXT,
  word: string,
): Condition =>
  INDEXABLE.test(word)
    ? [
        `SELECT rowid AS place FROM ${table}Text(?) /* of ${table} */`,
        `"${word.replace(/"/g, '""')}"`,
      ]
    : [
        `SELECT rowid AS place FROM ${table} WHERE ${INDEXED_TEXT[table]} GLOB ?`,
        containing(word),
      ];

/** All that the queries give, for `IN_LIST`, or null if that is many. The first is one of `holding`. */
export async function fewRows(
  { sql }: Reader,
  ...queries: Condition[]
): Promise<string | null> {
  const [all, ...parameters] = joined(queries, 'UNION ALL');
  const [found] = await sql<{ places: string }>(
    `SELECT json_group_array(place) AS places FROM (${all} LIMIT ${FEW_ROWS}) HAVING count(*) < ${FEW_ROWS}`,
    parameters,
  );
  return found?.places ?? null;
}

/** One short list is enough, and the longest word is the likeliest to give it. Null if there are no words. */
export async function matchEveryWord(
  typed: string,
  searchFor: (word: string) => Promise<WordSearch>,
): Promise<Match | null> {
  const words = fold(typed.slice(0, LIMITS.nameLength)).match(WORDS);
  if (!words) return null;
  const searches = await Promise.all(
    [...new Set(words)].sort((a, b) => b.length - a.length).map(searchFor),
  );
  const testsBut = (one?: WordSearch): Condition[] =>
    searches.filter(search => search !== one).map(({ test }) => test);
  for (const search of searches) {
    const listed = await search.listed();
    if (listed)
      return { condition: allOf([listed, ...testsBut(search)]), few: true };
  }
  return { condition: allOf(testsBut()), few: false };
}
