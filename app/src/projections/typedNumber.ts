import { paperNumber } from '@vanbook/core/rules/paperNumbers';

const SPELLINGS = {
  quotes: /^(?:q(?:uote)?)?[\s#-]*(\d{1,9})$/i,
  invoices: /^(?:inv(?:oice)?)?[\s#-]*(\d{1,9})$/i,
};

/** "INV-0042" for "inv 42", "INV0042" or "#42". */
export function typedNumber(
  table: keyof typeof SPELLINGS,
  text: string,
): string | null {
  const digits = SPELLINGS[table].exec(text.trim())?.[1];
  return digits ? paperNumber(table, Number(digits)) : null;
}
