import type Sqlite from 'better-sqlite3-multiple-ciphers';
import type sharp from 'sharp';
import type WebSocket from 'ws';
import type { Site } from '../../support/api.ts';

/** What environment.ts hands into the sandbox. It cleans up after each test file. */
export interface Outside {
  os: 'ios' | 'android';
  newFolder(): string;
  /** The real server, as a child process with a mailbox, one to a test file. A phone in aeroplane mode does not affect these calls. */
  startServer(): Promise<Site>;
  node: Pick<
    typeof globalThis,
    'AbortController' | 'Blob' | 'fetch' | 'FormData'
  > & {
    sharp: typeof sharp;
    Sqlite: typeof Sqlite;
    WebSocket: typeof WebSocket;
  };
}

export const { os, newFolder, startServer, node }: Outside = (globalThis as any)
  .outside;
