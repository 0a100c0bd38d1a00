import { billableHours, formatDuration } from '@vanbook/core/rules/hours';
import type { ReactElement } from 'react';
import { Select } from '../../components/forms';
import {
  Section,
  Split,
  Text,
  toastError,
  type Option,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { edit } from '../../usecases/edit';

const MINIMUMS = [0, 30, 60, 90, 120, 150, 180, 240, 300, 360, 480];
const STEPS = [1, 5, 6, 10, 15, 30, 60];
const EXAMPLE_MINUTES = 310;

const choices = (usual: number[], current: number): Option<number>[] =>
  [...new Set([...usual, current])]
    .sort((a, b) => a - b)
    .map(value => ({ value, label: value ? formatDuration(value) : 'None' }));

/** How hours worked become hours billed. A choice is saved at once. */
export function HourlyRules(): ReactElement {
  const business = useBusiness();
  return (
    <Section title="Charging by the hour">
      <Split>
        <Select
          label="Minimum"
          options={choices(MINIMUMS, business.minimumMinutes)}
          value={business.minimumMinutes}
          onChange={minimumMinutes =>
            edit('business.update', { minimumMinutes }).catch(toastError)
          }
        />
        <Select
          label="Round up to"
          options={choices(STEPS, business.roundingMinutes)}
          value={business.roundingMinutes}
          onChange={roundingMinutes =>
            edit('business.update', { roundingMinutes }).catch(toastError)
          }
        />
      </Split>
      <Text variant="small" colour="muted">
        A job of {formatDuration(EXAMPLE_MINUTES)} is billed as{' '}
        {billableHours(EXAMPLE_MINUTES, business)} hours.
      </Text>
    </Section>
  );
}
