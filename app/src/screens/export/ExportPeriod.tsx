import { monthOf, weekOf, type Period } from '@vanbook/core/rules/calendar';
import { longerPeriods } from '@vanbook/core/rules/reports';
import { formatDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { PeriodFields } from '../../components/calendar/PeriodFields';
import { Select } from '../../components/forms';
import { useToday } from '../../hooks/useNow';
import { ALL_TIME } from '../../projections/reports/exportFiles';

const CUSTOM = 'Custom';

const usualPeriods = (today: string): Record<string, Period> => ({
  'All time': ALL_TIME,
  'This week': weekOf(today),
  'This month': monthOf(today),
  ...longerPeriods(today),
});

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
      {name === CUSTOM && <PeriodFields period={period} onChange={onChange} />}
    </>
  );
}
