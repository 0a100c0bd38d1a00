import symbolOf from 'currency-symbol-map';

// From ISO 4217. Every other currency has two.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const isCurrency = (code: string): boolean => !!symbolOf(code);

export const currencySymbol = (currency: string): string =>
  symbolOf(currency) ?? currency;

/** How many decimals the currency's minor unit has. */
export function minorDigits(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}
