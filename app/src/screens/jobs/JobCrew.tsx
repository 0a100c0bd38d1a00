import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Box,
  Icon,
  Row,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import type { JobDetail } from '../../projections/jobs/jobDetail';

const MARK_SIZE = 32;

export function JobCrew({
  detail: { crew, absent, vehicles },
  onAssign,
}: {
  detail: JobDetail;
  onAssign?: () => void;
}): ReactElement {
  return (
    <Section
      title="Crew"
      action={
        onAssign && {
          label: crew.length ? 'Change crew' : 'Assign',
          onPress: onAssign,
        }
      }
    >
      <Stack gap="sm">
        {!crew.length && <Text colour="muted">Nobody is assigned yet.</Text>}
        {crew.map(member => (
          <Row key={member.id}>
            <Avatar
              name={member.name}
              colour={member.colour}
              size={MARK_SIZE}
            />
            <Text weight="medium" style={styles.name}>
              {member.name}
            </Text>
            {absent.includes(member) && (
              <Badge tone="danger" label="Unavailable" />
            )}
          </Row>
        ))}
        {vehicles.map(vehicle => (
          <Row key={vehicle.id}>
            <Box style={styles.mark}>
              <Icon name="van" size={22} />
            </Box>
            <Text weight="medium" style={styles.name}>
              {vehicle.name}
            </Text>
          </Row>
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
