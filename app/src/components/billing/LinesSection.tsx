import type { Invoice, LineItem, Quote } from '@vanbook/core/records/billing';
import { isTaxed, lineTotal } from '@vanbook/core/rules/money';
import type { ReactElement, ReactNode } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { Divider, Row, Section, Stack, Text, type Action } from '../ui';
import { TotalsBlock } from './Totals';

interface LinesSectionProps {
  priced: Quote | Invoice;
  lines: readonly LineItem[];
  action?: Action | false;
  /** More rows, under the total. */
  children?: ReactNode;
}

/** A quote's or invoice's lines and totals, to read. */
export function LinesSection({
  priced,
  lines,
  action,
  children,
}: LinesSectionProps): ReactElement {
  const money = useMoney();
  return (
    <Section title="Lines" action={action}>
      {lines.map(line => (
        <Row key={line.id} gap="md" align="flex-start">
          <Stack fill gap="none">
            <Text selectable weight="medium">
              {line.description}
            </Text>
            <Text variant="small" colour="muted">
              {line.qty}
              {line.hourly && ' h'} × {money(line.unitPriceCents)}
              {isTaxed(priced.taxRatePct) && !line.taxable && ' · Not taxed'}
            </Text>
          </Stack>
          <Text figures>{money(lineTotal(line))}</Text>
        </Row>
      ))}
      <Divider />
      <TotalsBlock priced={priced}>{children}</TotalsBlock>
    </Section>
  );
}
