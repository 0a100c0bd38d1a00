import { devicesSchema, type Devices } from '@vanbook/core/protocol/auth';
import { z } from 'zod';
import { currentDevice } from '../../sync/currentDevice';

export const askDevices = (): Promise<Devices> =>
  currentDevice().client.call(devicesSchema, { url: '/auth/devices' });

export async function signOutDevice(id: string): Promise<void> {
  await currentDevice().client.call(z.unknown(), {
    method: 'DELETE',
    url: `/auth/devices/${id}`,
  });
}
