import { ROLE_LABELS } from '@vanbook/core/records/labels';
import type { ReactElement } from 'react';
import { Switch } from '../../components/forms';
import {
  Avatar,
  DetailPage,
  MenuRow,
  Section,
  Skeleton,
  toastError,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useNow } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { team } from '../../projections/crew/team';
import { edit } from '../../usecases/edit';
import { StandingBadge } from './StandingBadge';

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactElement {
  const business = useBusiness();
  const now = useNow();
  const desk = useDesk();
  const members = useProjection(team);
  return (
    <DetailPage
      side={
        <Section>
          <Switch
            label="Crew can quote"
            hint="They draft on their own jobs and see the price list. The office sends."
            value={business.crewCanQuote}
            onChange={crewCanQuote =>
              void edit('business.update', { crewCanQuote }).catch(toastError)
            }
          />
        </Section>
      }
      add={{
        label: 'Invite someone',
        icon: 'person-add',
        onPress: () => navigation.navigate('InviteMember'),
      }}
    >
      {members ? (
        <Section ruled>
          {members.map(member => (
            <MenuRow
              key={member.id}
              leading={
                <Avatar
                  name={member.name}
                  colour={member.active ? member.colour : undefined}
                />
              }
              label={member.name}
              detail={
                ROLE_LABELS[member.role] + (desk ? ` · ${member.email}` : '')
              }
              trailing={<StandingBadge member={member} now={now} />}
              onPress={() =>
                navigation.navigate('Member', { memberId: member.id })
              }
            />
          ))}
        </Section>
      ) : (
        <Skeleton />
      )}
    </DetailPage>
  );
}
