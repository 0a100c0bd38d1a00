import type { Enquiry } from '@vanbook/core/records/enquiries';

type Field = keyof Enquiry;

/** What websites' forms, and the emails that they send, call each field. */
const NAMES: Record<Field, RegExp> = {
  name: /^((full|first|last|sur)?name)$/,
  email: /^email(address)?$/,
  phone: /^((tele|mobile|cell)?phone|mobile|cell|tel)(number|no)?$/,
  from: /^((mov(e|ing))?from|pickup)(address)?$/,
  to: /^((mov(e|ing))?to|delivery|dropoff)(address)?$/,
  date: /^(mov(e|ing)|preferred)?date$/,
  subject: /^subject$/,
  message: /^(message|comments?|details|enquiry|inquiry)$/,
};

export function fieldCalled(label: string): Field | undefined {
  const bare = label
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .replace(/^(your|contact|customer)/, '');
  return (Object.keys(NAMES) as Field[]).find(field => NAMES[field].test(bare));
}

/** A form may ask for the surname first. */
export const withNamePart = (
  name: string,
  label: string,
  part: string,
): string => (/first/i.test(label) ? `${part} ${name}` : `${name} ${part}`);
