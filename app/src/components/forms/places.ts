import { isCountry } from '@vanbook/core/rules/contacts';
import { currencySymbol, isCurrency } from '@vanbook/core/rules/currencies';
import { zoneNames } from '@vanbook/core/rules/zones';
import {
  getAllCountries,
  getCountryForTimezone,
} from 'countries-and-timezones';
import currencies from 'country-to-currency';
import type { Option } from '../ui';

const COUNTRIES = Object.values(getAllCountries()).filter(({ id }) =>
  isCountry(id),
);

const byLabel = (a: Option<string>, b: Option<string>): number =>
  a.label < b.label ? -1 : 1;

export const countryOf = (zone: string): string | undefined =>
  getCountryForTimezone(zone)?.id;

export const currencyOf = (country: string): string | undefined =>
  (currencies as Record<string, string>)[country];

export const COUNTRY_OPTIONS: Option<string>[] = COUNTRIES.map(
  ({ id, name }) => ({ value: id, label: name }),
).sort(byLabel);

export const CURRENCY_OPTIONS: Option<string>[] = [
  ...new Set(Object.values(currencies)),
]
  .filter(isCurrency)
  .map(code => ({
    value: code,
    label: `${code} (${currencySymbol(code)})`,
    detail: COUNTRIES.filter(({ id }) => currencyOf(id) === code)
      .map(({ name }) => name)
      .join(', '),
  }))
  .sort(byLabel);

const ZONES = zoneNames()
  .map(zone => ({
    value: zone,
    label: zone.replace(/^.*\//, '').replace(/_/g, ' '),
    detail: getCountryForTimezone(zone)?.name ?? zone,
    // Names such as "US/Pacific" and "GB" are old spellings of a city's zone.
    country: /^(A|Europe|Indian|Pacific)\w*\/.*[a-z]/.test(zone)
      ? countryOf(zone)
      : undefined,
  }))
  .sort(byLabel);

export const zonesOf = (country: string): Option<string>[] =>
  ZONES.filter(zone => zone.country === country);

/** Every zone, with the country's own first. */
export const zoneOptions = (country: string): Option<string>[] => [
  ...zonesOf(country),
  ...ZONES.filter(zone => zone.country !== country),
];
