import {
  CLOSE_UNAUTHORIZED,
  type ChangeEvent,
  type ServerEvent,
} from '@vanbook/core/protocol/sync';
import { JOB_PART_TABLES } from '@vanbook/core/records/tables';
import type { WebSocket } from 'ws';
import type { MemberCaller } from '../auth/Caller.ts';
import type { Counters } from '../database/Counters.ts';
import { epochOf, readDelta, readPositions, viewOf } from '../sync/Delta.ts';
import type { Ledger } from '../sync/Ledger.ts';

export interface Listener {
  socket: WebSocket;
  caller: MemberCaller;
  token: string;
  deviceId?: string;
  /** Where its last event ended. Unset until it has been told that it is ready. */
  told?: { rev: number; epoch: string };
}

/** Beyond this many rows, devices are told to pull instead. */
const REVISIONS_PER_EVENT = 2000;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const JOB_TABLES: readonly string[] = ['jobs', ...JOB_PART_TABLES];

export function send({ socket }: Listener, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** One business's sockets on this instance. It reads each change once, and sends every member their view of it. */
export class Room {
  readonly listeners = new Set<Listener>();
  private rev?: number;
  private reading = false;
  private stale = false;

  constructor(
    private readonly businessId: string,
    private readonly ledger: Ledger,
    private readonly counters: Counters,
  ) {}

  /** Changes that arrive during a read share the next one. */
  async catchUp(): Promise<void> {
    this.stale = true;
    if (this.reading) return;
    this.reading = true;
    try {
      while (this.stale) {
        this.stale = false;
        await this.tellEveryone();
      }
    } catch {
      // Devices reconnect and pull, so nothing is missed.
      for (const { socket } of this.listeners) socket.close(1011);
    } finally {
      this.reading = false;
    }
  }

  private tellEveryone(): Promise<void> {
    return this.ledger.read(
      this.businessId,
      async (records, { manager, rows }) => {
        const listeners = [...this.listeners];
        const counter = await this.counters.read(manager, this.businessId);
        if (!counter) return;
        const since = this.rev ?? counter.rev;
        const small = counter.rev - since <= REVISIONS_PER_EVENT;
        const delta = small
          ? await readDelta(rows, counter, since, counter.rev)
          : undefined;
        const positionOf = await readPositions(rows);
        const team = await records.all('members');
        this.rev = counter.rev;

        for (const listener of listeners) {
          const member = team.find(({ id }) => id === listener.caller.memberId);
          if (!member?.active) {
            listener.socket.close(CLOSE_UNAUTHORIZED);
            continue;
          }
          const { told } = listener;
          const epoch = epochOf(counter, member.id);
          let event: ChangeEvent = {
            type: 'changed',
            epoch,
            version: String(counter.rev),
          };
          if (delta && told?.epoch === epoch) {
            const view = await viewOf(records, member, delta);
            const tables = Object.keys({ ...view.changes, ...view.removed });
            if (!tables.length) continue;
            event = {
              ...event,
              ...view,
              type: tables.some(table => JOB_TABLES.includes(table))
                ? 'job-changed'
                : 'changed',
              since: String(told.rev),
              seq: positionOf(member.id, listener.deviceId),
            };
          }
          send(listener, told ? event : { type: 'ready' });
          listener.told = { rev: counter.rev, epoch };
        }
      },
    );
  }
}
