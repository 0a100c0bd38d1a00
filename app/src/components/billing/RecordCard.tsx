import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import type { Tone } from '../../theme';
import { Card, Row, Stack, Text } from '../ui';

interface RecordCardProps {
  tone: Tone;
  overline: string;
  name: string;
  value: string;
  detail: string;
  /** Under the detail, more quietly. */
  aside?: string | false;
  badge?: ReactNode;
  onPress: () => void;
}

/** An invoice, payment, quote or job in a list: whose it is, and its one figure. */
export function RecordCard({
  tone,
  overline,
  name,
  value,
  detail,
  aside,
  badge,
  onPress,
}: RecordCardProps): ReactElement {
  const kind = (
    <Text variant="overline" colour="muted" numberOfLines={1}>
      {overline}
    </Text>
  );
  const whose = (
    <Text variant="strong" numberOfLines={2}>
      {name}
    </Text>
  );
  const figure = (
    <Text figures variant="strong">
      {value}
    </Text>
  );
  const details = (
    <Stack fill gap="none">
      <Text variant="small" colour="secondary">
        {detail}
      </Text>
      {!!aside && (
        <Text variant="small" colour="muted">
          {aside}
        </Text>
      )}
    </Stack>
  );
  return useDesk() ? (
    <Card inline tone={tone} onPress={onPress}>
      <Stack gap="xs" style={styles.first}>
        {kind}
        {whose}
      </Stack>
      {details}
      <Row style={styles.last}>{badge}</Row>
      <Row style={styles.last}>{figure}</Row>
    </Card>
  ) : (
    <Card tone={tone} onPress={onPress}>
      {kind}
      <Row align="flex-start">
        <Stack fill>{whose}</Stack>
        {figure}
      </Row>
      <Row>
        {details}
        {badge}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  first: { flex: 1.25, minWidth: 0 },
  last: { minWidth: 96, justifyContent: 'flex-end' },
});
