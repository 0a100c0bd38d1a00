import { randomBytes } from 'node:crypto';

/** In lower case, since it also goes into an email address. */
export const newIntakeKey = (): string => randomBytes(16).toString('hex');
