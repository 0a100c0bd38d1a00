import type { Email } from 'postal-mime';

type Signs = Record<string, RegExp>;

const ANSWER_SIGNS: Signs = {
  'auto-submitted': /^auto-(replied|notified)/i,
  'x-autoreply': /./,
  'x-autorespond': /./,
  'x-failed-recipients': /./,
  'return-path': /^<>$/,
  'content-type': /^multipart\/report/i,
  precedence: /^auto_reply/i,
  from: /(^|<)(mailer-daemon|postmaster)@/i,
  subject:
    /^((automatic|auto)[ -]?(reply|response)|out of (the )?office( autoreply)?|undeliverable)(:|$)/i,
};

const BULK_SIGNS: Signs = {
  'auto-submitted': /^auto-/i,
  'list-unsubscribe': /./,
  precedence: /^(bulk|junk|list)/i,
};

const shows = ({ headers }: Email, signs: Signs): boolean =>
  headers.some(
    ({ key, value }) =>
      Object.hasOwn(signs, key) && signs[key]?.test(value.trim()),
  );

/** An auto-reply, a bounce or a read receipt. */
export const isAutomaticAnswer = (email: Email): boolean =>
  shows(email, ANSWER_SIGNS);

/** A newsletter or a notification, though some websites mark their forms' emails in the same way. */
export const isBulk = (email: Email): boolean => shows(email, BULK_SIGNS);
