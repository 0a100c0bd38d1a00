import { inspect } from 'node:util';
import { HONEYPOT } from '@vanbook/core/documents/enquiryForm';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Enquiry } from '@vanbook/core/records/enquiries';
import { z } from 'zod';
import { fieldCalled, withNamePart } from './fieldNames.ts';

export interface PostedForm {
  key?: string;
  submission?: string;
  byRobot: boolean;
  enquiry: Partial<Enquiry>;
}

const plain = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const answerSchema = z
  .union([plain, z.array(plain)])
  .transform(value => [value].flat().join(', ').trim());
const formSchema = z.record(z.string(), z.unknown());

/** What form builders post for their own use. */
const MACHINERY = /^_|captcha|turnstile|nonce|token|^submit$/i;

const NOT_A_FORM = new Refusal(400, {
  code: 'invalid',
  message:
    'Send name, email, phone and message as text, in JSON or a form, or send a whole email as message/rfc822.',
});

function textOf(label: string, value: unknown): string {
  const text = answerSchema.safeParse(value).data;
  if (text === undefined && fieldCalled(label)) throw NOT_A_FORM;
  return text ?? inspect(value, { depth: 10 });
}

/** A field that Vanbook has no place for joins the message under its own name, so that nothing is lost. */
export function readForm(body: unknown): PostedForm {
  const given = formSchema.safeParse(body).data;
  if (!given) throw NOT_A_FORM;
  const form = Object.fromEntries(
    Object.entries(given).map(([label, value]) => [
      label,
      textOf(label, value),
    ]),
  );
  const { key, submission, [HONEYPOT]: bait, ...answers } = form;
  const enquiry: Partial<Enquiry> = {};
  const others: string[] = [];
  for (const [label, value] of Object.entries(answers)) {
    if (!value || MACHINERY.test(label)) continue;
    const field = fieldCalled(label);
    if (field && !enquiry[field]) enquiry[field] = value;
    else if (field === 'name' && enquiry.name)
      enquiry.name = withNamePart(enquiry.name, label, value);
    else others.push(`${label}: ${value}`);
  }
  enquiry.message = [enquiry.message, others.join('\n')]
    .filter(Boolean)
    .join('\n\n');
  return { key, submission, byRobot: !!bait, enquiry };
}
