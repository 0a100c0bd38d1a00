import { html, multiline, type Html } from '@vanbook/core/documents/html';
import { fullTitle } from '@vanbook/core/documents/printable';
import { publicPage } from '@vanbook/core/documents/publicPage';
import { notice, toHtml } from '@vanbook/core/documents/toHtml';
import type { Invoice } from '@vanbook/core/records/billing';
import type { Business } from '@vanbook/core/records/business';
import { formatPhone, phoneKey } from '@vanbook/core/rules/contacts';
import { dueCents } from '@vanbook/core/rules/invoices';
import { formatMoney } from '@vanbook/core/rules/money';
import { formatDay } from '@vanbook/core/rules/zones';
import { answerForms, type RefusedAnswer } from './answerForms.ts';
import type { CustomerView } from './customerView.ts';

type Summary = [headline: string, detail: string];

function quoteSummary(
  quote: NonNullable<CustomerView['quote']>,
  { currency }: Business,
): Summary {
  const deposit = quote.depositCents
    ? ` A deposit of ${formatMoney(quote.depositCents, currency)} secures your booking.`
    : '';
  const lastDay = formatDay(quote.validUntil);
  switch (quote.standing) {
    case 'sent':
      return [
        `Your quote is ${formatMoney(quote.totalCents, currency)}`,
        `It is valid until ${lastDay}.${deposit}`,
      ];
    case 'accepted':
      return ['Quote accepted. Thank you.', `We have your answer.${deposit}`];
    case 'declined':
      return [
        'Quote declined',
        'Thank you for letting us know. If you change your mind, get in touch.',
      ];
    case 'expired':
      return [
        'This quote has expired',
        `It was valid until ${lastDay}. Get in touch and ask us to renew it.`,
      ];
    case 'withdrawn':
      return [
        'This quote is no longer open',
        'The job was cancelled, or another quote has taken its place.',
      ];
    case 'draft':
      return [
        'We are updating this quote',
        'You will get an email when the new version is ready.',
      ];
  }
}

function invoiceSummary(invoice: Invoice, business: Business): Summary {
  if (invoice.status === 'void')
    return ['This invoice was cancelled', 'There is nothing to pay on it.'];
  const due = dueCents(invoice);
  if (!due) return ['This invoice is paid', 'There is nothing more to pay.'];
  const howToPay =
    invoice.particulars?.seller.paymentInstructions ||
    business.paymentInstructions;
  return [
    `${formatMoney(due, business.currency)} to pay`,
    `Due on ${formatDay(invoice.dueDate)}, with the reference ${invoice.number}.\n${howToPay || 'Get in touch to arrange payment.'}`,
  ];
}

/** A field's own error is shown beside it, and the summary explains a quote that is no longer open. */
function refusalNotice(
  { refusal }: RefusedAnswer,
  { quote }: CustomerView,
): Html | undefined {
  if (quote?.standing !== 'sent')
    return notice('bad', 'Your answer was not recorded.');
  if (refusal.field === 'name' || refusal.field === 'reason') return undefined;
  return notice(
    'bad',
    'Your answer was not recorded, because this quote has changed since you opened it. Read it through, then answer again.',
  );
}

const contact = ({ phone, email, country }: Business): Html | '' =>
  (phone || email) &&
  html`<p class="muted" style="margin:20px 0;text-align:center;line-height:2">
    Any questions?
    ${phone && html`<a href="tel:${phoneKey(phone, country)}">${formatPhone(phone, country)}</a>`}
    ${phone && email && 'or'}
    ${email && html`<a href="mailto:${email}">${email}</a>`}
  </p>`;

export function customerPage(
  view: CustomerView,
  secret: string,
  refused?: RefusedAnswer,
): string {
  const { business, printable, quote, invoice } = view;
  const [headline, detail] = (quote && quoteSummary(quote, business)) ??
    (invoice && invoiceSummary(invoice, business)) ?? [
      'Your receipt',
      'Keep it for your records.',
    ];
  const open = quote?.standing === 'sent';
  return publicPage({
    title: `${printable ? fullTitle(printable) : 'Your quote'} from ${business.name}`,
    narrow: !printable,
    body: html`<section class="card">
        <p class="muted">${business.name}</p>
        <h1>${headline}</h1>
        <p>${multiline(detail)}</p>
        ${refused && refusalNotice(refused, view)}
        ${open && html`<a class="button" href="#answer">Accept or decline</a>`}
        ${printable && html`<a class="button quiet" href="${secret}/pdf">Download PDF</a>`}
      </section>
      ${printable && html`<section class="card">${toHtml(printable)}</section>`}
      ${open && answerForms(quote, business.currency, secret, refused)}
      ${contact(business)}`,
  });
}
