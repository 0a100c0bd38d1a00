import { lineTotal } from '@vanbook/core/rules/money';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import { space, target } from '../../theme';
import { AmountField, CheckboxField, DecimalField, TextField } from '../forms';
import { Box, Row, Stack, Text } from '../ui';
import { pricedSoFar, type LinesForm, type TypedLine } from './typedLines';

// A phone's text box grows with its text by itself.
const GROWING = Platform.select({
  web: { fieldSizing: 'content' } as TextStyle,
});

interface LineFieldsProps {
  form: LinesForm;
  index: number;
  taxed: boolean;
  menu: ReactNode;
}

/** The headings of the table that lines make at a desk. */
export function LineHeadings({ taxed }: { taxed: boolean }): ReactElement {
  const heading = { variant: 'caption', colour: 'muted' } as const;
  return (
    <Row aria-hidden style={styles.headings}>
      <Text {...heading} style={styles.description}>
        Description
      </Text>
      <Text {...heading} style={styles.qty}>
        Qty
      </Text>
      <Text {...heading} style={styles.price}>
        Unit price
      </Text>
      {taxed && (
        <Text {...heading} align="center" style={styles.tick}>
          Taxable
        </Text>
      )}
      <Text {...heading} align="center" style={styles.tick}>
        Hourly
      </Text>
      <Text {...heading} align="right" style={styles.amount}>
        Amount
      </Text>
    </Row>
  );
}

/** One line: a row of the table at a desk, and a block on a phone. */
export function LineFields({
  form,
  index,
  taxed,
  menu,
}: LineFieldsProps): ReactElement {
  const desk = useDesk();
  const money = useMoney();
  const path = `items.${index}` as const;
  // A removed line's values go a moment before its fields do.
  const line: TypedLine | undefined = useWatch({
    control: form.control,
    name: path,
  });
  const group = { role: 'group', 'aria-label': `Line ${index + 1}` } as const;
  const field = { form, hideLabel: desk };

  const description = (
    <TextField
      {...field}
      multiline
      name={`${path}.description`}
      label="Description"
      style={GROWING}
    />
  );
  const qty = (
    <DecimalField
      {...field}
      name={`${path}.qty`}
      label="Qty"
      unit={line?.hourly ? 'h' : undefined}
    />
  );
  const price = (
    <AmountField
      {...field}
      signed
      name={`${path}.unitPriceCents`}
      label="Unit price"
    />
  );
  const tick = (name: 'taxable' | 'hourly', label: string): ReactElement => (
    <Box style={desk && [styles.tick, styles.tickInset]}>
      <CheckboxField
        form={form}
        name={`${path}.${name}`}
        label={desk ? '' : label}
        spokenLabel={label}
      />
    </Box>
  );
  const amount = (
    <Text
      figures
      variant="strong"
      align="right"
      style={desk ? [styles.amount, styles.level] : styles.rest}
    >
      {money(line ? lineTotal(pricedSoFar(line)) : 0)}
    </Text>
  );

  return desk ? (
    <Row {...group} align="flex-start">
      <Box style={styles.description}>{description}</Box>
      <Box style={styles.qty}>{qty}</Box>
      <Box style={styles.price}>{price}</Box>
      {taxed && tick('taxable', 'Taxable')}
      {tick('hourly', 'Hourly')}
      {amount}
      {menu}
    </Row>
  ) : (
    <Stack {...group} gap="sm">
      <Row gap="none" align="flex-start">
        <Box style={styles.description}>{description}</Box>
        <Box style={styles.menu}>{menu}</Box>
      </Row>
      <Row align="flex-start">
        <Box style={styles.qty}>{qty}</Box>
        <Stack fill>{price}</Stack>
      </Row>
      <Row wrap gap="none" style={styles.ticks}>
        {taxed && tick('taxable', 'Taxable')}
        {tick('hourly', 'Hourly')}
        {amount}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  headings: { paddingRight: target.min + space.sm },
  description: { flex: 1, minWidth: 0 },
  qty: { width: 96 },
  price: { width: 128 },
  tick: { width: 52 },
  tickInset: { paddingLeft: 14 },
  amount: { width: 124 },
  level: { paddingTop: 12 },
  rest: { flexGrow: 1 },
  menu: { marginTop: 27, marginRight: -space.sm },
  ticks: { columnGap: 12 },
});
