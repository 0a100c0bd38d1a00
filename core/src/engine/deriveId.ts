import { v5 } from 'uuid';

// Stored ids depend on this value.
const NAMESPACE = '6f1c2b0e-8d55-4c7a-9b1e-3a7de2c94f60';

/** An id that a device and the server both arrive at. */
export const deriveId = (...parts: (string | number)[]): string =>
  v5(parts.join('/'), NAMESPACE);
