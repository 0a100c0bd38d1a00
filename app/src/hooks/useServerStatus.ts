import type { ServerStatus } from '@vanbook/core/protocol/serverStatus';
import { askServerStatus } from '../usecases/server/serverStatus';
import { useFetched } from './useFetched';

/** What the server has set up. Undefined until it has said, which it cannot while offline. */
export const useServerStatus = (): ServerStatus | undefined =>
  useFetched(askServerStatus).answer;
