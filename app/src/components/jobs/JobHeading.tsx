import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, Text } from '../ui';

interface JobHeadingProps {
  title: string;
  customerName?: string;
  badge: ReactNode;
}

/** Opens the header card of a job, and of its quotes and invoices. */
export function JobHeading({
  title,
  customerName,
  badge,
}: JobHeadingProps): ReactElement {
  return (
    <>
      <Row>
        <Stack fill>
          <Text variant="overline" colour="muted">
            {title}
          </Text>
        </Stack>
        {badge}
      </Row>
      <Text variant="heading">{customerName}</Text>
    </>
  );
}
