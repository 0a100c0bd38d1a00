import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { Settings } from '../config/Settings.ts';
import { Database } from './Database.ts';

/** `resumed` says that broadcasts from other instances may have been missed. */
type Topic = 'changed' | 'signed-out' | 'resumed';

/** Each running instance has one connection of this name. */
export const LISTENER_NAME = 'vanbook-listener';
const CHANNEL = 'vanbook';
const RECONNECT_MS = 500;

/** Tells every instance, this one included. On PostgreSQL that is by LISTEN and NOTIFY. */
@Injectable()
export class Broadcasts implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('Broadcasts');
  private readonly local = new EventEmitter();
  private readonly instance = randomUUID();
  private listener?: pg.Client;
  private retry?: NodeJS.Timeout;

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
  ) {}

  subscribe(topic: Topic, listener: (text: string) => void): void {
    this.local.on(topic, listener);
  }

  publish(topic: Topic, text: string): void {
    this.local.emit(topic, text);
    if (!this.settings.databaseUrl) return;
    this.database
      .query('SELECT pg_notify(?, ?)', [
        CHANNEL,
        JSON.stringify([this.instance, topic, text]),
      ])
      .catch(() =>
        this.logger.warn('Could not tell the other instances of a change.'),
      );
  }

  async onModuleInit(): Promise<void> {
    if (this.settings.databaseUrl) await this.listen();
  }

  async onModuleDestroy(): Promise<void> {
    const { listener } = this;
    this.listener = undefined;
    clearTimeout(this.retry);
    await listener?.end();
  }

  private async listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.settings.databaseUrl,
      application_name: LISTENER_NAME,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.listener = client;
    const reconnect = (): void => {
      if (this.listener !== client) return;
      this.listener = undefined;
      void client.end();
      this.retry = setTimeout(() => void this.listen(), RECONNECT_MS);
    };
    client.on('error', reconnect).on('end', reconnect);
    client.on('notification', ({ payload = '[]' }) => {
      const [instance, topic, text] = JSON.parse(payload);
      if (instance !== this.instance) this.local.emit(topic, text);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.local.emit('resumed', '');
    } catch {
      reconnect();
    }
  }
}
