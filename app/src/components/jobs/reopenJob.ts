import { edit } from '../../usecases/edit';
import { toast } from '../ui';
import { offerToUnassign } from './offerToUnassign';

export async function reopenJob(id: string): Promise<void> {
  await offerToUnassign('Reopen and unassign', unassignClashes =>
    edit('job.reopen', { id, unassignClashes }),
  );
  toast('Job reopened');
}
