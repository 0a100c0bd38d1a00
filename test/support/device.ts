import WebSocket from 'ws';
import {
  ServerClient,
  type ClientOptions,
} from '../../app/src/api/ServerClient.ts';
import { LocalDatabase } from '../../app/src/database/LocalDatabase.ts';
import { Device, type DeviceOptions } from '../../app/src/sync/Device.ts';
import { Replica } from '../../app/src/sync/Replica.ts';
import { openNodeSqlite } from './nodeSqlite.ts';

export interface SignedInMember {
  businessId: string;
  memberId: string;
  sessionToken: string;
  refreshToken: string;
}

export interface Options extends Partial<Omit<DeviceOptions, 'client'>> {
  /** Left out, the database is in memory. */
  file?: string;
  database?: LocalDatabase;
  client?: Partial<ClientOptions>;
}

/** The app's real sync code, signed in. It is offline until `courier.sync()` or `courier.start()`. */
export async function openDevice(
  server: string,
  member: SignedInMember,
  options: Options = {},
): Promise<Device> {
  const database =
    options.database ??
    (await LocalDatabase.open(openNodeSqlite(options.file)));
  const { sessionToken, refreshToken } = member;
  return new Device({
    openSocket: url => new WebSocket(url) as never,
    photoFile: async () => null,
    ...options,
    replica: await Replica.open(database, member),
    client: new ServerClient({
      server,
      tokens: { sessionToken, refreshToken },
      ...options.client,
    }),
  });
}
