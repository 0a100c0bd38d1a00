import { Injectable } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Invitation, Membership } from '@vanbook/core/protocol/auth';
import { standingOf } from '@vanbook/core/rules/invitations';
import { Clock } from '../config/Clock.ts';
import { Database } from '../database/Database.ts';
import { Ledger } from '../sync/Ledger.ts';
import type { Person } from '../database/entities/auth.ts';
import { beginMembership } from './people.ts';

@Injectable()
export class Invitations {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  async openTo(email: string): Promise<Invitation[]> {
    const invited = await this.database.use(
      manager => manager.sql<(Invitation & { invitedAt: string })[]>`
        SELECT m."businessId", m."id" AS "memberId", m."role", m."invitedAt", b."name" AS "businessName"
        FROM "members" m JOIN "businesses" b ON b."businessId" = m."businessId"
        WHERE m."email" = ${email} AND m."active" AND m."authUserId" IS NULL
        ORDER BY m."invitedAt" DESC`,
    );
    const now = this.clock.now();
    return invited.flatMap(({ invitedAt, ...invitation }) =>
      standingOf({ active: true, authUserId: null, invitedAt }, now) ===
      'invited'
        ? invitation
        : [],
    );
  }

  /** Accepting the same one again changes nothing. */
  async accept(
    person: Person,
    { businessId, memberId }: Membership,
  ): Promise<Membership> {
    await this.ledger.write(businessId, async (records, { manager }) => {
      const member = await records.get('members', memberId);
      if (
        member?.email !== person.email ||
        !['invited', 'joined'].includes(standingOf(member, this.clock.now()))
      ) {
        throw new Refusal(404, {
          code: 'not_found',
          message:
            'That invitation has expired or been withdrawn. Ask the owner to send it again.',
        });
      }
      await beginMembership(manager, person.id, { businessId, memberId });
      records.update('members', member, { authUserId: person.id });
    });
    return { businessId, memberId };
  }
}
