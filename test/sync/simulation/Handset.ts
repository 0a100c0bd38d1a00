import { TABLES } from '@vanbook/core/records/tables';
import WebSocket from 'ws';
import { LocalDatabase } from '../../../app/src/database/LocalDatabase.ts';
import type { Device } from '../../../app/src/sync/Device.ts';
import type { Client, Rows } from '../../support/api.ts';
import { openDevice } from '../../support/device.ts';
import { SMALL_JPEG } from '../../support/furnish.ts';
import { Network } from '../../support/network.ts';
import { openNodeSqlite } from '../../support/nodeSqlite.ts';
import { openSession } from '../../support/openSession.ts';
import type { TestServer } from '../../support/server.ts';

/** One person's device, whose database outlives its restarts and sign-ins. */
export class Handset {
  readonly network = new Network();
  /** Every failure that the sync code met. */
  readonly failures: Error[] = [];
  readonly memberId: string;
  device!: Device;
  /** What befalls the next live event. */
  eventFault?: 'lost' | 'late';
  private readonly server: TestServer;
  private session: Client;
  private database?: LocalDatabase;
  private signedOut?: { revoked: boolean };
  private lateEvents: (() => void)[] = [];
  private readonly tablesRead: Partial<Record<string, unknown>> = {};

  constructor(server: TestServer, session: Client) {
    this.server = server;
    this.session = session;
    this.memberId = session.memberId;
  }

  /** Cuts off whatever the app is doing, and opens it again offline. */
  async restart() {
    await this.device?.courier.stop();
    if (!this.database) {
      this.database = await LocalDatabase.open(openNodeSqlite());
      this.database.onChange(tables =>
        tables.forEach(table => delete this.tablesRead[table]),
      );
    }
    this.device = await openDevice(this.server.url, this.session, {
      database: this.database,
      openSocket: url => this.openSocket(url) as never,
      photoFile: async () => new Blob([SMALL_JPEG], { type: 'image/jpeg' }),
      onContact: failure => failure && this.failures.push(failure),
      client: {
        ...this.network.client,
        onRefreshed: ({ sessionToken, refreshToken }) =>
          void Object.assign(this.session, { sessionToken, refreshToken }),
        onSignedOut: revoked => (this.signedOut = { revoked }),
      },
    });
  }

  /** Does as the app and its user would after a 401. Says whether they are in. */
  async staySignedIn() {
    if (!this.signedOut) return true;
    await this.device.courier.stop();
    if (this.signedOut.revoked)
      await this.device.replica.erase({ unsentToo: false });
    const session = await openSession(this.server, this.session.email);
    this.signedOut = session.memberId ? undefined : { revoked: false };
    if (this.signedOut) return false;
    this.session = session;
    await this.restart();
    return true;
  }

  /** Says whether the whole round went through. */
  sync() {
    return this.device.courier.sync().then(
      () => true,
      failure => {
        this.failures.push(failure);
        return false;
      },
    );
  }

  /** What the device shows. Only the tables that have changed are read again. */
  shown() {
    const { replica } = this.device;
    return replica.database.transaction(async sql => {
      for (const table of TABLES)
        this.tablesRead[table] ??= await replica
          .reader(sql)
          .rows(table, 'TRUE ORDER BY id');
      return { ...this.tablesRead } as Rows;
    });
  }

  /** What the server gives this person on a device that holds nothing. */
  freshView() {
    return this.session.sync();
  }

  hearLateEvents() {
    for (const hear of this.lateEvents.splice(0)) hear();
  }

  async close() {
    await this.device.courier.stop();
    await this.database?.close();
  }

  private openSocket(url: string) {
    const socket = new WebSocket(url);
    const emit = socket.emit.bind(socket);
    socket.emit = (name: string, ...args: unknown[]) => {
      const fault =
        name === 'message' &&
        String(args[0]).includes('changed') &&
        this.eventFault;
      if (!fault) return emit(name, ...args);
      this.eventFault = undefined;
      if (fault === 'late') this.lateEvents.push(() => emit(name, ...args));
      return true;
    };
    return socket;
  }
}
