import { html, type Html } from '@vanbook/core/documents/html';
import type { RefusalBody } from '@vanbook/core/engine/Refusal';
import { quoteSchema, type Quote } from '@vanbook/core/records/billing';
import * as field from '@vanbook/core/records/fields';
import { LIMITS } from '@vanbook/core/rules/limits';
import { formatMoney } from '@vanbook/core/rules/money';
import { z } from 'zod';

const revision = z.coerce.number().int();

export const answerSchema = z.discriminatedUnion('answer', [
  z.object({
    answer: z.literal('accept'),
    revision,
    name: field.text(LIMITS.nameLength).min(1, 'Type your name to accept.'),
  }),
  z.object({
    answer: z.literal('decline'),
    revision,
    reason: quoteSchema.shape.declineReason.optional(),
  }),
]);

/** An answer that was not taken, with what the customer typed so that they need not type it again. */
export interface RefusedAnswer {
  typed: { name?: unknown; reason?: unknown };
  refusal: RefusalBody;
}

function complaint(
  name: string,
  refused?: RefusedAnswer,
): { attributes?: Html; message?: Html } {
  if (refused?.refusal.field !== name) return {};
  return {
    attributes: html`autofocus aria-invalid="true" aria-describedby="error"`,
    message: html`<p class="error" id="error">${refused.refusal.message}</p>`,
  };
}

export function answerForms(
  quote: Quote,
  currency: string,
  action: string,
  refused?: RefusedAnswer,
): Html {
  const typed = (name: 'name' | 'reason'): string => {
    const value = refused?.typed[name];
    return typeof value === 'string' ? value : '';
  };
  const hidden = (answer: string): Html =>
    html`<input type="hidden" name="answer" value="${answer}" />
      <input type="hidden" name="revision" value="${quote.revision}" />`;
  const name = complaint('name', refused);
  const reason = complaint('reason', refused);
  return html`<section class="card" id="answer">
    <h2>Happy to go ahead?</h2>
    <p class="muted">
      By typing your name you accept quote ${quote.number} for
      ${formatMoney(quote.totalCents, currency)}${quote.terms && ' and its terms'}.
    </p>
    <form method="post" action="${action}">
      ${hidden('accept')}
      <label for="name">Your full name</label>
      <input
        id="name"
        name="name"
        type="text"
        autocomplete="name"
        required
        maxlength="${LIMITS.nameLength}"
        value="${typed('name')}"
        ${name.attributes}
      />
      ${name.message}
      <button>Accept quote</button>
    </form>
    <details ${typed('reason') && 'open'}>
      <summary>Not going ahead? Decline this quote</summary>
      <form method="post" action="${action}">
        ${hidden('decline')}
        <label for="reason">Would you tell us why? (optional)</label>
        <textarea id="reason" name="reason" rows="3" ${reason.attributes}>
${typed('reason')}</textarea>
        ${reason.message}
        <button class="quiet">Decline quote</button>
      </form>
    </details>
  </section>`;
}
