import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';

export const isCountry = (code: string): boolean => isSupportedCountry(code);

/** The number, if the text could be one that is dialled from that country. */
export function readPhone(
  typed: string,
  country: string,
): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(typed, country as CountryCode);
  return phone?.isPossible() ? phone : undefined;
}

/** The same for every spelling of a number, and empty for a blank. */
export const phoneKey = (typed: string, country: string): string =>
  readPhone(typed, country)?.number ?? typed.replace(/\D/g, '');

/** As someone in the business's country would write it. */
export function formatPhone(typed: string, country: string): string {
  const phone = /[a-z]/i.test(typed) ? undefined : readPhone(typed, country);
  if (!phone?.isValid()) return typed;
  return phone.country === country
    ? phone.formatNational()
    : phone.formatInternational();
}

export function formatAddress(
  address: { line: string; suburb: string; postcode: string } | undefined,
): string {
  if (!address) return '';
  const place = `${address.suburb} ${address.postcode}`.trim();
  return [address.line, place].filter(Boolean).join(', ');
}

/** The same for every spelling of an address. Strokes and hyphens count, since 4/12 Banksia St is not number 412. */
export const addressKey = (typed: string): string =>
  typed.toLowerCase().replace(/[\s,.]/g, '');
