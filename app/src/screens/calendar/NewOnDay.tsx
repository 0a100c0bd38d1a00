import { dayName } from '@vanbook/core/rules/dayWords';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NewOnDay({ day }: { day: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="add"
      colour="muted"
      label={`New enquiry on ${dayName(day)}`}
      onPress={() => navigation.navigate('NewEnquiry', { day })}
    />
  );
}
