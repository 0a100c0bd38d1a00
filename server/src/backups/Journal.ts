import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { Clock } from '../config/Clock.ts';
import { logFailure } from '../config/log.ts';
import { repeat, type Repeating } from '../config/repeat.ts';
import { Settings } from '../config/Settings.ts';
import { Broadcasts } from '../database/Broadcasts.ts';
import { Ledger } from '../sync/Ledger.ts';
import { irrevocablesAmong, type Irrevocable } from './irrevocable.ts';
import { JournalFiles, type JournalEntry } from './JournalFiles.ts';

const TASK = 'Writing the journal in the backup folder';
const RETRY_MS = 60_000;

/** Writes down what is irrevocable as it happens, beside the backups, where it outlives the database. No edit waits for it. */
@Injectable()
export class Journal implements OnModuleInit, OnApplicationShutdown {
  private readonly files: JournalFiles;
  private readonly unwritten: JournalEntry[] = [];
  private writing?: Repeating;

  constructor(
    private readonly ledger: Ledger,
    private readonly broadcasts: Broadcasts,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.files = new JournalFiles(settings);
  }

  onModuleInit(): void {
    this.writing = repeat(TASK, RETRY_MS, () => this.write());
    this.ledger.onCommit(({ businessId, changes }) => {
      for (const one of irrevocablesAmong(businessId, changes)) this.note(one);
    });
    this.broadcasts.subscribe('signed-out', id =>
      this.note({ kind: 'session', id, endedBecause: 'signed_out' }),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.writing?.stop();
    await this.write().catch(error => logFailure(TASK, error));
  }

  note(irrevocable: Irrevocable): void {
    this.unwritten.push({ at: this.clock.now(), ...irrevocable });
    this.writing?.wake();
  }

  private async write(): Promise<void> {
    const entries = [...this.unwritten];
    if (!entries.length) return;
    await this.files.append(entries, this.clock.now());
    this.unwritten.splice(0, entries.length);
  }
}
