import type { Records } from '@vanbook/core/engine/Records';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type {
  AnswerOf,
  ArgsOf,
  OperationType,
  Run,
} from '@vanbook/core/operations/catalogue';
import type { ServerClient } from '../api/ServerClient';
import { discardRefused, type OutboxEntry } from '../repositories/outbox';
import { saveUpload, type PhotoUpload } from '../repositories/photoUploads';
import { Courier, type CourierOptions } from './Courier';
import type { Replica } from './Replica';

export interface DeviceOptions extends Omit<CourierOptions, 'onVerdicts'> {
  /** An edit that nobody was waiting for has gone to "Not saved". */
  onEditRefused?(entry: OutboxEntry): void;
}

/** After this, a screen stops waiting for the server and the edit carries on from the outbox. */
const PATIENCE_MS = 4000;

/** A signed-in person's side of the sync: their replica, the server, and the courier between the two. */
export class Device {
  readonly replica: Replica;
  readonly client: ServerClient;
  readonly courier: Courier;
  private readonly awaited = new Map<string, (judged?: OutboxEntry) => void>();

  constructor(options: DeviceOptions) {
    this.replica = options.replica;
    this.client = options.client;
    this.courier = new Courier({
      ...options,
      onVerdicts: entries => {
        for (const entry of entries) {
          const answer = this.awaited.get(entry.id);
          if (answer) answer(entry);
          else if (entry.refusal) options.onEditRefused?.(entry);
        }
      },
      onContact: failure => {
        if (failure) this.awaited.forEach(answer => answer());
        options.onContact?.(failure);
      },
    });
  }

  /** The edits show at once, and reach the server when they can. */
  async edit<T>(
    work: (run: Run, records: Records) => Promise<T>,
    at = this.client.now(),
  ): Promise<T> {
    const { answer } = await this.replica.edit(at, work);
    this.courier.sendSoon();
    return answer;
  }

  /** Also waits a little for the server. Its refusal is thrown for the screen to show, and so is not kept in "Not saved". */
  async editAndConfirm<T extends OperationType>(
    type: T,
    args: ArgsOf<T>,
  ): Promise<AnswerOf<T>> {
    const { database, owner } = this.replica;
    const { answer, edits } = await this.replica.edit(this.client.now(), run =>
      run(type, args),
    );
    const id = String(edits[0]?.id);
    const judged = await new Promise<OutboxEntry | undefined>(resolve => {
      const finish = (entry?: OutboxEntry): void => {
        clearTimeout(patience);
        this.awaited.delete(id);
        resolve(entry);
      };
      const patience = setTimeout(finish, PATIENCE_MS);
      this.awaited.set(id, finish);
      this.courier.sendSoon();
    });
    if (!judged?.refusal) return answer;
    await database.transaction(sql => discardRefused(sql, owner, id));
    throw new Refusal(409, judged.refusal);
  }

  /** Queues a photo whose file is already kept on the device, or tries a refused one again. */
  async queuePhoto(upload: Omit<PhotoUpload, 'refusal'>): Promise<void> {
    const { database, owner } = this.replica;
    await database.transaction(
      sql => saveUpload(sql, owner, { ...upload, refusal: undefined }),
      { durable: true },
    );
    this.courier.syncSoon();
  }
}
