import type { ReactElement } from 'react';
import { useServerStatus } from '../../hooks/useServerStatus';
import { Callout } from '../ui';

/** Says which channels the server cannot send by, if any. */
export function SetUpWarning(): ReactElement | null {
  const status = useServerStatus();
  if (!status || (status.mailSetUp && status.smsSetUp)) return null;
  const missing = [
    !status.mailSetUp && 'Email',
    !status.smsSetUp && 'SMS',
  ].filter(Boolean);
  return (
    <Callout
      tone="warning"
      title={`${missing.join(' and ')} ${missing.length > 1 ? 'are' : 'is'} not set up`}
      message={
        status.mailSetUp
          ? 'Texts will fail until whoever runs your server connects an SMS gateway. To use email alone, the owner can switch SMS off for each message.'
          : 'These messages will fail until whoever runs your server sets that up. You can retry them afterwards.'
      }
    />
  );
}
