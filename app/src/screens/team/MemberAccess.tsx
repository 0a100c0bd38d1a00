import type { Member } from '@vanbook/core/records/team';
import { formatInstant } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import {
  askToConfirm,
  counted,
  MenuRow,
  Section,
  toast,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import { comingJobs, type JobsAhead } from '../../projections/crew/team';
import { edit, read } from '../../usecases/edit';
import { StandingBadge } from './StandingBadge';

const MOST_LISTED = 6;

function warningFor({ count, soonest }: JobsAhead, zone: string): string {
  const signedOut =
    'They are signed out everywhere. Their notes and past jobs stay.';
  if (!count) return signedOut;
  const listed = soonest.map(
    ({ job, customer }) =>
      `${job.start ? formatInstant(job.start, zone, 'ddd D MMM') : 'No date yet'} · ${customer?.name}`,
  );
  const rest =
    count > listed.length ? [`and ${count - listed.length} more`] : [];
  return [
    signedOut,
    '',
    `${counted(count, 'coming job')} will need cover:`,
    ...listed,
    ...rest,
  ].join('\n');
}

export function MemberAccess({ member }: { member: Member }): ReactElement {
  const { id, name, active, authUserId } = member;
  const navigation = useAppNavigation();
  const { timezone } = useBusiness();
  const isMe = useMe().id === id;
  const standing = <StandingBadge member={member} now={useNow()} />;
  const removal = authUserId ? 'Deactivate' : 'Withdraw invitation';

  async function remove(): Promise<void> {
    const jobs = await read(comingJobs, id, MOST_LISTED);
    const message =
      authUserId || jobs.count
        ? warningFor(jobs, timezone)
        : 'They will not be able to join.';
    const title = authUserId
      ? `Deactivate ${name}?`
      : 'Withdraw this invitation?';
    if (
      await askToConfirm({
        title,
        message,
        confirmLabel: removal,
        danger: true,
      })
    )
      await edit('member.update', { id, active: false });
  }

  async function inviteAgain(): Promise<void> {
    await edit('member.inviteAgain', { id });
    toast('Invitation sent again');
  }

  return (
    <Section ruled>
      {active && (
        <MenuRow
          icon="airplane-outline"
          label="Add time off"
          onPress={() => navigation.navigate('TimeOff', { memberId: id })}
        />
      )}
      {!authUserId && (
        <MenuRow
          chevron={false}
          icon="mail-outline"
          label="Send invitation again"
          trailing={standing}
          onPress={inviteAgain}
        />
      )}
      {active && !isMe && (
        <MenuRow
          danger
          chevron={false}
          icon="person-remove-outline"
          label={removal}
          onPress={remove}
        />
      )}
      {!active && !!authUserId && (
        <MenuRow
          chevron={false}
          icon="person-add-outline"
          label="Reactivate"
          trailing={standing}
          onPress={() => edit('member.update', { id, active: true })}
        />
      )}
    </Section>
  );
}
