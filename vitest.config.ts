import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], seconds: number) => ({
  extends: true as const,
  test: {
    name,
    include,
    testTimeout: seconds * 1000,
    hookTimeout: seconds * 1000,
  },
});

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    // The server's worker threads load TypeScript outside Vitest.
    execArgv: ['--import', '@oxc-node/core/register'],
    // Tests spend much of their time waiting on servers, so two cores can carry two files.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Loading the server takes longer than most files' tests do, so a worker loads it once.
    isolate: false,
    restoreMocks: true,
    expect: { poll: { timeout: 10_000, interval: 25 } },
    projects: [
      project('unit', ['{core,server,app}/src/**/*.test.ts'], 30),
      // These need only Node. They run on PostgreSQL too.
      project('product', ['test/{api,sync}/**/*.test.ts'], 120),
      // These need programs from the system: Kannel, Dovecot, Poppler and PostgreSQL.
      project('system', ['test/system/**/*.test.ts'], 300),
      project('browser', ['test/browser/**/*.test.ts'], 180),
      project('native', ['test/phone/native/*.test.ts'], 180),
    ],
  },
});
