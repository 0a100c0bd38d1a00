import { formatPhone } from '@vanbook/core/rules/contacts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import type { CustomerSummary } from '../../projections/customers/customers';
import { Avatar, Badge, Card, counted, Row, Stack, Text } from '../ui';

const MOST_TAGS = 2;

interface CustomerCardProps {
  customer: CustomerSummary;
  onPress: () => void;
}

function Line({ text }: { text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="small" colour="muted" numberOfLines={1}>
      {text}
    </Text>
  );
}

/** At a desk its parts stand in columns, so that a list reads like a table. */
export function CustomerCard({
  customer,
  onPress,
}: CustomerCardProps): ReactElement {
  const { country } = useBusiness();
  const money = useMoney();
  const desk = useDesk();
  const { name, email, openJobs, dueCents, tags, archived } = customer;
  const phone = formatPhone(customer.phone, country);
  const suburbs = customer.suburbs.join(', ');
  const badges = (archived || openJobs || dueCents || tags.length) > 0 && (
    <Row wrap gap="xs" style={desk ? styles.badgesBeside : styles.badgesBelow}>
      {!!archived && <Badge label="Archived" icon="archive-outline" />}
      {openJobs > 0 && (
        <Badge label={counted(openJobs, 'open job')} tone="info" />
      )}
      {dueCents > 0 && (
        <Badge label={`${money(dueCents)} due`} tone="warning" />
      )}
      {tags.slice(0, MOST_TAGS).map(tag => (
        <Badge key={tag} label={tag} />
      ))}
    </Row>
  );
  return (
    <Card compact={desk} onPress={onPress}>
      <Row gap="md">
        <Avatar name={name} size={40} />
        <Stack fill gap="none">
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Line
            text={
              desk
                ? suburbs
                : [phone || email, suburbs].filter(Boolean).join(' · ')
            }
          />
          {!desk && badges}
        </Stack>
        {desk && (
          <>
            <Stack fill gap="none">
              {!!phone && <Text figures>{phone}</Text>}
              <Line text={email} />
            </Stack>
            <Stack fill>{badges}</Stack>
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badgesBeside: { justifyContent: 'flex-end' },
  badgesBelow: { marginTop: 6 },
});
