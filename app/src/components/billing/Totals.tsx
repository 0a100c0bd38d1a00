import { isTaxed, totalsOf, type Totals } from '@vanbook/core/rules/money';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import { AmountRow, Row, Stack, Text } from '../ui';
import { usePricedLines, type LinesForm } from './typedLines';

interface TotalsBlockProps {
  priced: Totals & { taxRatePct: string };
  /** More rows, under the total. */
  children?: ReactNode;
}

export function TotalsBlock({
  priced,
  children,
}: TotalsBlockProps): ReactElement {
  const money = useMoney();
  const { taxName } = useBusiness();
  return (
    <Stack
      role="group"
      aria-label="Totals"
      gap="sm"
      style={useDesk() && styles.underAmounts}
    >
      {isTaxed(priced.taxRatePct) && (
        <>
          <AmountRow label="Subtotal" value={money(priced.subtotalCents)} />
          <AmountRow
            label={`${taxName} ${priced.taxRatePct}%`}
            value={money(priced.taxCents)}
          />
        </>
      )}
      <AmountRow total label="Total" value={money(priced.totalCents)} />
      {children}
    </Stack>
  );
}

function Figure({
  label,
  cents,
  total,
}: {
  label: string;
  cents: number;
  total?: boolean;
}): ReactElement {
  const money = useMoney();
  return (
    <Stack gap="none" style={total && styles.total}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text
        figures
        variant={total ? 'heading' : 'body'}
        colour={total ? 'text' : 'secondary'}
        style={styles.figure}
      >
        {money(cents)}
      </Text>
    </Stack>
  );
}

/** One line of totals that follows the typing, to pin above a form's buttons. */
export function RunningTotals({
  form,
  taxRatePct,
}: {
  form: LinesForm;
  taxRatePct: string;
}): ReactElement {
  const { taxName } = useBusiness();
  const totals = totalsOf(usePricedLines(form), taxRatePct);
  return (
    <Row
      wrap
      role="group"
      aria-label="Totals"
      gap="none"
      style={styles.running}
    >
      {isTaxed(taxRatePct) && (
        <>
          <Figure label="Subtotal" cents={totals.subtotalCents} />
          <Figure label={`${taxName} ${taxRatePct}%`} cents={totals.taxCents} />
        </>
      )}
      <Figure total label="Total" cents={totals.totalCents} />
    </Row>
  );
}

const styles = StyleSheet.create({
  underAmounts: { width: 300, alignSelf: 'flex-end' },
  running: { columnGap: 20 },
  total: { flexGrow: 1, alignItems: 'flex-end' },
  figure: { lineHeight: 26 },
});
