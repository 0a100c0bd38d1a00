import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Devices } from '@vanbook/core/protocol/auth';
import type { Role } from '@vanbook/core/records/team';
import { addMinutes } from '@vanbook/core/rules/zones';
import { IsNull, MoreThan } from 'typeorm';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { Broadcasts } from '../database/Broadcasts.ts';
import { Database } from '../database/Database.ts';
import {
  PersonEntity,
  SessionEntity,
  type Person,
  type Session,
} from '../database/entities/auth.ts';
import type { MemberCaller, PersonCaller } from './Caller.ts';
import { holdMembership } from './people.ts';
import {
  deriveToken,
  hashToken,
  newToken,
  sessionIdOf,
  signedOut,
} from './tokens.ts';

const TOKEN_MILLISECONDS = 60 * 60_000;
/** Long enough for a seasonal hand's winter off. */
export const IDLE_MINUTES = 180 * 24 * 60;

interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export interface Grant extends Tokens {
  person: Person;
  session: Session;
}

/** `role` is null unless the session's member is active. */
type SessionWithRole = Session & { role: Role | null };

@Injectable()
export class Sessions {
  private readonly sessionSecret: Buffer;
  private readonly refreshSecret: Buffer;

  constructor(
    private readonly database: Database,
    private readonly broadcasts: Broadcasts,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.sessionSecret = settings.keyFor('session tokens');
    this.refreshSecret = settings.keyFor('refresh tokens');
  }

  async requireMember(token: string): Promise<MemberCaller> {
    const { id, businessId, memberId, role } = await this.requireCurrent(token);
    if (!businessId || !memberId || !role) {
      throw new Refusal(403, {
        code: 'no_business',
        message: 'Create a business, or accept an invitation, first.',
      });
    }
    return { sessionId: id, businessId, memberId, role };
  }

  async requirePerson(token: string): Promise<PersonCaller> {
    const session = await this.requireCurrent(token);
    const { id, email } = await this.personOf(session);
    return { sessionId: session.id, authUserId: id, email };
  }

  open(email: string, name: string): Promise<Grant> {
    const id = randomUUID();
    const tokens = this.tokensAfter(newToken(id));
    return this.database.transaction(async manager => {
      await manager
        .createQueryBuilder()
        .insert()
        .into(PersonEntity)
        .values({ id: randomUUID(), email })
        .orIgnore()
        .execute();
      const person = await manager.findOneByOrFail(PersonEntity, { email });
      const session: Session = {
        id,
        authUserId: person.id,
        businessId: null,
        memberId: null,
        ...(await holdMembership(manager, person.id)),
        ...this.storedFormOf(tokens),
        name,
        previousRefreshHash: null,
        createdAt: this.clock.now(),
        endedBecause: null,
      };
      await manager.insert(SessionEntity, session);
      return { ...tokens, person, session };
    });
  }

  /** A refresh token always leads to the same new pair, and works until the refresh token of that pair is used. */
  async refresh(token: string): Promise<Grant> {
    const session = await this.require(token, [
      'refreshHash',
      'previousRefreshHash',
    ]);
    const { id } = session;
    const hash = hashToken(token);
    const tokens = this.tokensAfter(token);
    const live = { id, refreshedAt: MoreThan(this.idleSince()) };
    const { affected } = await this.database.transaction(manager =>
      manager.update(
        SessionEntity,
        [
          { ...live, refreshHash: hash },
          { ...live, previousRefreshHash: hash },
        ],
        { ...this.storedFormOf(tokens), previousRefreshHash: hash },
      ),
    );
    if (!affected) throw signedOut();
    return { ...tokens, session, person: await this.personOf(session) };
  }

  async devicesOf({ authUserId, sessionId }: PersonCaller): Promise<Devices> {
    const sessions = await this.database.use(manager =>
      manager.find(SessionEntity, {
        where: {
          authUserId,
          endedBecause: IsNull(),
          refreshedAt: MoreThan(this.idleSince()),
        },
        order: { refreshedAt: 'DESC' },
      }),
    );
    return {
      devices: sessions.map(({ id, name, createdAt, refreshedAt }) => ({
        id,
        name,
        createdAt,
        lastSeenAt: refreshedAt,
        current: id === sessionId,
      })),
    };
  }

  /** The row stays, so that the device learns why it is out, and drops its cache. */
  async signOut({ authUserId }: PersonCaller, id: string): Promise<void> {
    const { affected } = await this.database.transaction(manager =>
      manager.update(
        SessionEntity,
        { id, authUserId },
        { endedBecause: 'signed_out' },
      ),
    );
    if (!affected)
      throw new Refusal(404, {
        code: 'not_found',
        message: 'That device is not signed in as you.',
      });
    this.broadcasts.publish('signed-out', id);
  }

  private async requireCurrent(token: string): Promise<SessionWithRole> {
    const session = await this.require(token, ['tokenHash']);
    const age = Date.parse(this.clock.now()) - Date.parse(session.refreshedAt);
    if (age >= TOKEN_MILLISECONDS) throw signedOut();
    return session;
  }

  /** Every signed-in call comes through here, so it is one query on two primary keys. */
  private async require(
    token: string,
    hashes: (keyof Session)[],
  ): Promise<SessionWithRole> {
    const id = sessionIdOf(token);
    const [session] = await this.database.use(
      manager => manager.sql<SessionWithRole[]>`
        SELECT s.*, m."role" FROM "sessions" s
        LEFT JOIN "members" m ON m."businessId" = s."businessId" AND m."id" = s."memberId" AND m."active"
        WHERE s."id" = ${id}`,
    );
    const hash = hashToken(token);
    if (!session || !hashes.some(name => session[name] === hash))
      throw signedOut();
    if (session.endedBecause) throw signedOut(session.endedBecause);
    if (session.memberId && !session.role) throw signedOut('deactivated');
    return session;
  }

  private personOf({ authUserId }: Session): Promise<Person> {
    return this.database.use(manager =>
      manager.findOneByOrFail(PersonEntity, { id: authUserId }),
    );
  }

  private tokensAfter(token: string): Tokens {
    return {
      sessionToken: deriveToken(this.sessionSecret, token),
      refreshToken: deriveToken(this.refreshSecret, token),
    };
  }

  private storedFormOf(
    tokens: Tokens,
  ): Pick<Session, 'tokenHash' | 'refreshHash' | 'refreshedAt'> {
    return {
      tokenHash: hashToken(tokens.sessionToken),
      refreshHash: hashToken(tokens.refreshToken),
      refreshedAt: this.clock.now(),
    };
  }

  private idleSince(): string {
    return addMinutes(this.clock.now(), -IDLE_MINUTES);
  }
}
