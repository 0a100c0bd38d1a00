import { Refusal } from '@vanbook/core/engine/Refusal';
import type { ChangeEvent } from '@vanbook/core/protocol/sync';
import type { ServerClient } from '../api/ServerClient';
import { selectEntries, type OutboxEntry } from '../repositories/outbox';
import {
  removeUpload,
  saveUpload,
  selectUploads,
  type PhotoUpload,
} from '../repositories/photoUploads';
import { pull, storePage, type NewsListener } from './download';
import { backoffMs, Errand } from './Errand';
import { LiveSocket, type OpenSocket } from './LiveSocket';
import { uploadPhoto } from './photoUpload';
import type { Replica } from './Replica';
import { push } from './upload';

export interface CourierOptions {
  replica: Replica;
  client: ServerClient;
  openSocket: OpenSocket;
  /** A waiting photo's file, as FormData takes it, or nothing if the file is gone. */
  photoFile(id: string): Promise<Blob | null>;
  /** Told after each exchange: nothing if it went well, or else why it did not. */
  onContact?(failure?: Error): void;
  onVerdicts?(entries: OutboxEntry[]): void;
  onNews?: NewsListener;
  onPhotoProgress?(id: string, fraction: number): void;
  onPhotoRefused?(upload: PhotoUpload): void;
}

const POLL_MS = 15_000;
/** How long an accepted edit waits for its event before a pull fetches its rows. */
const ECHO_MS = 250;
/** Screens wait behind every event that is queued for the database, so one pull takes the rest of a burst. */
const MOST_EVENTS_QUEUED = 4;
const FILE_GONE = {
  code: 'file_gone',
  message: 'This photo’s file is no longer on this device.',
};

/** Carries edits and photos to the server and rows back, and decides when. Photos travel apart, so they hold up no edit. */
export class Courier {
  private readonly options: CourierOptions;
  private readonly socket: LiveSocket;
  private readonly pushing = new Errand(() => this.pushEdits());
  private readonly pulling = new Errand(() => this.pullRows());
  private readonly uploading = new Errand(() => this.uploadPhotos());
  private calls = new AbortController();
  private poll?: ReturnType<typeof setInterval>;
  private retry?: ReturnType<typeof setTimeout>;
  private echo?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private eventsQueued = 0;

  constructor(options: CourierOptions) {
    this.options = options;
    this.socket = new LiveSocket({
      ...options,
      deviceId: options.replica.deviceId,
      onReady: () => this.syncSoon(),
      // A call shows whether the server is gone, the token has expired or the session has ended.
      onDrop: () => this.syncSoon(),
      onChange: event => this.attempt(() => this.storeEvent(event)),
    });
  }

  /** Connects and syncs now, and from then on by itself. Call it again whenever the connection may have returned. */
  start(): void {
    this.poll ??= setInterval(
      () => this.socket.ready || this.syncSoon(),
      POLL_MS,
    );
    this.failures = 0;
    this.socket.connect();
    this.syncSoon();
  }

  /** Cuts off calls under way, such as those left hanging by a lost signal. They are safe to repeat. */
  hangUp(): void {
    this.calls.abort();
    this.calls = new AbortController();
  }

  async stop(): Promise<void> {
    clearInterval(this.poll);
    clearTimeout(this.retry);
    clearTimeout(this.echo);
    this.poll = undefined;
    this.socket.close();
    this.calls.abort();
    await Promise.all([
      this.pushing.idle(),
      this.uploading.idle(),
      this.pulling.idle(),
    ]);
    this.calls = new AbortController();
  }

  /** Sends the waiting edits, then pulls. */
  async exchange(): Promise<void> {
    try {
      await this.pushing.run();
    } catch (error) {
      // A server that cannot save, as when its disk is full, can still be read.
      if (error instanceof Refusal) await this.pulling.run();
      throw error;
    }
    await this.pulling.run();
    // After a restore, the pull finds edits that must be sent again.
    await this.pushing.run();
    this.options.onContact?.();
  }

  /** One whole round, photos included. */
  async sync(): Promise<void> {
    await this.exchange();
    await this.uploading.run();
    this.failures = 0;
  }

  syncSoon(): void {
    this.attempt(() => this.sync());
  }

  /** Sends a new edit at once. Its rows usually come back by the socket, which spares a pull. */
  sendSoon(): void {
    if (!this.socket.ready) return this.syncSoon();
    this.attempt(async () => {
      await this.pushing.run();
      clearTimeout(this.echo);
      this.echo = setTimeout(
        () => this.attempt(() => this.pullAccepted()),
        ECHO_MS,
      );
    });
  }

  /** Runs only between `start` and `stop`. After a failure the whole round is tried again, with backoff. */
  private attempt(work: () => Promise<void>): void {
    if (!this.poll) return;
    work().catch((failure: Error) => {
      if (!this.poll) return;
      this.options.onContact?.(failure);
      clearTimeout(this.retry);
      this.retry = setTimeout(
        () => this.syncSoon(),
        backoffMs(this.failures++),
      );
    });
  }

  private pushEdits(): Promise<void> {
    const { replica, client, onVerdicts } = this.options;
    return push(replica, client, this.calls.signal, entries =>
      onVerdicts?.(entries),
    );
  }

  private pullRows(): Promise<void> {
    const { replica, client, onNews } = this.options;
    return pull(replica, client, this.calls.signal, onNews);
  }

  private async pullAccepted(): Promise<void> {
    const { database, owner } = this.options.replica;
    const accepted = await selectEntries(
      database.query,
      owner,
      "verdict = 'accepted'",
      [],
      1,
    );
    if (accepted.length) await this.exchange();
  }

  private async storeEvent({
    since,
    changes = {},
    removed = {},
    ...event
  }: ChangeEvent): Promise<void> {
    const { replica, onNews } = this.options;
    const page = { ...event, changes, removed, more: false, reset: false };
    // Trying the event in the middle of history would force a commit, to no purpose.
    if (
      !since ||
      this.pulling.running ||
      this.eventsQueued >= MOST_EVENTS_QUEUED
    )
      return this.exchange();
    this.eventsQueued++;
    const stored = await storePage(replica, since, page, onNews).finally(
      () => this.eventsQueued--,
    );
    if (!stored) await this.exchange();
  }

  private async uploadPhotos(): Promise<void> {
    const { replica, client, photoFile, onPhotoProgress, onPhotoRefused } =
      this.options;
    const { database, owner } = replica;
    const waiting = (await selectUploads(database.query, owner)).filter(
      upload => !upload.refusal,
    );
    // A photo's job may itself still be in the outbox.
    if (waiting.length) await this.pushing.run();
    for (const upload of waiting) {
      // It may have been deleted while those before it were on their way.
      const queued = await selectUploads(database.query, owner);
      if (!queued.some(({ id }) => id === upload.id)) continue;
      const file = await photoFile(upload.id);
      const refusal = file
        ? await uploadPhoto(client, upload, file, this.calls.signal, fraction =>
            onPhotoProgress?.(upload.id, fraction),
          )
        : FILE_GONE;
      if (refusal) {
        await database.transaction(sql =>
          saveUpload(sql, owner, { ...upload, refusal }),
        );
        onPhotoRefused?.({ ...upload, refusal });
      } else {
        // Its row arrives first, so that the photo never blinks out of its job.
        await this.pulling.run();
        await database.transaction(sql => removeUpload(sql, upload.id));
      }
    }
  }
}
