import { Refusal } from '@vanbook/core/engine/Refusal';
import { compile } from 'html-to-text';
import PostalMime, {
  addressParser,
  type Address,
  type Email,
  type Mailbox,
  type RawEmail,
} from 'postal-mime';

/** Who wrote an email, and what they wrote. */
export interface Letter {
  sender?: Mailbox;
  text: string;
  /** What a member of staff wrote above it when they forwarded it. */
  comment?: string;
}

/** Far more than is kept, and little enough that searching it takes no time. */
const MOST_TEXT = 100_000;
const MOST_HTML = 2_000_000;
/** The parser's time grows with the square of the nesting. */
const MOST_TAGS = 10_000;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'a[href^="tel:"]', format: 'inline' },
    { selector: 'img', format: 'skip' },
    {
      selector: 'tr',
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    },
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '', suffix: '\t' },
    })),
  ],
});

const firstOf = (addresses: (Address | undefined)[]): Mailbox | undefined =>
  addresses
    .flatMap(one => one?.group ?? one ?? [])
    .find((one): one is Mailbox => !!one.address);

export const parseEmail = (raw: RawEmail): Promise<Email> =>
  PostalMime.parse(raw, { forceRfc822Attachments: true }).catch(() => {
    throw new Refusal(400, {
      code: 'invalid',
      message: 'This could not be read as an email.',
    });
  });

export const letterOf = ({
  replyTo = [],
  from,
  text,
  html = '',
}: Email): Letter => ({
  sender: firstOf([...replyTo, from]),
  text: (
    text?.trim() ||
    htmlToText(html.split('<', MOST_TAGS).join('<').slice(0, MOST_HTML))
  )
    .slice(0, MOST_TEXT)
    .replace(/\r\n/g, '\n'),
});

/** Mail programs differ in the line that announces a forwarded email, but all follow it with a block of its headers. */
function forwardedInline(text: string): Letter | undefined {
  const unquoted = text
    .replace(/^> ?/gm, '')
    .replace(/^\*([\w-]+:) ?\*/gm, '$1');
  const block =
    /^(?:From|Von|De|Van|Da) ?:([^@\n]{0,300}@.{0,300})\n((?:[\p{L} -]{1,15}:.*(?:\n|$))+)/imu.exec(
      unquoted,
    );
  if (!block) return undefined;
  const [whole, from = '', headers = ''] = block;
  const written = /^Reply-To:(.{0,600})/im.exec(headers)?.[1] ?? from;
  return {
    // Outlook writes "Name [mailto:a@b]" or "Name <a@b<mailto:a@b>>".
    sender: firstOf(
      addressParser(
        written.replace(/<mailto:.*?>/, '').replace(/\[mailto:(.*?)\]/, '<$1>'),
      ),
    ),
    text: unquoted.slice(block.index + whole.length),
    comment: unquoted
      .slice(0, block.index)
      .replace(/^([-_]{3,}.*|Begin forwarded message:)$/gim, '')
      .trim(),
  };
}

/** The email inside a forwarded one, whether it was attached or quoted. */
export async function forwardedLetter(
  email: Email,
  { text }: Letter,
): Promise<Letter | undefined> {
  const attached = email.attachments.find(
    ({ mimeType }) => mimeType === 'message/rfc822',
  );
  if (attached)
    return {
      ...letterOf(await parseEmail(attached.content)),
      comment: text.trim(),
    };
  // A reply quotes headers in the same way.
  return /^re:/i.test(email.subject ?? '') ? undefined : forwardedInline(text);
}

/** Leaves out the earlier emails at the foot of a reply. Answers written between quoted lines keep their context. */
export function withoutQuotedFoot(text: string): string {
  const lines = text.trimEnd().split('\n');
  while (/^(>|\s*$)/.test(lines.at(-1) ?? '.')) lines.pop();
  return (
    lines
      .join('\n')
      .replace(/\nOn .{1,200}\s?.{0,80}wrote:$/, '')
      .trim() || text
  );
}
