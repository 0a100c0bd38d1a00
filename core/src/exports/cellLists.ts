const ITEM =
  // eslint-disable-next-line no-control-regex -- JSON allows no control character inside a string.
  /,\s*(?:("(?:[^"\\\0-\x1f]|\\["\\bfnrt]|\\u[\da-f]{4})*")(?=,|$)|([^,]*))/g;

/** Several values on one line of a cell. One that could be misread is quoted as in JSON. */
export const joinList = (items: readonly string[]): string =>
  items
    .map(item => (/[",\r\n]/.test(item) ? JSON.stringify(item) : item))
    .join(', ')
    .replace(/(, )+$/, '');

export const splitList = (line: string): string[] =>
  [...`,${line}`.matchAll(ITEM)].map(([, quoted, plain = '']) =>
    quoted ? (JSON.parse(quoted) as string) : plain.trim(),
  );
