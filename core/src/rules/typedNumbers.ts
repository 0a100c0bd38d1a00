import { currencySymbol, minorDigits } from './currencies.ts';
import { LIMITS } from './limits.ts';

export type Reading<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: string };

interface Digits {
  sign: '' | '-';
  whole: string;
  fraction: string;
}

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three, or India's groups of two before the last three.
const GROUPED =
  /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function readDigits(typed: string, places: number): Reading<Digits> {
  const signed = typed
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
  const sign = signed.startsWith('-') ? '-' : '';
  const body = signed.replace(/^[-+]/, '').trim();

  // The app writes a point before decimals and a comma between thousands. "1,250" and "1.250" are read that way
  // only where the field's number of decimals leaves no doubt.
  const [, before, mark, after] = THOUSANDS_OR_DECIMALS.exec(body) ?? [];
  if (mark === (places === 3 ? ',' : '.')) {
    const decimal = Number(`${before}.${after}`);
    return {
      problem: `“${body}” could mean ${before}${after} or ${decimal}. Type the one you mean.`,
    };
  }

  const grouped = mark === '.' ? null : GROUPED.exec(body);
  const match = grouped ?? PLAIN.exec(body);
  if (!match || !/\d/.test(body)) return { problem: 'Enter a number.' };
  const whole = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = (match[grouped ? 3 : 2] ?? '').replace(/0+$/, '');
  if (fraction.length > places) {
    return {
      problem: places
        ? `Use at most ${places} decimals.`
        : 'Enter a whole number.',
    };
  }
  return { value: { sign, whole, fraction } };
}

/** Cents, from an amount as people type it: "$1,250.50", "1 250,5", "(20)". */
export function readAmount(typed: string, currency: string): Reading<number> {
  const places = minorDigits(currency);
  const bare = typed
    .toUpperCase()
    .replace(currency, '')
    .replace(/[A-Z]{0,2}[$£€¥₹]/, '')
    .replace(currencySymbol(currency).toUpperCase(), '');
  const { value, problem } = readDigits(bare, places);
  if (!value) return { problem };
  const cents = Number(value.whole + value.fraction.padEnd(places, '0'));
  if (cents > LIMITS.cents) return { problem: 'That amount is too large.' };
  return { value: value.sign && cents ? -cents : cents };
}

/** A decimal string, from a quantity or percentage as people type it: "2,5", "10 %". */
export function readDecimal(typed: string): Reading<string> {
  const { value, problem } = readDigits(typed.replace(/%\s*$/, ''), 3);
  if (!value) return { problem };
  const { sign, whole, fraction } = value;
  return { value: `${sign}${whole}${fraction && '.'}${fraction}` };
}
