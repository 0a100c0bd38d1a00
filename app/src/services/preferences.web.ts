import type * as Phone from './preferences';

const keyOf = (name: string): string => `vanbook.preference.${name}`;

export const readPreference: typeof Phone.readPreference = async name =>
  localStorage.getItem(keyOf(name));

export const writePreference: typeof Phone.writePreference = async (
  name,
  value,
) => localStorage.setItem(keyOf(name), value);
