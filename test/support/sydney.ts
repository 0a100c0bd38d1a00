import { instantAt } from '@vanbook/core/rules/zones';

/** The instant at which Sydney's clocks show this time in 2027, given as "03-10 08:00". */
export const sydney = (time: string) =>
  instantAt(`2027-${time.slice(0, 5)}`, time.slice(6), 'Australia/Sydney');
