import type { ReactElement, ReactNode } from 'react';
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
  return (
    <Card tone={tone} onPress={onPress}>
      <Text variant="overline" colour="muted" numberOfLines={1}>
        {overline}
      </Text>
      <Row align="flex-start">
        <Stack fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Stack>
        <Text figures variant="strong">
          {value}
        </Text>
      </Row>
      <Row>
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
        {badge}
      </Row>
    </Card>
  );
}
