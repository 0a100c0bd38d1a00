import { DOCUMENT_STYLES, FONT_STACK } from './documentStyles.ts';
import { html } from './html.ts';
import { typeSizeOf } from './paper.ts';
import { fullTitle, type Printable } from './printable.ts';
import { toHtml } from './toHtml.ts';

/** A whole page, for a phone to print to PDF. */
export const printPage = (printable: Printable, marginPoints: number): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${fullTitle(printable)}</title>
        ${DOCUMENT_STYLES}
        <style>
          @page {
            margin: ${marginPoints}pt;
          }
          body {
            margin: 0;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
        </style>
      </head>
      <body
        style="font-family:${FONT_STACK};font-size:${typeSizeOf(printable)}pt"
      >
        ${toHtml(printable)}
      </body>
    </html>`.toString();
