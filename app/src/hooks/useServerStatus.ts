import type { ServerStatus } from '@vanbook/core/protocol/serverStatus';
import { useEffect, useState } from 'react';
import { useConnection } from '../store/connection';
import { askServerStatus } from '../usecases/serverStatus';
import { useMe } from './useBusiness';

const lastHeard = new Map<string, ServerStatus>();

/** What the server has set up. Undefined until it has said, which it cannot while offline. */
export function useServerStatus(): ServerStatus | undefined {
  const { id } = useMe();
  const online = useConnection(state => state.status === 'online');
  const [status, setStatus] = useState(lastHeard.get(id));
  useEffect(() => {
    if (!online) return;
    askServerStatus().then(
      heard => {
        lastHeard.set(id, heard);
        setStatus(heard);
      },
      // The connection banner already tells of a server that does not answer.
      () => {},
    );
  }, [id, online]);
  return status;
}
