import { followThrough } from '@vanbook/core/consequences/followThrough';
import { Records } from '@vanbook/core/engine/Records';
import {
  answerOf,
  runOperation,
  type Circumstances,
} from '@vanbook/core/engine/runOperation';
import type { Run } from '@vanbook/core/operations/catalogue';
import type { Dice } from './Dice.ts';
import { MemoryRows } from './MemoryRows.ts';

export type Who = Circumstances['by'];
export type Step = (run: Run) => Promise<unknown>;

export const THE_SERVER = { name: 'Vanbook' };
export const bounces = (address: string): boolean =>
  address.endsWith('.invalid');

/** What the firm does and when. Playing it runs core's operations in order of time, so its rows obey every rule. */
export class Diary {
  readonly rows = new MemoryRows();
  private readonly entries: { at: string; who: Who; step: Step }[] = [];

  constructor(readonly dice: Dice) {}

  at(at: string, who: Who, step: Step): void {
    this.entries.push({ at, who, step });
  }

  /** Whatever is planned for later never happens, which is what leaves work open. */
  async playUntil(now: string): Promise<void> {
    const due = this.entries.splice(0).filter(({ at }) => at <= now);
    for (const { at, who, step } of due.sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at),
    )) {
      await this.deliverUntil(at);
      await step(this.runAs(who, at));
    }
    await this.deliverUntil(now);
  }

  runAs(by: Who, now: string): Run {
    return async (type, args) => {
      const records = new Records(this.rows);
      const call = { id: this.dice.id(), type, args };
      const outcome = await runOperation(records, call, {
        by,
        now,
        internal: true,
        followThrough,
      });
      for (const change of records.changes()) this.rows.apply(change);
      return answerOf<never>(outcome);
    };
  }

  /** Stands in for the server's queue. */
  private async deliverUntil(now: string): Promise<void> {
    for (;;) {
      const queued = await this.rows.find('messages', 'status', ['queued']);
      const message = queued.find(({ dueAt }) => dueAt && dueAt <= now);
      if (!message?.dueAt) return;
      const tried = { ...message, attempts: 1 };
      if (bounces(message.recipient)) {
        const error = 'The mail server refused it: 550 No such mailbox';
        this.rows.put('messages', {
          ...tried,
          status: 'failed',
          dueAt: null,
          error,
        });
      } else {
        this.rows.put('messages', tried);
        await this.runAs(THE_SERVER, message.dueAt)('message.markSent', {
          id: message.id,
        });
      }
    }
  }
}
