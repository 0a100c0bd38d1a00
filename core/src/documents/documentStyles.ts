import { html } from './html.ts';

export const FONT_STACK =
  'Inter,-apple-system,BlinkMacSystemFont,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

/** What inline styles cannot say. Any page that holds a document puts it in its head. */
export const DOCUMENT_STYLES = html`<style>
  .doc {
    overflow-wrap: anywhere;
  }
  .doc table {
    border-collapse: collapse;
    font: inherit;
  }
  .doc .rows th {
    overflow-wrap: normal;
  }
  .doc .rows td {
    min-width: 4.5em;
  }
  .doc .rows [align='right'],
  .doc .totals [align='right'] {
    min-width: 0;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .doc tr,
  .doc .totals,
  .doc figure {
    break-inside: avoid;
  }
  .doc .heading,
  .doc h3 {
    break-after: avoid;
  }
  @media screen and (max-width: 560px) {
    .doc .stack {
      display: block !important;
      width: auto !important;
      padding: 0 0 14px !important;
      text-align: left !important;
    }
    .doc .facts {
      margin-left: 0 !important;
    }
    .doc .minor {
      display: none !important;
    }
    .doc .folded {
      display: block !important;
    }
  }
</style>`;
