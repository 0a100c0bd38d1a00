import { monthOf, weekOf, type Period } from '@vanbook/core/rules/calendar';
import {
  addMonths,
  earlier,
  formatDay,
  later,
} from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { DayPicker, Select } from '../../components/forms';
import { Split } from '../../components/ui';
import { useToday } from '../../hooks/useNow';
import { ALL_TIME } from '../../projections/exportFiles';

const CUSTOM = 'Custom';

function usualPeriods(today: string): Record<string, Period> {
  const monthsAgo = (months: number): Period =>
    monthOf(addMonths(today, -months));
  const intoQuarter = (Number(today.slice(5, 7)) - 1) % 3;
  return {
    'All time': ALL_TIME,
    'This week': weekOf(today),
    'This month': monthOf(today),
    'Last month': monthsAgo(1),
    'Last quarter': {
      first: monthsAgo(intoQuarter + 3).first,
      last: monthsAgo(intoQuarter + 1).last,
    },
  };
}

interface ExportPeriodProps {
  period: Period;
  onChange: (period: Period) => void;
  hint?: string;
}

export function ExportPeriod({
  period,
  onChange,
  hint,
}: ExportPeriodProps): ReactElement {
  const today = useToday();
  const [custom, setCustom] = useState(false);
  const usual = usualPeriods(today);
  const { first, last } = period;
  const [name = CUSTOM] =
    Object.entries(usual).find(
      ([, one]) => !custom && one.first === first && one.last === last,
    ) ?? [];
  const options = Object.entries(usual).map(([label, one]) => ({
    value: label,
    label,
    detail:
      one === ALL_TIME
        ? undefined
        : `${formatDay(one.first)} – ${formatDay(one.last)}`,
  }));

  function choose(chosen: string): void {
    setCustom(chosen === CUSTOM);
    onChange(usual[chosen] ?? (period === ALL_TIME ? monthOf(today) : period));
  }

  return (
    <>
      <Select
        label="Period"
        hint={period !== ALL_TIME && hint}
        options={[...options, { value: CUSTOM, label: CUSTOM }]}
        value={name}
        onChange={choose}
      />
      {name === CUSTOM && (
        <Split>
          <DayPicker
            label="From"
            value={first}
            onChange={day =>
              day && onChange({ first: day, last: later(day, last) })
            }
          />
          <DayPicker
            label="To"
            value={last}
            onChange={day =>
              day && onChange({ first: earlier(day, first), last: day })
            }
          />
        </Split>
      )}
    </>
  );
}
