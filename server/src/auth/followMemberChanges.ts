import { changesTo } from '@vanbook/core/engine/changes';
import type { Context } from '@vanbook/core/engine/defineOperation';
import { refuse } from '@vanbook/core/engine/Refusal';
import { IsNull, type EntityManager } from 'typeorm';
import { SessionEntity } from '../database/entities/auth.ts';
import { beginMembership, holdMembership } from './people.ts';

/**
 * What deactivating and reactivating mean beyond one business's rows. Sessions end for good, so that a lost phone
 * stays out when its owner is let back in. This writes at once, so it comes after anything else that may refuse.
 */
export async function followMemberChanges(
  manager: EntityManager,
  { records, business }: Context,
): Promise<void> {
  for (const { before, after } of changesTo(records.changes(), 'members')) {
    if (!after?.authUserId || before?.active === after.active) continue;
    const { authUserId } = after;
    const held = await holdMembership(manager, authUserId);
    if (!after.active) {
      await manager.update(
        SessionEntity,
        { authUserId, businessId: business.id, endedBecause: IsNull() },
        { endedBecause: 'deactivated' },
      );
    } else if (held && held.businessId !== business.id) {
      throw refuse(
        'active_elsewhere',
        `${after.name} has since joined another business with this email. Invite them at a different address.`,
        'active',
      );
    } else {
      await beginMembership(manager, authUserId, {
        businessId: business.id,
        memberId: after.id,
      });
    }
  }
}
