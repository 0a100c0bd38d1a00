import type { Content } from 'pdfmake';
import {
  INK,
  inRowsOf,
  TONES,
  type Block,
  type BlockOf,
} from '../printable.ts';
import { signatureSvg } from '../signatureSvg.ts';
import { dataTable, padded, totalsTable, type Sheet } from './tables.ts';

const GAP = 14;
const SIGNATURE_WIDTH = 240;

export const rule = (
  width: number,
  lineWidth: number,
  lineColor: string,
): Content => ({
  canvas: [
    { type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth, lineColor },
  ],
});

const label = (text: string, { set }: Sheet): Content => ({
  text: set(text.toUpperCase()),
  style: 'label',
  marginBottom: 2,
});

const shareOf = (sheet: Sheet, count: number): number =>
  (sheet.width - GAP * (count - 1)) / count;

const across = (
  stacks: Content[][],
  sheet: Sheet,
  count = stacks.length,
): Content => ({
  unbreakable: true,
  marginTop: GAP,
  columnGap: GAP,
  columns: stacks.map(stack => ({ stack, width: shareOf(sheet, count) })),
});

const heading = (
  { text, aside }: BlockOf<'heading'>,
  { set, width }: Sheet,
): Content => ({
  headlineLevel: 1,
  marginTop: 22,
  stack: [
    {
      marginBottom: 4,
      columns: [
        { text: set(text), bold: true, fontSize: 12, width: width / 2 },
        {
          text: set(aside ?? ''),
          style: ['muted', 'right'],
          marginTop: 2.5,
          width: width / 2,
        },
      ],
    },
    rule(width, 0.75, INK.rule),
  ],
});

export function blockContent(block: Block, sheet: Sheet): Content {
  const { set } = sheet;
  switch (block.type) {
    case 'heading':
      return heading(block, sheet);
    case 'panels':
      return across(
        block.panels.map(panel => [
          label(panel.heading, sheet),
          ...panel.lines.map((line, at) => ({
            text: set(line),
            bold: at === 0,
          })),
        ]),
        sheet,
      );
    case 'figures':
      return inRowsOf(4, block.figures).map(row =>
        across(
          row.map(figure => [
            label(figure.label, sheet),
            { text: set(figure.value), bold: true, fontSize: 14 },
          ]),
          sheet,
          4,
        ),
      );
    case 'table':
      return dataTable(block, sheet);
    case 'totals':
      return totalsTable(block, sheet);
    case 'text':
      return {
        headlineLevel: 2,
        marginTop: GAP,
        stack: [label(block.heading, sheet), { text: set(block.text) }],
      };
    case 'notice': {
      const { text: color, fill: fillColor } = TONES[block.tone];
      return {
        marginTop: GAP,
        table: {
          widths: [sheet.width - 20],
          body: [[{ text: set(block.text), bold: true, color, fillColor }]],
        },
        layout: padded(10, 7),
      };
    }
    case 'photos':
      return inRowsOf(3, block.dataUris).map(row =>
        across(
          row.map(image => [{ image, fit: [shareOf(sheet, 3), 130] }]),
          sheet,
          3,
        ),
      );
    case 'signature':
      return {
        unbreakable: true,
        marginTop: 6,
        stack: [
          { svg: signatureSvg(block.path).toString(), width: SIGNATURE_WIDTH },
          rule(SIGNATURE_WIDTH, 0.5, INK.muted),
          { text: set(block.caption), style: 'muted', marginTop: 4 },
        ],
      };
  }
}
