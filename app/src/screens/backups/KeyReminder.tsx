import type { ReactElement } from 'react';
import { Callout, Text } from '../../components/ui';
import { useServerStatus } from '../../hooks/useServerStatus';

const command = (words: string): ReactElement => (
  <Text selectable variant="label">
    {words}
  </Text>
);

export function KeyReminder(): ReactElement | null {
  if (useServerStatus()?.keySaved !== false) return null;
  return (
    <Callout
      tone="warning"
      icon="key"
      title="Save your encryption key"
      message="If the server is lost, no backup can be opened without it."
    >
      <Text variant="small">
        On the server, run {command('vanbook key show')}. Keep the key somewhere
        else, such as in a password manager. Then run{' '}
        {command('vanbook key saved')}.
      </Text>
    </Callout>
  );
}
