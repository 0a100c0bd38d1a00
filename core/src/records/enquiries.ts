import { z } from 'zod';

/** Taken as it comes, since a slip in one field must not cost the enquiry. What no database can store is left out. */
const asTyped = z
  .string()
  .default('')
  .transform(text =>
    text
      .replace(/[\0\ud800-\udfff]/gu, '')
      .replace(/\r\n?/g, '\n')
      .trim(),
  );

const oneLine = asTyped.transform(text => text.replace(/\s+/g, ' '));

/** What someone outside the business wrote, in a form or an email. */
export const enquirySchema = z.object({
  name: oneLine,
  email: oneLine,
  phone: oneLine,
  from: oneLine,
  to: oneLine,
  date: oneLine,
  subject: oneLine,
  message: asTyped,
});
export type Enquiry = z.infer<typeof enquirySchema>;
