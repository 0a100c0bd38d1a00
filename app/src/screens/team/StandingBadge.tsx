import type { Member } from '@vanbook/core/records/team';
import { standingOf } from '@vanbook/core/rules/invitations';
import type { ReactElement } from 'react';
import { Badge } from '../../components/ui';

export function StandingBadge({
  member,
  now,
}: {
  member: Member;
  now: string;
}): ReactElement | null {
  switch (standingOf(member, now)) {
    case 'joined':
      return null;
    case 'invited':
      return <Badge tone="info" label="Invited" />;
    case 'expired':
      return <Badge tone="warning" label="Invitation expired" />;
    case 'inactive':
      return <Badge label={member.authUserId ? 'Deactivated' : 'Withdrawn'} />;
  }
}
