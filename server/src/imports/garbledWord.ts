// Text that is not Unicode does not say what its bytes mean, and a list of names is too little to tell that from.
// Excel's "CSV (Macintosh)", "CSV (MS-DOS)" and other countries' "CSV" all pass for Windows-1252, with the wrong letters.

/** Where Western text has characters beyond ASCII. */
const USUAL = new RegExp(
  [
    // Small letters: within a word, and at its start.
    /(?<=\p{L})(?<!\p{Lu}{2}|[ß-ÿ])(?:ç[ãõ]|ää|öö|éé|[äöü]ß|æ(?=[a-z])|[ß-åç-ïñ-öø-ü])/u,
    /(?<!\p{L})[áäåéêöøü](?=[a-z])|(?<=\p{L} )à(?= )/u,
    // Capitals: at the start of a word, and among other capitals.
    /(?<!\p{L})(?:[ÀÁÄ-ÉÍÓÖØÚÜ](?=[A-Za-z])|Ó(?= ))/u,
    /(?<=[A-Z])(?:[À-ÏÑÖØ-Ü]|Ó(?=[A-Z]))(?![A-Z]{0,30}\p{Ll})/u,
    // Apostrophes, and closing quotation marks.
    /(?<=(?<!\p{L})[DLOdl])’|’(?=(?:[sdmtST]|ll|re|ve|clock)\b)/u,
    /’(?<=(?:[sS\P{L}]|‘.{1,200})’)(?!\p{L})/u,
    // Marks that open a word, that close one, that stand apart and that join two.
    /(?<!\p{L})[‘“«¿¡]/u,
    /[”»…®™°ºª²](?!\p{L})|(?<=\b\d*(?:m|ft))³/u,
    /(?<!\p{L})[£€¥¢©§•·×¼½¾–—](?!\p{L})/u,
    /(?<=[a-z])[–—](?=[A-Z\d])|(?<!\p{L})\u00a0|\u00a0(?!\p{Ll})/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'uy',
);

/** The first word that Western text would not have, such as "RenŽe" for "Renée". */
export function garbledWord(text: string): string | undefined {
  let checkedTo = 0;
  for (const { index } of text.matchAll(/\P{ASCII}/gu)) {
    if (index < checkedTo) continue;
    USUAL.lastIndex = index;
    if (!USUAL.test(text)) {
      const before = text.slice(Math.max(0, index - 30), index);
      const after = text.slice(index, index + 30);
      return `${/[^\s,;"|]*$/.exec(before)}${/^.[^\s,;"|]*/s.exec(after)}`;
    }
    checkedTo = USUAL.lastIndex;
  }
  return undefined;
}
