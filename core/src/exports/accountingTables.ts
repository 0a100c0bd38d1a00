import type { DataTable } from '../documents/printable.ts';
import type { Invoice, Line, Particulars } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import {
  lineTotal,
  percentOf,
  plainAmount,
  type PricedLine,
} from '../rules/money.ts';
import { formatDay } from '../rules/zones.ts';

export interface Sale {
  invoice: Invoice;
  particulars: Particulars;
  lines: Line[];
}

/** Each product's own template. */
const XERO_HEADINGS =
  `*ContactName EmailAddress POAddressLine1 POAddressLine2 POAddressLine3 POAddressLine4 POCity
  PORegion POPostalCode POCountry *InvoiceNumber Reference *InvoiceDate *DueDate Total InventoryItemCode *Description
  *Quantity *UnitAmount Discount *AccountCode *TaxType TaxAmount TrackingName1 TrackingOption1 TrackingName2
  TrackingOption2 Currency BrandingTheme`.split(/\s+/);
const QUICKBOOKS_HEADINGS =
  `*InvoiceNo, *Customer, *InvoiceDate, *DueDate, Terms, Location, Memo,
  Item(Product/Service), ItemDescription, ItemQuantity, ItemRate, *ItemAmount, Service Date`.split(
    /,\s+/,
  );
const QUICKBOOKS_TAX_HEADINGS = ['*ItemTaxCode', 'ItemTaxAmount'];

/** As both products' editions for the country write a date. */
export const accountingDayPattern = (country: string): string =>
  country === 'US' ? 'MM/DD/YYYY' : 'DD/MM/YYYY';

/** Each line's share of the tax. The running total is what is rounded, so the shares add up to the invoice's tax. */
export function lineTaxes(
  lines: readonly PricedLine[],
  taxRatePct: string,
): number[] {
  let taxed = 0;
  return lines.map(line => {
    const before = percentOf(taxed, taxRatePct);
    if (line.taxable) taxed += lineTotal(line);
    return percentOf(taxed, taxRatePct) - before;
  });
}

const fromTemplate = (
  headings: readonly string[],
  rows: readonly Record<string, string | null>[],
): DataTable => ({
  columns: headings.map(heading => ({
    heading,
    numeric: /Total|Quantity|Amount|Rate/.test(heading),
  })),
  rows: rows.map(row => headings.map(heading => row[heading] ?? '')),
});

function writtenLines(
  { invoice, lines }: Sale,
  { currency, taxedTaxType, untaxedTaxType }: Business,
): Record<
  'description' | 'qty' | 'price' | 'net' | 'tax' | 'taxType',
  string
>[] {
  const taxes = lineTaxes(lines, invoice.taxRatePct);
  return lines.map((line, at) => ({
    description: line.description,
    qty: line.qty,
    price: plainAmount(line.unitPriceCents, currency),
    net: plainAmount(lineTotal(line), currency),
    tax: plainAmount(taxes[at] ?? 0, currency),
    taxType:
      line.taxable && Number(invoice.taxRatePct)
        ? taxedTaxType
        : untaxedTaxType,
  }));
}

const writtenDay = (day: string | null, { country }: Business): string | null =>
  day && formatDay(day, accountingDayPattern(country));

export function xeroTable(
  sales: readonly Sale[],
  business: Business,
): DataTable {
  const rows = sales.flatMap(sale => {
    const { invoice, particulars } = sale;
    const head = {
      '*ContactName': particulars.buyer.name,
      EmailAddress: particulars.buyer.email,
      POAddressLine1: particulars.buyer.address,
      '*InvoiceNumber': invoice.number,
      Reference: particulars.work.title,
      '*InvoiceDate': writtenDay(particulars.issueDate, business),
      '*DueDate': writtenDay(invoice.dueDate, business),
      Total: plainAmount(invoice.totalCents, business.currency),
      '*AccountCode': business.accountCode,
      Currency: business.currency,
    };
    return writtenLines(sale, business).map(line => ({
      ...head,
      '*Description': line.description,
      '*Quantity': line.qty,
      '*UnitAmount': line.price,
      '*TaxType': line.taxType,
      TaxAmount: line.tax,
    }));
  });
  return fromTemplate(XERO_HEADINGS, rows);
}

/** The plain template has no place for tax, so without `taxColumns` the tax is a line of its own. */
export function quickBooksTable(
  sales: readonly Sale[],
  business: Business,
  taxColumns: boolean,
): DataTable {
  const rows = sales.flatMap(sale => {
    const { invoice, particulars } = sale;
    const head = {
      '*InvoiceNo': invoice.number,
      '*Customer': particulars.buyer.name,
      '*InvoiceDate': writtenDay(particulars.issueDate, business),
      '*DueDate': writtenDay(invoice.dueDate, business),
      Memo: particulars.work.title,
      'Service Date': writtenDay(particulars.work.supplyDate, business),
    };
    const lines = writtenLines(sale, business).map(line => ({
      ...head,
      ItemDescription: line.description,
      ItemQuantity: line.qty,
      ItemRate: line.price,
      '*ItemAmount': line.net,
      '*ItemTaxCode': line.taxType,
      ItemTaxAmount: line.tax,
    }));
    const tax = plainAmount(invoice.taxCents, business.currency);
    const taxLine = {
      ...head,
      'Item(Product/Service)': particulars.seller.taxName,
      ItemDescription: `${particulars.seller.taxName} at ${invoice.taxRatePct}%`,
      ItemQuantity: '1',
      ItemRate: tax,
      '*ItemAmount': tax,
    };
    return [...lines, ...(invoice.taxCents && !taxColumns ? [taxLine] : [])];
  });
  return fromTemplate(
    [...QUICKBOOKS_HEADINGS, ...(taxColumns ? QUICKBOOKS_TAX_HEADINGS : [])],
    rows,
  );
}
