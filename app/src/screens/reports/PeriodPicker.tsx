import { monthOf, weekOf, type Period } from '@vanbook/core/rules/calendar';
import { longerPeriods } from '@vanbook/core/rules/reports';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  PeriodFields,
  periodSchema,
} from '../../components/calendar/PeriodFields';
import { optionsOf } from '../../components/forms';
import { Chip, ChipRow, Segmented, Stack } from '../../components/ui';
import { useToday } from '../../hooks/useNow';
import { widths } from '../../theme';

/** "This month" is kept as such, so that it moves on when the month does. */
export const periodChoiceSchema = z.union([
  z.enum(['week', 'month']),
  periodSchema,
]);
type PeriodChoice = z.infer<typeof periodChoiceSchema>;

const KINDS = optionsOf({
  week: 'This week',
  month: 'This month',
  custom: 'Custom',
});

export function periodOf(choice: PeriodChoice, today: string): Period {
  if (choice === 'week') return weekOf(today);
  return choice === 'month' ? monthOf(today) : choice;
}

interface PeriodPickerProps {
  choice: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodPicker({
  choice,
  onChange,
}: PeriodPickerProps): ReactElement {
  const today = useToday();
  const custom = typeof choice === 'object';
  return (
    <Stack style={styles.picker}>
      <Segmented<'week' | 'month' | 'custom'>
        label="Period"
        options={KINDS}
        value={custom ? 'custom' : choice}
        onChange={kind =>
          onChange(kind === 'custom' ? periodOf(choice, today) : kind)
        }
      />
      {custom && (
        <>
          <PeriodFields period={choice} onChange={onChange} />
          <ChipRow>
            {Object.entries(longerPeriods(today)).map(([label, period]) => (
              <Chip
                key={label}
                exclusive
                label={label}
                selected={
                  period.first === choice.first && period.last === choice.last
                }
                onPress={() => onChange(period)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: widths.card } });
