import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Business } from '@vanbook/core/records/business';
import { later } from '@vanbook/core/rules/zones';
import type { FetchMessageObject, ImapFlow, MailboxObject } from 'imapflow';
import { log } from '../config/log.ts';
import { repeat, type Repeating } from '../config/repeat.ts';
import { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import {
  MailboxPositionEntity,
  type MailboxPosition,
} from '../database/entities/mailboxes.ts';
import {
  explainMailboxFailure,
  folderOf,
  imapClient,
} from './imapConnection.ts';
import { Intake } from './Intake.ts';
import { MOST_EMAIL_BYTES } from './readEmail.ts';

/** The server announces new mail. This is for when it does not, and for reconnecting. */
const PAUSE_MS = 15_000;

const arrivalOf = (mail?: FetchMessageObject): string =>
  new Date(mail?.internalDate ?? 0).toISOString();

/**
 * Reads enquiries from a mailbox that people use too, so it goes by UID and changes nothing there. Its position is
 * saved after each email; one that is read twice, after a kill or by two instances, counts once by its Message-ID.
 */
@Injectable()
export class MailboxReader implements OnApplicationBootstrap, OnModuleDestroy {
  /** Why the last read failed, if it did. */
  problem: string | null = null;
  private client?: ImapFlow;
  private polling?: Repeating;

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly intake: Intake,
  ) {}

  onApplicationBootstrap(): void {
    const { imapUrl } = this.settings;
    if (!imapUrl) return;
    this.polling = repeat('Reading the mailbox at IMAP_URL', PAUSE_MS, () =>
      this.poll(new URL(imapUrl)),
    );
    this.polling.wake();
  }

  async onModuleDestroy(): Promise<void> {
    const stopped = this.polling?.stop();
    this.polling = undefined;
    this.client?.close();
    await stopped;
  }

  private async poll(url: URL): Promise<void> {
    try {
      await this.read(url);
      this.problem = null;
    } catch (error) {
      this.client?.close();
      const problem = explainMailboxFailure(error);
      // A lasting failure is logged once, and one that stopping the server caused not at all.
      if (!this.polling || problem === this.problem) return;
      this.problem = problem;
      log.warn(`The mailbox cannot be read. ${problem}`);
      throw error;
    }
  }

  private async connect(url: URL): Promise<ImapFlow> {
    if (this.client?.usable) return this.client;
    this.client = imapClient(url);
    this.client.on('exists', () => this.polling?.wake());
    // The next read finds the connection unusable, and makes another.
    this.client.on('error', () => {});
    await this.client.connect();
    await this.client.mailboxOpen(folderOf(url), { readOnly: true });
    return this.client;
  }

  private async read(url: URL): Promise<void> {
    const client = await this.connect(url);
    await client.noop();
    let position = await this.positionIn(
      client,
      `${url.username}@${url.hostname}/${folderOf(url)}`,
    );
    for (const mail of await this.listFrom(client, position.lastUid + 1)) {
      // Past the limit lie only attachments, which are not kept.
      const whole = await client.fetchOne(
        String(mail.uid),
        { source: { maxLength: MOST_EMAIL_BYTES } },
        { uid: true },
      );
      if (whole && whole.source) await this.take(mail.uid, whole.source);
      else if (!client.usable) return;
      position = await this.save({
        ...position,
        lastUid: mail.uid,
        lastArrivedAt: later(position.lastArrivedAt, arrivalOf(mail)),
      });
    }
  }

  private async listFrom(
    client: ImapFlow,
    firstUid: number,
  ): Promise<FetchMessageObject[]> {
    if (!(client.mailbox as MailboxObject).exists) return [];
    const listed = await client.fetchAll(
      `${firstUid}:*`,
      { internalDate: true },
      { uid: true },
    );
    // A range that begins past the last email still gives that one.
    return listed
      .filter(({ uid }) => uid >= firstUid)
      .sort((a, b) => a.uid - b.uid);
  }

  /** A new mailbox is read from its end. One whose server has renumbered it is read from where the dates left off. */
  private async positionIn(
    client: ImapFlow,
    id: string,
  ): Promise<MailboxPosition> {
    const uidValidity = (
      client.mailbox as MailboxObject
    ).uidValidity.toString();
    const saved = await this.database.use(manager =>
      manager.findOneBy(MailboxPositionEntity, { id }),
    );
    if (saved?.uidValidity === uidValidity) return saved;
    const all = await this.listFrom(client, 1);
    const unread =
      saved && all.find(mail => arrivalOf(mail) > saved.lastArrivedAt);
    return this.save({
      id,
      uidValidity,
      lastUid: unread ? unread.uid - 1 : (all.at(-1)?.uid ?? 0),
      lastArrivedAt: saved?.lastArrivedAt ?? arrivalOf(all.at(-1)),
    });
  }

  private async save(position: MailboxPosition): Promise<MailboxPosition> {
    await this.database.use(manager =>
      manager.upsert(MailboxPositionEntity, position, ['id']),
    );
    return position;
  }

  /** The key may be in any header, since mail that was copied or redirected here names it only in those of delivery. */
  private async businessFor(raw: Buffer): Promise<Business | undefined> {
    const [headers = ''] = raw
      .toString('latin1', 0, 100_000)
      .toLowerCase()
      .split(/\r?\n\r?\n/, 1);
    const keys = [...headers.matchAll(/\+([\w-]+)@/g)].map(([, key]) => key);
    return (
      (await this.intake.businessWithKey(...keys.slice(0, 100))) ??
      this.intake.onlyBusiness()
    );
  }

  private async take(uid: number, raw: Buffer): Promise<void> {
    const business = await this.businessFor(raw);
    if (!business)
      return log.warn(
        `Email ${uid} in the mailbox has no business’s key in its address, and made no enquiry.`,
      );
    await this.intake.takeEmail(business, raw).catch(error => {
      if (!(error instanceof Refusal)) throw error;
      log.warn(
        `Email ${uid} in the mailbox made no enquiry (${error.body.code}).`,
      );
    });
  }
}
