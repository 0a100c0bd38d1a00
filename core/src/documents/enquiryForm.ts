import type { Business } from '../records/business.ts';
import type { Enquiry } from '../records/enquiries.ts';
import { html } from './html.ts';

/** A field that people cannot see and robots fill in. No browser's autofill knows its name. */
export const HONEYPOT = 'leave_blank';

export interface EnquiryField {
  name: keyof Enquiry;
  label: string;
  type: 'text' | 'email' | 'tel' | 'date' | 'textarea';
  autocomplete?: string;
}

const MOVE: EnquiryField[] = [
  { name: 'from', label: 'Moving from', type: 'text' },
  { name: 'to', label: 'Moving to', type: 'text' },
  { name: 'date', label: 'Moving date, if you know it', type: 'date' },
  { name: 'message', label: 'What needs moving?', type: 'textarea' },
];

const OTHER_WORK: EnquiryField[] = [
  { name: 'from', label: 'Address', type: 'text' },
  { name: 'date', label: 'Preferred date, if you have one', type: 'date' },
  { name: 'message', label: 'What needs doing?', type: 'textarea' },
];

export const enquiryFields = ({ trade }: Business): EnquiryField[] => [
  { name: 'name', label: 'Your name', type: 'text', autocomplete: 'name' },
  { name: 'email', label: 'Email', type: 'email', autocomplete: 'email' },
  { name: 'phone', label: 'Phone', type: 'tel', autocomplete: 'tel' },
  ...(trade === 'removals' ? MOVE : OTHER_WORK),
];

/** Opened, it is the ready-made enquiry page. Posted to, it takes enquiries. */
export const intakeUrl = (publicUrl: string, { intakeKey }: Business): string =>
  `${publicUrl}/intake?key=${intakeKey}`;

/** The mailbox's address with the key that routes mail to this business. */
export const intakeEmail = (mailbox: string, { intakeKey }: Business): string =>
  mailbox.replace('@', `+${intakeKey}@`);

/** A form to paste into the firm's own website. It has no styles, so that it takes the site's. */
export function enquirySnippet(publicUrl: string, business: Business): string {
  const rows = enquiryFields(business).map(({ name, label, type }) => {
    const required = name === 'name' ? ' required' : '';
    const control =
      type === 'textarea'
        ? `<textarea name="${name}" rows="5"></textarea>`
        : `<input name="${name}" type="${type}"${required}>`;
    return `  <p><label>${label}<br>${control}</label></p>`;
  });
  return [
    `<form method="post" accept-charset="UTF-8" action="${html`${intakeUrl(publicUrl, business)}`}">`,
    ...rows,
    `  <p style="display:none"><label>Leave this empty <input name="${HONEYPOT}" tabindex="-1" autocomplete="off"></label></p>`,
    '  <p><button type="submit">Ask for a quote</button></p>',
    '</form>',
  ].join('\n');
}
