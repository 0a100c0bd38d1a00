import { labelOf } from '@vanbook/core/engine/validate';
import type { LineItem } from '@vanbook/core/records/billing';
import type { Business } from '@vanbook/core/records/business';
import { formatMoney } from '@vanbook/core/rules/money';
import { formatDay, formatInstant } from '@vanbook/core/rules/zones';

type Locale = Pick<Business, 'currency' | 'timezone'>;

const FOR_MACHINES =
  /^(id|version|revision|signature|dataUri|colour|unassignClashes)$|Ids?$/;
const INSTANTS = /^(start|end)$|At$/;
const DAYS = /^(validUntil|dueDate|paidOn)$/;
const CHOICES =
  /^(stage|source|role|trade|method|money|kind|channel|direction|damage)$/;
const LABELS: Record<string, string> = {
  by: 'Count',
  line: 'Address',
  sendAt: 'When',
};

function valueText(
  key: string,
  value: unknown,
  { currency, timezone }: Locale,
): string {
  const text = String(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.join(', ');
  if (key.endsWith('Cents')) return formatMoney(Number(value), currency);
  if (key.endsWith('Pct')) return `${text}%`;
  if (INSTANTS.test(key)) return formatInstant(text, timezone);
  if (DAYS.test(key)) return formatDay(text);
  if (!CHOICES.test(key)) return text;
  return text === 'sms' ? 'SMS' : labelOf([text.replace(/_/g, ' ')]);
}

/** All that a person typed or chose in an edit, a line for each, so that it can be read or copied elsewhere. */
export function editContent(args: object, locale: Locale): string[] {
  return Object.entries(args).flatMap(([key, value]: [string, unknown]) => {
    if (FOR_MACHINES.test(key) || String(value ?? '') === '') return [];
    if (key === 'body') return String(value);
    if (key === 'items') {
      return (value as LineItem[]).map(
        item =>
          `${item.description}: ${item.qty} × ${formatMoney(item.unitPriceCents, locale.currency)}`,
      );
    }
    const label = LABELS[key] ?? labelOf([key]);
    return typeof value === 'object' && !Array.isArray(value)
      ? `${label} (${editContent(value as object, locale).join(', ')})`
      : `${label}: ${valueText(key, value, locale)}`;
  });
}
