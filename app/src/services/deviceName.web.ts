import type * as Phone from './deviceName';

// Order matters: Edge also says Chrome, Chrome also says Safari, and Android also says Linux.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

const firstNamed = (signs: Record<string, RegExp>): string | undefined =>
  Object.entries(signs).find(([, sign]) => sign.test(navigator.userAgent))?.[0];

export const deviceName: typeof Phone.deviceName = () =>
  [firstNamed(BROWSERS) ?? 'Browser', firstNamed(SYSTEMS)]
    .filter(Boolean)
    .join(' on ');
