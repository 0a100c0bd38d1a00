import { html, type Html } from './html.ts';
import { INK, TONES } from './printable.ts';
import { DOCUMENT_STYLES, FONT_STACK } from './documentStyles.ts';

const STYLES = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: ${INK.tint};
    color: ${INK.text};
    font-family: ${FONT_STACK};
    line-height: 1.5;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  main {
    max-width: 820px;
    margin: 0 auto;
    padding: clamp(12px, 4vw, 40px) 12px;
  }
  main.narrow {
    max-width: 560px;
  }
  .card {
    margin-bottom: 12px;
    padding: clamp(16px, 4.5vw, 36px);
    border: 1px solid ${INK.rule};
    border-radius: 12px;
    background: #fff;
  }
  .card > :first-child {
    margin-top: 0 !important;
  }
  .card > :last-child {
    margin-bottom: 0;
  }
  .doc {
    font-size: 0.9375rem;
  }
  h1 {
    margin: 0;
    font-size: 1.5rem;
    line-height: 1.25;
  }
  h2 {
    margin: 0;
    font-size: 1.25rem;
  }
  p {
    margin: 8px 0;
  }
  a {
    color: ${INK.accent};
  }
  .muted {
    color: ${INK.muted};
  }
  .error {
    margin: 4px 0 0;
    color: ${TONES.bad.text};
    font-weight: 600;
  }
  label {
    display: block;
    margin: 16px 0 4px;
    font-weight: 600;
  }
  input,
  textarea {
    width: 100%;
    min-height: 48px;
    padding: 11px 12px;
    border: 1px solid #858d9b;
    border-radius: 8px;
    font: inherit;
    font-weight: 400;
  }
  textarea {
    resize: vertical;
  }
  [aria-invalid='true'] {
    border: 2px solid ${TONES.bad.text};
  }
  :focus-visible {
    outline: 2px solid ${INK.accent};
    outline-offset: 2px;
  }
  button,
  .button {
    display: inline-block;
    margin: 12px 8px 0 0;
    padding: 13px 24px;
    border: 1px solid ${INK.accent};
    border-radius: 12px;
    background: ${INK.accent};
    color: #fff;
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .quiet {
    background: #fff;
    color: ${INK.accent};
  }
  :is(button, .button):is(:hover, :active) {
    filter: brightness(0.92);
  }
  summary {
    margin-top: 12px;
    padding: 10px 0;
    color: ${INK.muted};
    cursor: pointer;
  }
  @media (max-width: 560px) {
    button,
    .button {
      width: 100%;
    }
  }
  @media print {
    body {
      background: none;
    }
    .card {
      padding: 0;
      border: 0;
    }
    form,
    details,
    .button {
      display: none;
    }
  }
</style>`;

interface PublicPage {
  title: string;
  body: Html;
  /** For a form or a short message. */
  narrow?: boolean;
}

/** A page for someone who is not signed in. It needs no JavaScript and no second request. */
export const publicPage = ({ title, body, narrow }: PublicPage): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLES}${DOCUMENT_STYLES}
      </head>
      <body>
        <main class="${narrow && 'narrow'}">${body}</main>
      </body>
    </html>`.toString();
