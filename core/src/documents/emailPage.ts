import { html, multiline, type Html } from './html.ts';
import { INK } from './printable.ts';
import { DOCUMENT_STYLES, FONT_STACK } from './documentStyles.ts';

interface EmailPage {
  title: string;
  /** The name at the top. */
  sender: string;
  body: Html;
  /** A document, set apart below the message. */
  enclosure?: Html;
  footer?: string;
}

const card = (content: Html, fontSize: number): Html =>
  html`<tr>
      <td
        style="padding:20px;border-radius:12px;background:#ffffff;font-size:${fontSize}px"
      >
        ${content}
      </td>
    </tr>
    <tr>
      <td height="12"></td>
    </tr>`;

/** A table cell, because Outlook gives a link no padding. */
export const emailButton = (label: string, url: string): Html =>
  html`<table
    role="presentation"
    cellpadding="0"
    cellspacing="0"
    style="margin:20px 0 8px"
  >
    <tr>
      <td
        bgcolor="${INK.accent}"
        style="border-radius:12px;mso-padding-alt:14px 24px"
      >
        <a
          href="${url}"
          style="display:inline-block;padding:14px 24px;color:#ffffff;font-weight:600;text-decoration:none"
          >${label}</a
        >
      </td>
    </tr>
  </table>`;

export const emailPage = ({
  title,
  sender,
  body,
  enclosure,
  footer,
}: EmailPage): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${enclosure && DOCUMENT_STYLES}
      </head>
      <body style="margin:0;padding:8px;background:${INK.tint}">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellpadding="0"
          cellspacing="0"
          style="max-width:660px;font-family:${FONT_STACK};line-height:1.5;color:${INK.text};overflow-wrap:anywhere"
        >
          <tr>
            <td style="padding:16px 20px;font-size:20px;font-weight:600">
              ${sender}
            </td>
          </tr>
          ${card(body, 16)}${enclosure && card(enclosure, 14)}
          ${
            footer &&
            html`<tr>
              <td style="padding:0 20px 20px;font-size:13px;color:${INK.muted}">
                ${multiline(footer)}
              </td>
            </tr>`
          }
        </table>
      </body>
    </html>`.toString();
