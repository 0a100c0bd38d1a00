import type * as Phone from './clipboard';

export const copyText: typeof Phone.copyText = text =>
  navigator.clipboard.writeText(text);
