import { formatPhone } from '@vanbook/core/rules/contacts';
import type { ReactElement } from 'react';
import { useBusiness } from '../../hooks/useBusiness';
import { call, text } from '../../services/outsideApps';
import { IconButton, FactRow } from '../ui';

export function PhoneRow({ phone }: { phone: string }): ReactElement {
  const { country } = useBusiness();
  return (
    <FactRow
      icon="call-outline"
      label="Phone"
      value={formatPhone(phone, country)}
      trailing={
        !!phone && (
          <>
            <IconButton
              filled
              colour="action"
              icon="chatbubble"
              label="Text"
              onPress={() => text(phone)}
            />
            <IconButton
              filled
              colour="action"
              icon="call"
              label="Call"
              onPress={() => call(phone)}
            />
          </>
        )
      }
    />
  );
}
