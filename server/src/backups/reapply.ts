// Every device pulls everything again after a restore, so these writes need no new revisions.
import { groupedBy } from '@vanbook/core/rules/grouping';
import { lostNumbers } from '@vanbook/core/rules/lostNumbers';
import { IsNull, type EntityManager } from 'typeorm';
import { RECORD_ENTITIES, type StoredRow } from '../database/entities.ts';
import { SessionEntity } from '../database/entities/auth.ts';
import { CalendarFeedEntity } from '../database/entities/calendarFeeds.ts';
import type { Irrevocable } from './irrevocable.ts';

type OfKind<K> = Extract<Irrevocable, { kind: K }>[];

const { businesses, members, retiredNumbers } = RECORD_ENTITIES;

async function retireNumbers(
  manager: EntityManager,
  business: StoredRow<'businesses'>,
  given: OfKind<'number'>,
  now: string,
): Promise<void> {
  const { businessId, rev } = business;
  const { retired, last } = lostNumbers(business, given, now);
  for (const row of retired)
    await manager.insert(retiredNumbers, { businessId, rev, ...row });
  await manager.update(businesses, { businessId }, last);
}

/** Nobody is reactivated. Former owners stay if whoever took over from them is not in the backup. */
async function settleTeam(
  manager: EntityManager,
  businessId: string,
  changes: OfKind<'member'>,
): Promise<void> {
  const changesOf = groupedBy(changes, 'id');
  const team = (await manager.findBy(members, { businessId })).map(member => {
    const { role, active } = changesOf(member.id).at(-1) ?? member;
    return { member, role, active: member.active && !!active };
  });
  const anOwnerRemains = team.some(
    ({ member, role, active }) =>
      role === 'owner' && active && member.authUserId,
  );
  for (const { member, role, active } of team) {
    if (member.role === 'owner' && !anOwnerRemains) continue;
    await manager.update(
      members,
      { businessId, id: member.id },
      { role, active },
    );
  }
  // A lost phone stays out, even if its owner was let back in.
  for (const { id: memberId } of changes.filter(({ active }) => !active)) {
    await manager.update(
      SessionEntity,
      { businessId, memberId, endedBecause: IsNull() },
      { endedBecause: 'deactivated' },
    );
  }
}

/** Does again, to restored data, what was done after its backup. The oldest comes first. */
export async function reapply(
  manager: EntityManager,
  irrevocables: readonly Irrevocable[],
  now: string,
): Promise<void> {
  const ofKind = groupedBy(irrevocables, 'kind') as <
    K extends Irrevocable['kind'],
  >(
    kind: K,
  ) => OfKind<K>;
  for (const { id, endedBecause } of ofKind('session'))
    await manager.update(SessionEntity, { id }, { endedBecause });
  for (const { businessId, intakeKey } of ofKind('intakeKey'))
    await manager.update(businesses, { businessId }, { intakeKey });
  for (const { businessId, memberId, secret } of ofKind('calendarLink')) {
    await manager.delete(CalendarFeedEntity, { businessId, memberId });
    if (
      secret &&
      (await manager.existsBy(members, { businessId, id: memberId }))
    )
      await manager.insert(CalendarFeedEntity, {
        businessId,
        memberId,
        secret,
      });
  }

  const numbersOf = groupedBy(ofKind('number'), 'businessId');
  const teamChangesOf = groupedBy(ofKind('member'), 'businessId');
  for (const business of await manager.find(businesses)) {
    await retireNumbers(manager, business, numbersOf(business.id), now);
    await settleTeam(manager, business.id, teamChangesOf(business.id));
  }
}
