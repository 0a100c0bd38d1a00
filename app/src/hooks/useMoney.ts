import { formatMoney } from '@vanbook/core/rules/money';
import { useBusiness } from './useBusiness';

/** Writes cents in the business's currency. */
export function useMoney(): (cents: number) => string {
  const { currency } = useBusiness();
  return cents => formatMoney(cents, currency);
}
