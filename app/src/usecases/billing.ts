import { refuse } from '@vanbook/core/engine/Refusal';
import type { ArgsOf } from '@vanbook/core/operations/catalogue';
import type { Invoice, Quote } from '@vanbook/core/records/billing';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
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

/** Holds back a quote that would arrive expired. */
export async function emailQuote(
  { id, revision, validUntil }: Pick<Quote, 'id' | 'revision' | 'validUntil'>,
  today: string,
): Promise<void> {
  if (quoteStatusOn({ status: 'sent', validUntil }, today) === 'expired') {
    throw refuse(
      'in_the_past',
      'Its last valid day has passed. Choose a later one.',
      'validUntil',
    );
  }
  await edit('quote.send', { id, revision });
}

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
