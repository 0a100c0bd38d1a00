import { refuse } from '@vanbook/core/engine/Refusal';
import type { Membership } from '@vanbook/core/protocol/auth';
import { IsNull, type EntityManager } from 'typeorm';
import { PersonEntity, SessionEntity } from '../database/entities/auth.ts';

/** The person's active membership. Writing their row keeps any other business from taking them until the transaction ends. */
export async function holdMembership(
  manager: EntityManager,
  id: string,
): Promise<Membership | undefined> {
  await manager.update(PersonEntity, { id }, { id });
  const [membership] = await manager.sql<Membership[]>`
    SELECT "businessId", "id" AS "memberId" FROM "members" WHERE "authUserId" = ${id} AND "active"`;
  return membership;
}

/** Lets the devices on which someone is waiting without a business act as their new member. */
export async function beginMembership(
  manager: EntityManager,
  authUserId: string,
  { businessId, memberId }: Membership,
): Promise<void> {
  const held = await holdMembership(manager, authUserId);
  if (held && (held.businessId !== businessId || held.memberId !== memberId)) {
    throw refuse(
      'already_member',
      'You already belong to a business. Use another email address for a second one.',
    );
  }
  await manager.update(
    SessionEntity,
    { authUserId, memberId: IsNull() },
    { businessId, memberId },
  );
}
