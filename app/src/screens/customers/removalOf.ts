import {
  askToConfirm,
  counted,
  toast,
  type MenuItem,
} from '../../components/ui';
import type { CustomerRecord } from '../../projections/customers/customers';
import { edit } from '../../usecases/edit';

/** Delete, or for a customer with invoices, Archive. */
export function removalOf(
  { id, name, jobs, invoices, archived }: CustomerRecord,
  onDeleted: () => void,
): MenuItem | false {
  if (invoices.length) {
    const setArchived = (value: boolean): Promise<unknown> =>
      edit('customer.update', { id, archived: value });
    return (
      !archived && {
        label: 'Archive customer',
        icon: 'archive-outline',
        async onPress() {
          await setArchived(true);
          toast('Archived. Their invoices are kept.', {
            action: { label: 'Undo', onPress: () => setArchived(false) },
          });
        },
      }
    );
  }
  return {
    label: 'Delete customer',
    icon: 'trash-outline',
    danger: true,
    async onPress() {
      const theirJobs = jobs.length
        ? `, and ${counted(jobs.length, 'job')} with any quotes, notes and photos`
        : '';
      const sure = await askToConfirm({
        title: `Delete ${name}?`,
        message: `This deletes their details and messages${theirJobs}. It cannot be undone.`,
        confirmLabel: 'Delete customer',
        danger: true,
      });
      if (!sure) return;
      const answer = await edit('customer.delete', { id });
      toast(
        answer.archived
          ? 'Archived, because they now have an invoice'
          : 'Customer deleted',
      );
      if (!answer.archived) onDeleted();
    },
  };
}
