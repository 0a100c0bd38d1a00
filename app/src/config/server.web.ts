import type * as Phone from './server';

export const BUILT_IN_SERVER: typeof Phone.BUILT_IN_SERVER =
  window.location.origin;
