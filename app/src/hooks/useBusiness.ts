// For screens behind Sign in, which are shown only once these rows are on the device.
import type { Business } from '@vanbook/core/records/business';
import type { Member } from '@vanbook/core/records/team';
import { useSession } from '../store/session';

export const useBusiness = (): Business =>
  useSession(state => state.business as Business);

export const useMe = (): Member => useSession(state => state.me as Member);
