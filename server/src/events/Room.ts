import { getOrMake, type RecordSource } from '@vanbook/core/engine/source';
import {
  CLOSE_UNAUTHORIZED,
  type ChangeEvent,
  type ServerEvent,
} from '@vanbook/core/protocol/sync';
import { JOB_PART_TABLES } from '@vanbook/core/records/tables';
import type { Member } from '@vanbook/core/records/team';
import type { Viewer } from '@vanbook/core/rules/access';
import type { WebSocket } from 'ws';
import type { MemberCaller } from '../auth/Caller.ts';
import type { BusinessRows } from '../database/BusinessRows.ts';
import type { Counters } from '../database/Counters.ts';
import type { Counter } from '../database/entities/sync.ts';
import {
  epochOf,
  readDelta,
  readPositions,
  viewOf,
  type Delta,
} from '../sync/Delta.ts';
import type { Commit, Ledger } from '../sync/Ledger.ts';

export interface Listener {
  socket: WebSocket;
  caller: MemberCaller;
  token: string;
  deviceId?: string;
  /** Where its last event ended. Unset until it has been told that it is ready. */
  told?: { rev: number; epoch: string };
}

/** Someone's view of a delta, written out once for all who share it. */
interface News {
  type: ChangeEvent['type'];
  /** `changes` and `removed`, as the inside of a JSON object. */
  fields: string;
}

/** The close code that has a device reconnect and pull, so that nothing is missed. */
export const CLOSE_TROUBLED = 1011;
/** Beyond this many rows, devices are told to pull instead. */
const REVISIONS_PER_EVENT = 2000;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const JOB_TABLES: readonly string[] = ['jobs', ...JOB_PART_TABLES];

export function send(
  { socket }: Listener,
  event: ServerEvent,
  news?: News,
): void {
  const text = JSON.stringify(event);
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(news ? `${text.slice(0, -1)},${news.fields}}` : text);
}

/** Answers with nothing for a member who may see none of the delta. */
function newsFrom(
  source: RecordSource,
  delta: Delta,
): (member: Member) => Promise<News | undefined> {
  const written = new Map<string, Promise<News | undefined>>();
  const write = async (viewer: Viewer): Promise<News | undefined> => {
    const view = await viewOf(source, viewer, delta);
    const tables = [view.changes, view.removed].flatMap(Object.keys);
    if (!tables.length) return undefined;
    return {
      type: tables.some(table => JOB_TABLES.includes(table))
        ? 'job-changed'
        : 'changed',
      fields: JSON.stringify(view).slice(1, -1),
    };
  };
  return ({ id, role }) => {
    const viewer = { id: role === 'crew' ? id : null, role };
    return getOrMake(written, viewer.id ?? role, () => write(viewer));
  };
}

/** One business's sockets on this instance. It reads each change once, and sends every member their view of it. */
export class Room {
  readonly listeners = new Set<Listener>();
  /** This instance's latest write, which need not be read back if it is all that has changed. */
  lastCommit?: Commit;
  private rev?: number;
  private team?: Member[];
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
      for (const { socket } of this.listeners) socket.close(CLOSE_TROUBLED);
    } finally {
      this.reading = false;
    }
  }

  private async deltaSince(
    since: number,
    counter: Counter,
    rows: BusinessRows,
  ): Promise<Delta | undefined> {
    const commit = this.lastCommit;
    this.lastCommit = undefined;
    if (counter.rev - since > REVISIONS_PER_EVENT) return undefined;
    return commit?.since === since && commit.until === counter.rev
      ? commit.delta
      : readDelta(rows, counter, since, counter.rev);
  }

  private tellEveryone(): Promise<void> {
    return this.ledger.read(
      this.businessId,
      async (records, { manager, rows }) => {
        const listeners = [...this.listeners];
        const counter = await this.counters.read(manager, this.businessId);
        if (!counter) return;
        const since = this.rev ?? counter.rev;
        const delta = await this.deltaSince(since, counter, rows);
        const newsFor = delta && newsFrom(records, delta);
        const positionOf = await readPositions(rows);
        if (!this.team || (counter.tableRevs.members ?? 0) > since)
          this.team = await records.all('members');
        this.rev = counter.rev;

        const version = String(counter.rev);
        for (const listener of listeners) {
          const { caller, deviceId, told } = listener;
          const member = this.team.find(({ id }) => id === caller.memberId);
          if (!member?.active) {
            listener.socket.close(CLOSE_UNAUTHORIZED);
            continue;
          }
          const epoch = epochOf(counter, member.id);
          if (!told) send(listener, { type: 'ready' });
          else if (!newsFor || told.epoch !== epoch)
            send(listener, { type: 'changed', epoch, version });
          else {
            const news = await newsFor(member);
            if (!news) continue;
            const event = {
              type: news.type,
              epoch,
              version,
              since: String(told.rev),
              seq: positionOf(member.id, deviceId),
            };
            send(listener, event, news);
          }
          listener.told = { rev: counter.rev, epoch };
        }
      },
    );
  }
}
