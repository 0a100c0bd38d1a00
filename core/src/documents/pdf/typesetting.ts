// pdfmake sets text in one font and from left to right, so both are seen to before it gets any.
const SCRIPT_FONTS = {
  arabic: /\p{sc=Arabic}|[،؛؟ـ]/u,
  armenian: /\p{sc=Armenian}/u,
  bengali: /\p{sc=Bengali}/u,
  devanagari: /\p{sc=Devanagari}|[।॥]/u,
  emoji: /(?![©®™‼⁉↔-↙])[\p{Extended_Pictographic}\p{Emoji_Presentation}]/u,
  georgian: /\p{sc=Georgian}/u,
  gujarati: /\p{sc=Gujarati}/u,
  gurmukhi: /\p{sc=Gurmukhi}/u,
  // With kana, and the wide punctuation of Chinese and Japanese.
  han: /\p{sc=Han}|[\u3000-\u312f\uff00-\uffef]/u,
  hangul: /\p{sc=Hangul}/u,
  hebrew: /\p{sc=Hebrew}/u,
  kannada: /\p{sc=Kannada}/u,
  khmer: /\p{sc=Khmer}/u,
  malayalam: /\p{sc=Malayalam}/u,
  sinhala: /\p{sc=Sinhala}/u,
  tamil: /\p{sc=Tamil}/u,
  telugu: /\p{sc=Telugu}/u,
  thai: /\p{sc=Thai}/u,
};

/** A font for a script that Inter lacks. Inter has Latin, Greek and Cyrillic. */
export type ScriptFont = keyof typeof SCRIPT_FONTS;
export const SCRIPT_FONT_NAMES = Object.keys(SCRIPT_FONTS) as ScriptFont[];

interface Run {
  text: string;
  font?: ScriptFont;
  wordBreak?: 'break-all';
}
export type Typesetter = (text: string) => string | Run[];

const PLAINLY_INTER = /^[\n -\u02ff\u2010-\u2027]*$/;
const LETTER_WITH_MARKS = /.[\p{M}\p{Join_Control}]{0,8}/gsu;
/** pdfmake takes minutes to wrap a word of thousands of letters, so a longer one is given places to break. */
const LONGEST_WORD = 48;
const LETTERS_BETWEEN_BREAKS = 8;

const RTL_WORD = String.raw`(?:(?!\p{N})[\p{sc=Arabic}\p{sc=Hebrew}،؛؟ـ][\p{M}\p{Join_Control}]*)+`;
const RTL_PHRASE = new RegExp(
  String.raw`${RTL_WORD}(?:[ -@\p{N}]+${RTL_WORD})*`,
  'gu',
);
const RTL_PART = new RegExp(
  String.raw`${RTL_WORD}|\p{N}+(?:[.,:/-]\p{N}+)*|.`,
  'gu',
);
const SHORT_LINE = /\S.{0,40}(?= |$)|\S+/gu;
const MIRRORED: Record<string, string> = { '(': ')', ')': '(' };

/**
 * The font turns each Arabic or Hebrew word round, and this turns the words round. A long phrase is first cut into
 * lines, since wrapping it afterwards would put its end at the top.
 */
const inVisualOrder = (text: string): string =>
  text.replace(RTL_PHRASE, phrase =>
    Array.from(phrase.matchAll(SHORT_LINE), ([line]) =>
      Array.from(line.matchAll(RTL_PART), ([part]) => MIRRORED[part] ?? part)
        .reverse()
        .join(''),
    ).join('\n'),
  );

function runsOf(text: string): Run[] {
  const runs: Run[] = [];
  let open: Run | undefined;
  let wordLength = 0;
  for (const [letter] of text.matchAll(LETTER_WITH_MARKS)) {
    const font = PLAINLY_INTER.test(letter)
      ? undefined
      : SCRIPT_FONT_NAMES.find(name => SCRIPT_FONTS[name].test(letter));
    wordLength = letter === ' ' || letter === '\n' ? 0 : wordLength + 1;
    const breaks =
      wordLength > LONGEST_WORD && wordLength % LETTERS_BETWEEN_BREAKS === 0;
    // The font would turn a number round like a word, so each digit stands alone.
    const alone = breaks || (font === 'arabic' && /\p{N}/u.test(letter));
    if (!open || open.font !== font || alone) {
      open = {
        text: '',
        ...(font && { font }),
        ...(breaks && { wordBreak: 'break-all' }),
      };
      runs.push(open);
    }
    open.text += letter;
    if (alone) open = undefined;
  }
  return runs;
}

/** Splits text into runs by font, and adds the fonts that it used to `needed`. */
export const typesetter =
  (needed: Set<ScriptFont>): Typesetter =>
  text => {
    if (text.length <= LONGEST_WORD && PLAINLY_INTER.test(text)) return text;
    const printable = text
      .normalize('NFC')
      .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
      .replace(/\t/g, ' ')
      .replace(
        /(?!\n|\p{Join_Control})[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu,
        '',
      );
    const runs = runsOf(inVisualOrder(printable));
    for (const { font } of runs) if (font) needed.add(font);
    return runs;
  };
