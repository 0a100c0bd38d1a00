import {
  serverStatusSchema,
  type ServerStatus,
} from '@vanbook/core/protocol/serverStatus';
import { currentDevice } from '../../sync/currentDevice';

export const askServerStatus = (): Promise<ServerStatus> =>
  currentDevice().client.call(serverStatusSchema, {
    method: 'GET',
    url: '/server/status',
  });
