import type { Content, createPdf } from 'pdfmake';
import { fullTitle, INK, present, type Printable } from '../printable.ts';
import { PAGE_MARGIN, pageSizeOf, typeSizeOf } from '../paper.ts';
import { blockContent, rule } from './blocks.ts';
import type { Sheet } from './tables.ts';
import { typesetter, type ScriptFont } from './typesetting.ts';

type Definition = Parameters<typeof createPdf>[0];

export type PdfFont = 'inter' | 'interBold' | ScriptFont;

interface PdfPlan<File> {
  definition: Definition;
  /** For pdfmake's `setFonts`. */
  fonts: Record<string, { normal: File | 'Helvetica'; bold?: File }>;
}

/** How far down a page a section's heading, or a paragraph's, may start and still have something under it. */
const LOWEST_START: Record<number, number> = { 1: 0.87, 2: 0.95 };
const FOOTER_CHARACTERS = 70;
const PAGE_NUMBER_WIDTH = 90;
/** The same height whichever fonts a line mixes. */
const EVEN_LINES = { lineHeight: 1.42, lineHeightMode: 'css' };

function masthead(
  { title, reference, letterhead, facts }: Printable,
  { set, width }: Sheet,
): Content {
  const half = width / 2;
  return {
    marginBottom: 14,
    columns: [
      {
        width: half,
        stack: present<Content>([
          letterhead.logo && {
            image: letterhead.logo,
            fit: [160, 52],
            marginBottom: 8,
          },
          {
            text: set(letterhead.name),
            bold: true,
            fontSize: letterhead.logo ? 12 : 16,
          },
          { text: set(letterhead.lines.join('\n')), style: 'muted' },
        ]),
      },
      {
        width: half,
        alignment: 'right',
        stack: [
          {
            text: set(title),
            bold: true,
            fontSize: 22,
            lineHeight: 1.15,
            color: INK.accent,
          },
          { text: set(reference), bold: true, fontSize: 11, marginBottom: 6 },
          ...facts.map(({ label, value }): Content => ({
            text: [
              { text: `${label}  `, style: 'muted' },
              { text: set(value) },
            ],
          })),
        ],
      },
    ],
  };
}

function footer(
  printable: Printable,
  { set, width }: Sheet,
): Definition['footer'] {
  const words = [...`${fullTitle(printable)} · ${printable.letterhead.name}`];
  const line =
    words.slice(0, FOOTER_CHARACTERS).join('') +
    (words.length > FOOTER_CHARACTERS ? '…' : '');
  return (page, pages) => ({
    margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
    style: 'muted',
    fontSize: 8,
    columns: [
      { text: set(line), width: width - PAGE_NUMBER_WIDTH },
      {
        text: `Page ${page} of ${pages}`,
        style: 'right',
        width: PAGE_NUMBER_WIDTH,
      },
    ],
  });
}

/** `fileOf` is asked only for the fonts that the text needs. */
export async function toPdfDefinition<File>(
  printable: Printable,
  fileOf: (font: PdfFont) => File | Promise<File>,
): Promise<PdfPlan<File>> {
  const needed = new Set<ScriptFont>();
  const fontSize = typeSizeOf(printable);
  const pageSize = pageSizeOf(printable);
  const sheet = {
    set: typesetter(needed),
    width: pageSize.width - 2 * PAGE_MARGIN,
    fontSize,
  };
  const definition: Definition = {
    info: {
      title: fullTitle(printable),
      author: printable.letterhead.name,
      creator: 'Vanbook',
    },
    language: 'en',
    pageSize,
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 54],
    defaultStyle: { font: 'inter', fontSize, color: INK.text, ...EVEN_LINES },
    styles: {
      muted: { color: INK.muted },
      right: { alignment: 'right' },
      figures: { alignment: 'right', fontFeatures: ['tnum'] },
      label: { color: INK.muted, bold: true, fontSize: fontSize * 0.8 },
    },
    content: [
      masthead(printable, sheet),
      rule(sheet.width, 1.5, INK.accent),
      ...printable.blocks.map(block => blockContent(block, sheet)),
    ],
    footer: footer(printable, sheet),
    pageBreakBefore: ({ headlineLevel = 0, startPosition }) =>
      startPosition.verticalRatio > (LOWEST_START[headlineLevel] ?? Infinity),
  };

  const fonts: PdfPlan<File>['fonts'] = {
    helvetica: { normal: 'Helvetica' },
    inter: { normal: await fileOf('inter'), bold: await fileOf('interBold') },
  };
  for (const font of needed) {
    const file = await fileOf(font);
    fonts[font] = { normal: file, bold: file };
  }
  return { definition, fonts };
}
