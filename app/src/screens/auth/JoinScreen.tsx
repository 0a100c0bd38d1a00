import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { useState, type ReactElement } from 'react';
import { Avatar, Button, MenuRow, Section, Stack } from '../../components/ui';
import { useSession } from '../../store/session';
import { acceptInvitation, signOut } from '../../usecases/account/session';
import { CreateBusinessScreen } from './CreateBusinessScreen';
import { Doorway } from './Doorway';

/** For someone who has signed in and has no business yet. */
export function JoinScreen(): ReactElement {
  const invitations = useSession(state => state.invitations);
  const [founding, setFounding] = useState(false);
  if (founding || invitations.length === 0) return <CreateBusinessScreen />;
  return (
    <Doorway
      title="Choose your team"
      line="You can work in one business at a time."
    >
      <Section ruled title="Invitations">
        {invitations.map(invitation => (
          <MenuRow
            key={invitation.businessId}
            leading={<Avatar name={invitation.businessName} size={44} />}
            label={invitation.businessName}
            detail={`Join as ${ROLE_LABELS[invitation.role].toLowerCase()}`}
            onPress={() => acceptInvitation(invitation)}
          />
        ))}
      </Section>
      <Stack gap="none" align="center">
        <Button
          variant="quiet"
          label="Create my own business"
          onPress={() => setFounding(true)}
        />
        <Button variant="quiet" label="Back to Sign in" onPress={signOut} />
      </Stack>
    </Doorway>
  );
}
