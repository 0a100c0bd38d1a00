import type { ArgsOf } from '@vanbook/core/operations/catalogue';
import type { Invoice } from '@vanbook/core/records/billing';
import { edit, editTogether, newId } from './edit';

/** The same contents as a quote of their own, for when the one that they were typed into has gone. */
export const asNewQuote = (
  save: ArgsOf<'quote.save'>,
): ArgsOf<'quote.save'> => ({
  ...save,
  id: newId(),
  revision: undefined,
  items: save.items.map(line => ({ ...line, id: newId() })),
});

/** Also moves a completed job to Invoiced. */
export async function emailInvoice({
  id,
  revision,
  jobId,
}: Invoice): Promise<void> {
  await edit('invoice.send', { id, revision });
  await editTogether(async (run, records) => {
    const { stage, version } = await records.require('jobs', jobId);
    if (stage === 'completed')
      await run('job.setStage', { id: jobId, stage: 'invoiced', version });
  });
}
