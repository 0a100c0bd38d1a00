import type * as Phone from './secureStore';

// Any script on the page can read this, so the refresh token lives in an HttpOnly cookie instead.
const keyOf = (name: string): string => `vanbook.secret.${name}`;

export const readSecret: typeof Phone.readSecret = async name =>
  localStorage.getItem(keyOf(name));

export const writeSecret: typeof Phone.writeSecret = async (name, value) =>
  localStorage.setItem(keyOf(name), value);

export const deleteSecret: typeof Phone.deleteSecret = async name =>
  localStorage.removeItem(keyOf(name));
