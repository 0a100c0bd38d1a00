import { createHash } from 'node:crypto';
import { deriveId } from '@vanbook/core/engine/deriveId';
import type { ArgsOf } from '@vanbook/core/operations/catalogue';
import type { Enquiry } from '@vanbook/core/records/enquiries';
import * as field from '@vanbook/core/records/fields';
import { LIMITS } from '@vanbook/core/rules/limits';
import { shorten } from '@vanbook/core/rules/shorten';
import type { Email } from 'postal-mime';
import { fieldCalled, withNamePart } from './fieldNames.ts';
import {
  forwardedLetter,
  letterOf,
  parseEmail,
  withoutQuotedFoot,
  type Letter,
} from './letters.ts';
import { isAutomaticAnswer, isBulk } from './robots.ts';

export const MOST_EMAIL_BYTES = 40 * 1024 * 1024;

const NOBODY_READS =
  /^(.{0,40}(no|do[-_.]?not)[-_.]?reply.{0,40}|wordpress|www-data|(web)?forms?|website)@/i;
const FORM_LINES = 300;
const THREAD_LENGTH = 50;
/** Leaves room for the rest of the enquiry's note. */
const MESSAGE_LENGTH = LIMITS.textLength - 2000;

const messageIdsIn = (header = ''): string[] =>
  header.match(/[^\s<>,]+/g) ?? [];

/** The id of an email's row in the log. An email that Vanbook sent has it at the front of its Message-ID. */
const loggedId = (messageId: string): string =>
  field.id.safeParse(messageId.split('@')[0]).data ??
  deriveId('email', messageId);

/** The "Phone: 0491 570 156" lines of an email that a website's form sent. The value may be on the next line. */
function labelledFields(text: string): Partial<Enquiry> {
  const fields: Partial<Enquiry> = {};
  const lines = text
    .split('\n', FORM_LINES)
    .map(line => line.trim().slice(0, LIMITS.nameLength))
    .filter(line => line && !line.startsWith('>'));
  for (const [index, line] of lines.entries()) {
    const [label = '', rest = ''] = line.split(/[:\t][*\s]*(.*)/);
    const next = lines[index + 1] ?? '';
    const name = fieldCalled(label);
    const value = rest || (/[:\t]/.test(next) || fieldCalled(next) ? '' : next);
    // Here begin the headers of an earlier email.
    if (name === 'from' && value.includes('@') && index > 0) break;
    if (!name || !value || (name !== 'email' && value.includes('@'))) continue;
    if (name === 'name' && fields.name && /first|last|sur/i.test(label))
      fields.name = withNamePart(fields.name, label, value);
    else fields[name] ??= value;
  }
  return {
    ...fields,
    email: fields.email?.split(/[\s<>()[\]]/).find(field.isEmail),
  };
}

function messageOf({ text, comment }: Letter, { attachments }: Email): string {
  const files = attachments.flatMap(({ filename, related, mimeType }) =>
    filename && !related && mimeType !== 'message/rfc822' ? filename : [],
  );
  const parts = [
    text
      .replace(/[^\S\n]+/g, ' ')
      .replace(/ ?\n ?/g, '\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
    comment && `Forwarded with: ${comment}`,
    files.length && `Attached to the email: ${files.join(', ')}`,
  ];
  return shorten(parts.filter(Boolean).join('\n\n'), MESSAGE_LENGTH);
}

/** What an email says and whom it is from, or nothing if a machine wrote it. `staff` are the business's own addresses. */
export async function readEmail(
  raw: Buffer,
  staff: readonly string[],
): Promise<ArgsOf<'enquiry.receiveEmail'> | undefined> {
  const email = await parseEmail(raw);
  if (isAutomaticAnswer(email)) return undefined;

  const isStaff = (address = ''): boolean =>
    staff.includes(address.toLowerCase());
  const outer = letterOf(email);
  const letter =
    (isStaff(email.from?.address) && (await forwardedLetter(email, outer))) ||
    outer;
  const text = email.inReplyTo ? withoutQuotedFoot(letter.text) : letter.text;
  const fields = labelledFields(text);
  const { name = '', address = '' } = letter.sender ?? {};
  const repliesElsewhere = address !== email.from?.address && !isStaff(address);
  const isForm =
    !!fields.name && (!!fields.email || !!fields.phone || repliesElsewhere);
  if (isBulk(email) && !isForm) return undefined;

  const viaWebsite = NOBODY_READS.test(address) || (isForm && isStaff(address));
  const [messageId = createHash('sha256').update(raw).digest('hex')] =
    messageIdsIn(email.messageId);
  const thread = [
    ...messageIdsIn(email.inReplyTo),
    ...messageIdsIn(email.references).reverse(),
  ];
  return {
    ...fields,
    id: loggedId(messageId),
    thread: thread.slice(0, THREAD_LENGTH).map(loggedId),
    byStaff: isStaff(address),
    name: viaWebsite || isForm ? fields.name : name || fields.name,
    email: viaWebsite ? fields.email : address,
    subject: email.subject?.replace(/^(\s*fwd?:)+/i, ''),
    message: messageOf({ ...letter, text }, email),
  };
}
