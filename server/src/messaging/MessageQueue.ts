import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { changesTo } from '@vanbook/core/engine/changes';
import { CHANNELS, type Channel } from '@vanbook/core/records/messages';
import { Clock } from '../config/Clock.ts';
import { logFailure } from '../config/log.ts';
import { repeat, type Repeating } from '../config/repeat.ts';
import { Ledger } from '../sync/Ledger.ts';
import { Claims } from './Claims.ts';
import { MessageSender } from './MessageSender.ts';

const PAUSE_MS = 1000;
/** For each channel. Mail providers allow an account only a few connections. */
const AT_ONCE = 5;

/** Hands due messages to the sender. Each channel has a lane of its own, so that a slow gateway holds up no email. */
@Injectable()
export class MessageQueue implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly lanes: Record<Channel, Map<string, Promise<void>>> = {
    email: new Map(),
    sms: new Map(),
  };
  private polling?: Repeating;

  constructor(
    private readonly claims: Claims,
    private readonly sender: MessageSender,
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): void {
    this.polling = repeat('Reading the message queue', PAUSE_MS, async () => {
      for (const channel of CHANNELS) await this.fill(channel);
    });
    this.ledger.onCommit(({ changes }) => {
      const now = this.clock.now();
      if (
        changesTo(changes, 'messages').some(
          ({ after }) => after?.dueAt && after.dueAt <= now,
        )
      )
        this.polling?.wake();
    });
  }

  /** What is on its way is recorded before the database closes, or it would go again after the restart. */
  async onModuleDestroy(): Promise<void> {
    await this.polling?.stop();
    await Promise.all(
      CHANNELS.flatMap(channel => [...this.lanes[channel].values()]),
    );
  }

  private async fill(channel: Channel): Promise<void> {
    const lane = this.lanes[channel];
    if (lane.size === AT_ONCE) return;
    for (const key of await this.claims.due(channel, AT_ONCE)) {
      const name = key.businessId + key.id;
      if (lane.has(name) || lane.size === AT_ONCE) continue;
      const delivery = this.sender
        .deliver(key)
        .finally(() => lane.delete(name));
      lane.set(
        name,
        delivery.then(
          () => this.polling?.wake(),
          error => logFailure('Sending a message', error),
        ),
      );
    }
  }
}
