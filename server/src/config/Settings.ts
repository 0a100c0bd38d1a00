import { hkdfSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { SQLITE_FILE } from '../database/sqlite.ts';
import { readEnvironment, type Environment } from './environment.ts';
import { keyFromFile } from './keyFile.ts';
import { StartupError } from './StartupError.ts';

export class Settings {
  readonly host: string;
  /** With `PORT=0`, this becomes the port that the system chose once the server listens. */
  port: number;
  /** `VANBOOK_PUBLIC_URL`, if it was set. Links are built from `publicUrl`. */
  readonly givenPublicUrl?: string;
  /** Whose `X-Forwarded-For` is believed. */
  readonly trustedProxies: string[];
  readonly dataDir: string;
  readonly backupDir: string;
  /** 64 hex digits. */
  readonly key: string;
  /** Where the key is kept, unless it came from `VANBOOK_KEY`. */
  readonly keyFile?: string;
  /** Who may create a business: `['open']`, or their emails. Unset, only a local caller may. */
  readonly signup?: string[];
  readonly databaseUrl?: string;
  readonly smtpUrl?: string;
  readonly mailFrom?: string;
  readonly smsUrl?: string;
  readonly smsBody?: string;
  readonly smsHeaders?: string;
  readonly imapUrl?: string;
  readonly intakeAddress?: string;

  /**
   * `needsData` is for a command that would otherwise make a key and an empty database in the wrong place.
   * `needsKey` is for one that reads what an earlier key encrypted.
   */
  constructor(env: Environment, { needsData = false, needsKey = false } = {}) {
    const given = readEnvironment(env);
    const folders = envPaths('vanbook', { suffix: '' });
    this.host = given.HOST ?? '127.0.0.1';
    this.port = given.PORT ?? 3000;
    this.givenPublicUrl = given.VANBOOK_PUBLIC_URL;
    this.trustedProxies = given.VANBOOK_TRUSTED_PROXIES?.filter(
      entry => entry !== 'none',
    ) ?? ['loopback', 'uniquelocal'];
    this.dataDir = resolve(given.VANBOOK_DATA_DIR ?? folders.data);
    this.backupDir = resolve(
      given.VANBOOK_BACKUP_DIR ?? join(this.dataDir, 'backups'),
    );
    this.signup = given.VANBOOK_SIGNUP;
    this.databaseUrl = given.DATABASE_URL;
    this.smtpUrl = given.SMTP_URL;
    this.mailFrom = given.MAIL_FROM;
    this.smsUrl = given.SMS_URL;
    this.smsBody = given.SMS_BODY;
    this.smsHeaders = given.SMS_HEADERS;
    this.imapUrl = given.IMAP_URL;
    this.intakeAddress = given.VANBOOK_INTAKE_ADDRESS;

    const holdsData = existsSync(join(this.dataDir, SQLITE_FILE));
    if (needsData && !holdsData && !this.databaseUrl) {
      throw new StartupError(
        `There is no Vanbook data in ${this.dataDir}. Run this as the same user, and with the same settings, as the server.`,
      );
    }
    if (given.VANBOOK_KEY) {
      this.key = given.VANBOOK_KEY;
    } else if (this.databaseUrl) {
      throw new StartupError(
        'VANBOOK_KEY must be set with DATABASE_URL, so that every instance has the same key. For a new database, make one with: vanbook key new',
      );
    } else {
      this.keyFile = resolve(given.VANBOOK_CONFIG_DIR ?? folders.config, 'key');
      this.key = keyFromFile(this.keyFile, {
        mayMake: !holdsData && !needsKey,
      });
    }
  }

  /** The address that reaches this process from its own machine. */
  get localUrl(): string {
    const host = ['0.0.0.0', '::'].includes(this.host)
      ? '127.0.0.1'
      : this.host;
    return `http://${isIPv6(host) ? `[${host}]` : host}:${this.port}`;
  }

  /** With no slash at the end. */
  get publicUrl(): string {
    return this.givenPublicUrl ?? this.localUrl;
  }

  /** 32 bytes for one purpose, such as `photos`, which tell nothing of the key or of any other purpose's. */
  keyFor(purpose: string): Buffer {
    return Buffer.from(
      hkdfSync('sha256', Buffer.from(this.key, 'hex'), 'vanbook', purpose, 32),
    );
  }
}
