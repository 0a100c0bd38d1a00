import { dayName } from '@vanbook/core/rules/dayWords';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui';

export function RunSheetButton({ day }: { day: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="quiet"
      icon="print-outline"
      label="Run sheet"
      spokenLabel={`Run sheet for ${dayName(day)}`}
      onPress={() =>
        navigation.navigate('Preview', { kind: 'runSheet', id: day })
      }
    />
  );
}
