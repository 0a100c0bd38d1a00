// Babel writes the variable's value in as the bundle is built.
declare const process: { env: { VANBOOK_SERVER_URL?: string } };

/** The server that this build belongs to, or '' when people give it at Sign in. */
export const BUILT_IN_SERVER: string = (
  process.env.VANBOOK_SERVER_URL ?? ''
).replace(/\/+$/, '');
