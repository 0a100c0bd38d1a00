import { askToConfirm, counted } from '../../components/ui';
import { unsentCounts } from '../../projections/device/unsent';
import { signOut } from '../../usecases/account/session';
import { read } from '../../usecases/edit';

export async function confirmSignOut(): Promise<void> {
  const { waiting, notSaved } = await read(unsentCounts);
  const unsent = waiting + notSaved;
  const question = unsent
    ? {
        title: 'Sign out and lose unsent work?',
        message: `The server has not saved ${counted(unsent, 'change')} made on this device. Signing out deletes that work for good.`,
        confirmLabel: 'Delete and sign out',
        cancelLabel: 'Stay signed in',
        danger: true,
      }
    : {
        title: 'Sign out?',
        message:
          'All your work is on the server. This device’s copy will be removed.',
        confirmLabel: 'Sign out',
      };
  if (await askToConfirm(question)) await signOut();
}
