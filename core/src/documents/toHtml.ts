// Tables and inline styles carry the layout, because mail clients drop much else.
import { html, multiline, type Html } from './html.ts';
import {
  INK,
  inRowsOf,
  TONES,
  type Block,
  type BlockOf,
  type DataTable,
  type Printable,
  type TableColumn,
  type Tone,
} from './printable.ts';
import { signatureSvg } from './signatureSvg.ts';

const MUTED = `color:${INK.muted}`;
const LABEL = `${MUTED};font-size:.8em;font-weight:600;letter-spacing:.05em;text-transform:uppercase`;
const RULE = `1px solid ${INK.rule}`;

const label = (text: string): Html =>
  html`<h3 style="${LABEL};margin:0 0 3px">${text}</h3>`;

const across = (cells: Html[]): Html =>
  html`<table
    role="presentation"
    width="100%"
    cellpadding="0"
    cellspacing="0"
    style="margin-top:1.3em"
  >
    <tr valign="top">
      ${cells.map(cell => html`<td class="stack" width="${Math.floor(100 / cells.length)}%" style="padding-right:1em">${cell}</td>`)}
    </tr>
  </table>`;

export const notice = (tone: Tone, text: string): Html =>
  html`<p
    style="margin:1.3em 0 0;padding:.75em 1em;border-radius:8px;font-weight:600;color:${TONES[tone].text};background:${TONES[tone].fill}"
  >
    ${multiline(text)}
  </p>`;

const masthead = ({ title, reference, letterhead, facts }: Printable): Html =>
  html`<table
    role="presentation"
    width="100%"
    cellpadding="0"
    cellspacing="0"
    style="border-bottom:2px solid ${INK.accent}"
  >
    <tr valign="top">
      <td class="stack" width="55%" style="padding:0 1em 1.2em 0">
        ${letterhead.logo && html`<img src="${letterhead.logo}" alt="" style="display:block;max-width:200px;max-height:68px;margin-bottom:10px" />`}
        <div style="font-size:1.3em;font-weight:600">${letterhead.name}</div>
        <div style="${MUTED}">${multiline(letterhead.lines.join('\n'))}</div>
      </td>
      <td class="stack" style="padding-bottom:1.2em;text-align:right">
        <h2
          style="margin:0;font-size:2em;line-height:1.15;font-weight:600;color:${INK.accent}"
        >
          ${title}
        </h2>
        <div style="font-size:1.15em;font-weight:600">${reference}</div>
        <table
          class="facts"
          role="presentation"
          cellpadding="0"
          cellspacing="0"
          style="margin:6px 0 0 auto"
        >
          ${facts.map(
            fact =>
              html`<tr>
                <td style="${MUTED};padding-right:1em">${fact.label}</td>
                <td>${fact.value}</td>
              </tr>`,
          )}
        </table>
      </td>
    </tr>
  </table>`;

function table({ columns, rows }: DataTable): Html {
  const attributesOf = ({ numeric, minor }: TableColumn): Html =>
    html`align="${numeric ? 'right' : 'left'}"${minor && html` class="minor"`}`;
  const attributes = columns.map(attributesOf);
  const folded = (row: string[]): Html | '' => {
    const text = columns
      .flatMap(({ minor, numeric, heading }, at) => {
        if (!minor || !row[at]) return [];
        return numeric
          ? `${heading} ${row[at]}`.replace(/ /g, '\u00a0')
          : row[at];
      })
      .join(' · ');
    return (
      text &&
      html`<div class="folded" style="display:none;font-size:.9em;${MUTED}">
        ${text}
      </div>`
    );
  };
  const cells = (row: string[]): Html[] =>
    row.map(
      (cell, at) =>
        html`<td ${attributes[at]}>
          ${multiline(cell)}${at === 0 && folded(row)}
        </td>`,
    );
  return html`<table
    class="rows"
    width="100%"
    cellpadding="7"
    cellspacing="0"
    style="margin-top:1.3em;border-collapse:collapse"
  >
    <thead>
      <tr style="background:${INK.tint}">
        ${columns.map((column, at) => html`<th ${attributes[at]} style="${LABEL}">${column.heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        row =>
          html`<tr valign="top" style="border-bottom:${RULE}">
            ${cells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

const totals = ({ rows }: BlockOf<'totals'>): Html =>
  html`<table
    class="totals"
    role="presentation"
    cellpadding="0"
    cellspacing="0"
    style="width:100%;max-width:23em;margin:.6em 0 0 auto;border-collapse:collapse"
  >
    ${rows.map(
      row =>
        html`<tr
          style="${row.strong && `font-size:1.15em;font-weight:600;background:${INK.tint}`}"
        >
          <td style="padding:5px 7px">${row.label}</td>
          <td align="right" style="padding:5px 7px">${row.value}</td>
        </tr>`,
    )}
  </table>`;

const signature = ({ path, caption }: BlockOf<'signature'>): Html =>
  html`<figure style="max-width:300px;margin:1em 0 0">
    ${signatureSvg(path)}
    <figcaption
      style="border-top:1px solid ${INK.muted};padding-top:4px;${MUTED}"
    >
      ${caption}
    </figcaption>
  </figure>`;

function blockHtml(block: Block): Html | Html[] {
  switch (block.type) {
    case 'heading':
      return html`<h2
        class="heading"
        style="margin:1.7em 0 0;padding-bottom:.3em;border-bottom:${RULE};font-size:1.25em;font-weight:600"
      >
        ${block.text}
        <span style="font-size:.8em;font-weight:400;margin-left:.5em;${MUTED}"
          >${block.aside}</span
        >
      </h2>`;
    case 'panels':
      return across(
        block.panels.map(
          ({ heading, lines: [first = '', ...rest] }) =>
            html`${label(heading)}
              <div style="font-weight:600">${multiline(first)}</div>
              ${multiline(rest.join('\n'))}`,
        ),
      );
    case 'figures':
      return inRowsOf(4, block.figures).map(row =>
        across(
          row.map(
            figure =>
              html`${label(figure.label)}
                <div style="font-size:1.5em;font-weight:600">
                  ${figure.value}
                </div>`,
          ),
        ),
      );
    case 'table':
      return table(block);
    case 'totals':
      return totals(block);
    case 'text':
      return html`<div style="margin-top:1.3em">
        ${label(block.heading)}${multiline(block.text)}
      </div>`;
    case 'notice':
      return notice(block.tone, block.text);
    case 'photos':
      return html`<div>
        ${block.dataUris.map(uri => html`<img src="${uri}" alt="Photo of the damage" style="max-width:31%;max-height:170px;margin:8px 8px 0 0;vertical-align:top" />`)}
      </div>`;
    case 'signature':
      return signature(block);
  }
}

/** For a page or an email whose head has `DOCUMENT_STYLES`. */
export const toHtml = (printable: Printable): Html =>
  html`<div class="doc" style="line-height:1.45;color:${INK.text}">
    ${masthead(printable)}${printable.blocks.map(blockHtml)}
  </div>`;
