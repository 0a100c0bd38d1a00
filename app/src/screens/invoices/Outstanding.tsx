import { sum } from '@vanbook/core/rules/money';
import { useState, type ReactElement } from 'react';
import {
  AmountRow,
  Button,
  Callout,
  counted,
  FigureTile,
  ProgressBar,
  Row,
  Section,
  Sheet,
  Split,
  Stack,
  Text,
  Tiles,
} from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { useHasHistory } from '../../hooks/useHasHistory';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import {
  debtsByAge,
  type DebtBand,
  type InvoiceFilter,
} from '../../projections/billing/invoiceCards';

const TITLE = 'Debts by age';

const centsIn = (bands: DebtBand[]): number =>
  sum(bands.map(band => band.cents));

/** In view at a desk, and a tap away on a phone. */
function Ages({ bands }: { bands: DebtBand[] }): ReactElement {
  const money = useMoney();
  const [open, setOpen] = useState(false);
  const share = ({ label, cents, overdue }: DebtBand): ReactElement => (
    <ProgressBar
      label={label}
      value={cents / centsIn(bands)}
      tone={overdue ? 'danger' : 'info'}
    />
  );
  if (useDesk())
    return (
      <Section title={TITLE}>
        <Split>
          {bands.map(band => (
            <Stack key={band.label} gap="xs">
              <Text variant="small" colour="secondary">
                {band.label}
              </Text>
              <Text figures variant="strong">
                {money(band.cents)}
              </Text>
              {share(band)}
            </Stack>
          ))}
        </Split>
      </Section>
    );
  return (
    <Row>
      <Button
        flush
        variant="quiet"
        icon="bar-chart-outline"
        label={TITLE}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          {bands.map(band => (
            <Stack key={band.label} gap="xs">
              <AmountRow label={band.label} value={money(band.cents)} />
              {share(band)}
            </Stack>
          ))}
        </Sheet>
      )}
    </Row>
  );
}

/** What is owed across all jobs. Nothing when nothing is. */
export function Outstanding({
  onFilter,
}: {
  onFilter: (filter: InvoiceFilter) => void;
}): ReactElement | null {
  const money = useMoney();
  const bands = useProjection(debtsByAge, useToday());
  const hasHistory = useHasHistory();
  if (!hasHistory)
    return (
      <Callout message="Older invoices are still arriving. Totals will show once they are all here." />
    );
  if (!bands || !centsIn(bands)) return null;

  const figures = (some: DebtBand[]): { value: string; detail: string } => ({
    value: money(centsIn(some)),
    detail: counted(sum(some.map(band => band.count)), 'invoice'),
  });
  return (
    <>
      <Tiles>
        <FigureTile
          label="Outstanding"
          tone="info"
          {...figures(bands)}
          onPress={() => onFilter('unpaid')}
        />
        <FigureTile
          label="Overdue"
          tone="danger"
          {...figures(bands.filter(band => band.overdue))}
          onPress={() => onFilter('overdue')}
        />
      </Tiles>
      <Ages bands={bands} />
    </>
  );
}
