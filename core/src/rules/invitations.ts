import type { Member } from '../records/team.ts';
import { addMinutes } from './zones.ts';

export const INVITATION_DAYS = 14;

type Standing = 'joined' | 'invited' | 'expired' | 'inactive';

export function standingOf(
  member: Pick<Member, 'active' | 'authUserId' | 'invitedAt'>,
  now: string,
): Standing {
  if (!member.active) return 'inactive';
  if (member.authUserId) return 'joined';
  const lapses =
    member.invitedAt && addMinutes(member.invitedAt, INVITATION_DAYS * 24 * 60);
  return lapses && now < lapses ? 'invited' : 'expired';
}
