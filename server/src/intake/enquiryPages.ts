import {
  enquiryFields,
  HONEYPOT,
  intakeUrl,
  type EnquiryField,
} from '@vanbook/core/documents/enquiryForm';
import { html, type Html } from '@vanbook/core/documents/html';
import { publicPage } from '@vanbook/core/documents/publicPage';
import type { RefusalBody } from '@vanbook/core/engine/Refusal';
import type { Business } from '@vanbook/core/records/business';
import type { Enquiry } from '@vanbook/core/records/enquiries';

interface Filled {
  /** Lets a second post of the same form count once. */
  submission: string;
  typed?: Partial<Enquiry>;
  problem?: RefusalBody;
}

const errorLine = (message: string): Html =>
  html`<p class="error" id="problem" role="alert">${message}</p>`;

function control(
  { name, label, type, autocomplete = 'off' }: EnquiryField,
  { typed, problem }: Filled,
): Html {
  const value = typed?.[name];
  const error = problem?.field === name && errorLine(problem.message);
  return html`<label for="${name}">${label}</label> ${
      type === 'textarea'
        ? html`<textarea id="${name}" name="${name}" rows="5">
${value}</textarea>`
        : html`<input
            id="${name}"
            name="${name}"
            type="${type}"
            value="${value}"
            autocomplete="${autocomplete}"
            ${name === 'name' && 'required'}
            ${error && html`aria-invalid="true" aria-describedby="problem" autofocus`}
          />`
    }
    ${error}`;
}

const card = (title: string, content: Html): string =>
  publicPage({
    title,
    narrow: true,
    body: html`<section class="card">${content}</section>`,
  });

export const enquiryPage = (business: Business, filled: Filled): string =>
  card(
    `Ask ${business.name} for a quote`,
    html`<p class="muted">${business.name}</p>
      <h1>Ask for a quote</h1>
      <p class="muted">
        We need your name, and an email or a phone number. The rest helps us to
        answer sooner.
      </p>
      ${filled.problem && !filled.problem.field && errorLine(filled.problem.message)}
      <form method="post" action="${intakeUrl('', business)}">
        ${enquiryFields(business).map(field => control(field, filled))}
        <p style="display:none">
          <label
            >Leave this empty
            <input name="${HONEYPOT}" tabindex="-1" autocomplete="off"
          /></label>
        </p>
        <input type="hidden" name="submission" value="${filled.submission}" />
        <p><button type="submit">Send enquiry</button></p>
      </form>`,
  );

export const thankYouPage = ({ name }: Business): string =>
  card(
    'Thank you',
    html`<h1>Thank you</h1>
      <p>${name} has your enquiry and will be in touch soon.</p>`,
  );

export const refusalPage = ({ message }: RefusalBody): string =>
  card(
    'This form is not working',
    html`<h1>This form is not working</h1>
      <p>${message}</p>`,
  );
