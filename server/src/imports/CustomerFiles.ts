import { extname } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { Semaphore } from 'async-mutex';
import { Piscina } from 'piscina';
import { logFailure } from '../config/log.ts';
import type { FileToRead, readCustomerFile, ReadFile } from './importWorker.ts';

// Beside this file in the source, and beside the bundle once built.
const WORKER = new URL(
  `importWorker${extname(import.meta.url)}`,
  import.meta.url,
);
const THREADS = 2;
const MOST_MS = 5 * 60_000;
const OVERWHELMED = ['ERR_WORKER_OUT_OF_MEMORY', 'AbortError'];

/** Reads customer files on other threads, within a limit of time and memory. */
@Injectable()
export class CustomerFiles implements OnApplicationShutdown {
  /** A file's time starts with its turn. */
  private readonly turns = new Semaphore(THREADS);
  private readonly pool = new Piscina<
    FileToRead,
    Awaited<ReturnType<typeof readCustomerFile>>
  >({
    filename: WORKER.href,
    name: 'readCustomerFile',
    minThreads: 0,
    maxThreads: THREADS,
    // Its memory is free again soon after the saving starts.
    idleTimeout: 1000,
    niceIncrement: 5,
    // With higher limits, V8 lets much more garbage pile up before it collects any.
    resourceLimits: {
      maxOldGenerationSizeMb: 512,
      maxYoungGenerationSizeMb: 6,
    },
  }).on('error', error => logFailure('An import thread', error));

  async read(file: FileToRead): Promise<ReadFile> {
    const read = await this.turns
      .runExclusive(() =>
        this.pool.run(file, { signal: AbortSignal.timeout(MOST_MS) }),
      )
      .catch((error: NodeJS.ErrnoException) => {
        if (!OVERWHELMED.some(kind => [error.code, error.name].includes(kind)))
          throw error;
        throw new Refusal(413, {
          code: 'too_big',
          message:
            'This file is too large to read. Copy the customers into a new file, and import that.',
        });
      });
    if ('status' in read) throw new Refusal(read.status, read.body);
    return read;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
