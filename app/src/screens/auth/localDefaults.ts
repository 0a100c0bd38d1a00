import type { NewBusiness } from '@vanbook/core/rules/newBusiness';
import { countryOf, currencyOf, zonesOf } from '../../components/forms/places';

/** The standard rate on services. Elsewhere the owner is asked, since a wrong guess would go out on every quote. */
const TAX_RATES: Record<string, string> = {
  AU: '10',
  GB: '20',
  IE: '23',
  NZ: '15',
  SG: '9',
  ZA: '15',
};

/** Where nearly everyone in a country with several zones lives. */
const MAIN_ZONES: Record<string, string> = {
  GB: 'Europe/London',
  NZ: 'Pacific/Auckland',
};

type LocalDefaults = Record<
  keyof Pick<NewBusiness, 'currency' | 'timezone' | 'taxRatePct'>,
  string
>;

/** What a business in this country most likely uses. Whatever is in doubt is left empty. */
export function localDefaults(
  country: string,
  deviceZone: string,
): LocalDefaults {
  const [first, second] = zonesOf(country);
  const usualZone = MAIN_ZONES[country] ?? (second ? '' : (first?.value ?? ''));
  return {
    currency: currencyOf(country) ?? '',
    timezone: countryOf(deviceZone) === country ? deviceZone : usualZone,
    taxRatePct: TAX_RATES[country] ?? '',
  };
}
