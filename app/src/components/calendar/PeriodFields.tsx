import * as field from '@vanbook/core/records/fields';
import type { Period } from '@vanbook/core/rules/calendar';
import { earlier, later } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { DayPicker } from '../forms';
import { Split } from '../ui';

export const periodSchema = z
  .object({ first: field.day, last: field.day })
  .refine(({ first, last }) => first <= last);

interface PeriodFieldsProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** From and To. Either pushes the other along, so the period never runs backwards. */
export function PeriodFields({
  period: { first, last },
  onChange,
}: PeriodFieldsProps): ReactElement {
  return (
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
  );
}
