import { percentOf, totalsOf } from '@vanbook/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  linesFormOf,
  usePricedLines,
} from '../../components/billing/typedLines';
import { AmountField, DecimalField, optionsOf } from '../../components/forms';
import { Button, Row, Section, Segmented } from '../../components/ui';
import { useMoney } from '../../hooks/useMoney';
import type { QuoteForm } from './quoteForm';

const KINDS = { percentage: 'Percentage', amount: 'Amount' };
type Kind = keyof typeof KINDS;

/** One quiet button, until a deposit is asked for. */
export function DepositFields({
  form,
  taxRatePct,
}: {
  form: QuoteForm;
  taxRatePct: string;
}): ReactElement {
  const money = useMoney();
  const [pct, cents] = useWatch({
    control: form.control,
    name: ['depositPct', 'depositCents'],
  });
  const { totalCents } = totalsOf(
    usePricedLines(linesFormOf(form)),
    taxRatePct,
  );
  const [kind, setKind] = useState<Kind>();
  // A deposit that the quote already had does not take the cursor.
  const [chosen, setChosen] = useState(false);
  const held = pct ? 'percentage' : cents ? 'amount' : kind;
  if (held !== kind) setKind(held);

  function choose(next: Kind | undefined): void {
    if (next === kind) return;
    form.setValue('depositPct', null, { shouldDirty: true });
    form.setValue('depositCents', 0, { shouldDirty: true });
    setKind(next);
    setChosen(true);
  }

  if (!kind)
    return (
      <Row>
        <Button
          flush
          variant="quiet"
          icon="add"
          label="Ask for a deposit"
          onPress={() => choose('percentage')}
        />
      </Row>
    );
  return (
    <Section
      title="Deposit"
      action={{ label: 'No deposit', onPress: () => choose(undefined) }}
    >
      <Segmented
        label="Deposit as"
        options={optionsOf(KINDS)}
        value={kind}
        onChange={choose}
      />
      {kind === 'percentage' ? (
        <DecimalField
          autoFocus={chosen}
          form={form}
          name="depositPct"
          label="Deposit percentage"
          unit="%"
          hint={
            pct &&
            `${money(percentOf(totalCents, String(pct)))} is due when they accept.`
          }
        />
      ) : (
        <AmountField
          autoFocus={chosen}
          form={form}
          name="depositCents"
          label="Deposit amount"
          blank={0}
          hint="It is due when they accept."
        />
      )}
    </Section>
  );
}
