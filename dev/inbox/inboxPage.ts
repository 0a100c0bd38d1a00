import { readFileSync } from 'node:fs';
import { html, multiline, type Html } from '@vanbook/core/documents/html';
import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { ROLES } from '@vanbook/core/records/team';
import type { Attachment } from 'postal-mime';
import type { SampleFirm } from '../sample/generateFirm.ts';

export interface Letter {
  id: number;
  at: Date;
  channel: 'Email' | 'SMS';
  to: string;
  from?: string;
  subject?: string;
  text: string;
  html?: string;
  attachments: Attachment[];
}

export interface InboxView {
  appUrl: string;
  logins: Partial<SampleFirm['logins']>;
  letters: Letter[];
}

const STYLES = readFileSync(new URL('./inbox.css', import.meta.url), 'utf8');

const KEEP_LIST_FRESH = `
  let shown;
  setInterval(async () => {
    const list = await (await fetch('/letters' + location.search)).text();
    if (list !== shown) document.querySelector('nav').innerHTML = shown = list;
  }, 1000);`;

const DUTIES = {
  owner: 'Sees everything, with reports, the team and settings.',
  office: 'Takes enquiries, quotes, books crews and records payments.',
  crew: 'Has today’s job ready to start. Best in a phone-sized window.',
};

const timeOf = ({ at }: Letter): string => at.toTimeString().slice(0, 5);

export const letterList = (letters: readonly Letter[], open?: Letter): Html =>
  html`${letters.toReversed().map(
    letter =>
      html`<a
        href="/?open=${String(letter.id)}"
        aria-current="${String(letter === open)}"
      >
        <small
          ><b class="${letter.channel}">${letter.channel}</b
          ><span>${letter.to}</span><time>${timeOf(letter)}</time></small
        >
        <p>${letter.subject ?? letter.text}</p>
      </a>`,
  )}`;

const welcome = ({ logins }: InboxView): Html =>
  html`<h1>Sign in as one of the team</h1>
    <p>
      Open Vanbook and enter one of these addresses. Its code appears in this
      inbox, like every email and SMS. Nothing leaves this computer.
    </p>
    <ul class="logins">
      ${ROLES.map(
        role =>
          html`<li>
            <small>${ROLE_LABELS[role]}</small>
            <h2>${logins[role]?.name}</h2>
            <code>${logins[role]?.email}</code>
            <p>${DUTIES[role]}</p>
          </li>`,
      )}
    </ul>
    <p>
      A browser holds one sign-in. To be two people at once, open a private
      window for the second.
    </p>`;

function contentsOf(letter: Letter): Html {
  if (!letter.html)
    return html`<p class="bubble">${multiline(letter.text)}</p>`;
  return html`<iframe
    title="The email"
    sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${`${letter.html}<base target="_blank">`}"
  ></iframe>`;
}

const opened = (letter: Letter): Html =>
  html`<h1>${letter.subject ?? 'Text message'}</h1>
    <p>
      To ${letter.to}${letter.from && `, from ${letter.from}`}, at
      ${timeOf(letter)}
    </p>
    ${letter.attachments.map(
      ({ filename }, position) =>
        html`<a
          class="attachment"
          target="_blank"
          href="${`/letters/${letter.id}/attachments/${position}`}"
          >${filename}</a
        >`,
    )}
    ${contentsOf(letter)}`;

export function inboxPage(view: InboxView, open?: Letter): string {
  const body = html`<header>
      <strong>Demo inbox</strong>
      <a href="/">Logins</a>
      <a class="button" href="${view.appUrl}" target="vanbook">Open Vanbook</a>
    </header>
    <main>${open ? opened(open) : welcome(view)}</main>
    <nav aria-label="Emails and texts">${letterList(view.letters, open)}</nav>`;
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,"><title>Vanbook demo inbox</title><style>${STYLES}</style>${body}<script>${KEEP_LIST_FRESH}</script></html>`;
}
