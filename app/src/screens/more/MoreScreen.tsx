import { CommonActions } from '@react-navigation/native';
import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { useContext, type ReactElement } from 'react';
import {
  Avatar,
  Badge,
  Button,
  Card,
  DetailPage,
  MenuRow,
  Row,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import {
  Destinations,
  type DestinationGroup,
} from '../../components/ui/destinations';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import type { ScreenProps } from '../../navigation/routes';
import { confirmSignOut } from '../auth/confirmSignOut';
import { AppearanceSection } from './AppearanceSection';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const me = useMe();
  const desk = useDesk();
  const business = useBusiness();
  const destinations = useContext(Destinations);

  function renderGroup(group: DestinationGroup): ReactElement | false {
    const listed = destinations.filter(
      destination => destination.group === group,
    );
    return (
      listed.length > 0 && (
        <Section ruled title={group}>
          {listed.map(({ name, title, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              label={title}
              onPress={() => navigation.dispatch(CommonActions.navigate(name))}
            />
          ))}
        </Section>
      )
    );
  }

  return (
    <DetailPage
      side={
        <>
          <AppearanceSection />
          <Button
            large
            danger
            variant="secondary"
            icon="log-out-outline"
            label="Sign out"
            onPress={confirmSignOut}
          />
        </>
      }
    >
      <Card>
        <Row gap="md">
          <Avatar name={me.name} colour={me.colour} size={64} />
          <Stack fill gap="xs">
            <Text variant="heading">{me.name}</Text>
            <Text variant="small" colour="muted">
              {me.email}
            </Text>
            <Badge
              tone="success"
              label={`${ROLE_LABELS[me.role]} at ${business.name}`}
            />
          </Stack>
        </Row>
      </Card>
      {/* At a desk these two are in the side bar. */}
      {!desk && renderGroup('Work')}
      {!desk && renderGroup('Business')}
      {renderGroup('Account')}
    </DetailPage>
  );
}
