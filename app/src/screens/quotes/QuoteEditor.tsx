import type { Line } from '@vanbook/core/records/billing';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { LinesEditor } from '../../components/billing/LinesEditor';
import { PreviewButton } from '../../components/billing/PaperParts';
import { saySent } from '../../components/billing/saySent';
import {
  SendNotices,
  useWhyNotSend,
} from '../../components/billing/SendNotices';
import { quoteName } from '../../components/billing/standing';
import { RunningTotals } from '../../components/billing/Totals';
import {
  linesFormOf,
  typedLinesSchema,
} from '../../components/billing/typedLines';
import { useRevisedForm } from '../../components/billing/useRevisedForm';
import {
  DayField,
  MultilineField,
  useLeaveGuard,
} from '../../components/forms';
import {
  askToConfirm,
  Button,
  ButtonRow,
  Callout,
  Columns,
  OverflowMenu,
  Page,
  toast,
  type Action,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import type { QuoteDetail } from '../../projections/billing/billing';
import { asNewQuote } from '../../usecases/billing';
import { edit } from '../../usecases/edit';
import { DepositFields } from './DepositFields';
import { quoteContents, quoteFormSchema, type QuoteValues } from './quoteForm';
import { EditingNotice } from './QuoteNotices';
import { SavePackageSheet } from './QuoteSheets';

interface QuoteEditorProps {
  detail: QuoteDetail;
  onSaved: (quoteId: string) => void;
  /** The quote has been sent, or left as it was sent. */
  onDone: () => void;
}

export function QuoteEditor({
  detail,
  onSaved,
  onDone,
}: QuoteEditorProps): ReactElement {
  const { id, quote, job, customer } = detail;
  const navigation = useAppNavigation();
  const business = useBusiness();
  const today = useToday();
  const maySend = useMe().role !== 'crew';
  const whyNotSend = useWhyNotSend(customer);
  const [packing, setPacking] = useState<Line[]>();
  const [outcome, setOutcome] = useState<'sent' | 'deleted'>();
  const { taxRatePct } = quote ?? business;

  const { form, save, clash } = useRevisedForm({
    noun: 'quote',
    schema: quoteFormSchema,
    record: quote,
    contents: quoteContents(detail, business),
    draft: quote ? `quote-${id}` : `new-quote-${job.id}`,
    async write(values, revision) {
      const saved = await edit('quote.save', {
        ...values,
        id,
        jobId: job.id,
        taxRatePct,
        revision,
      });
      onSaved(id);
      return saved;
    },
    onSaved: () =>
      toast(maySend ? 'Draft saved' : 'Draft saved for the office to send'),
  });
  useLeaveGuard({ ...form, dirty: form.dirty && outcome !== 'deleted' });

  // Leaving waits for the render that shows the outcome: the guard is down by then, and the quote no longer a draft.
  const isDraft = !quote || quote.status === 'draft';
  const [existed, setExisted] = useState(false);
  if (quote && !existed) setExisted(true);
  const gone = existed && !quote && !outcome;
  // A draft that is only being read has no typing to lose when a colleague sends it.
  const [reading, setReading] = useState(isDraft);
  if (reading && (form.dirty || form.busy)) setReading(false);
  useEffect(() => {
    if ((outcome === 'sent' || reading) && !isDraft) onDone();
  }, [outcome, reading, isDraft, onDone]);
  useEffect(() => {
    if (outcome === 'deleted') navigation.goBack();
  }, [outcome, navigation]);

  async function send(values: QuoteValues): Promise<void> {
    await edit('quote.send', { id, revision: await save(values) });
    void saySent('Quote', customer);
    setOutcome('sent');
  }

  async function preview(values: QuoteValues): Promise<void> {
    await save(values);
    navigation.navigate('Preview', { kind: 'quote', id });
  }

  async function saveAsNew(values: QuoteValues): Promise<void> {
    const copy = asNewQuote({ ...values, id, jobId: job.id, taxRatePct });
    await edit('quote.save', copy);
    toast('Saved as a new draft');
    onSaved(copy.id);
  }

  const pack = useMemo(
    (): Action => ({
      label: 'Save as package',
      async onPress() {
        if (await form.trigger('items'))
          setPacking(typedLinesSchema.parse(form.getValues('items')));
        else await form.markFaults();
      },
    }),
    [form],
  );

  async function remove(): Promise<void> {
    const sure = await askToConfirm({
      title: 'Delete this draft?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete draft',
      danger: true,
    });
    if (!sure) return;
    await edit('quote.delete', { id });
    toast('Draft deleted');
    setOutcome('deleted');
  }

  const buttons = (
    <>
      {!!form.failure && <Callout tone="danger" message={form.failure} />}
      {gone ? (
        <Callout
          tone="warning"
          title={`Someone has ${maySend ? 'deleted' : 'sent or deleted'} this draft`}
          message="What you see here can become a new one."
          actions={[
            {
              label: 'Save as a new draft',
              onPress: () => form.submitWith(saveAsNew),
            },
          ]}
        />
      ) : (
        <ButtonRow>
          <Button
            large
            variant={maySend ? 'secondary' : 'primary'}
            label="Save draft"
            onPress={form.submit}
          />
          {maySend && (
            <Button
              large
              label="Send by email"
              disabledReason={whyNotSend}
              onPress={() => form.submitWith(send)}
            />
          )}
        </ButtonRow>
      )}
    </>
  );

  return (
    <Page
      width="detail"
      title={quote ? quoteName(quote) : 'New quote'}
      subtitle={customer?.name}
      actions={
        <>
          {!gone && <PreviewButton onPress={() => form.submitWith(preview)} />}
          <OverflowMenu
            items={[
              quote &&
                !quote.firstSentAt && {
                  icon: 'trash-outline',
                  label: 'Delete draft',
                  danger: true,
                  onPress: remove,
                },
            ]}
          />
        </>
      }
      summary={
        <RunningTotals form={linesFormOf(form)} taxRatePct={taxRatePct} />
      }
      footer={clash || buttons}
    >
      {quote && !form.busy && !outcome && (
        <EditingNotice quote={quote} onCancel={onDone} />
      )}
      {maySend && <SendNotices customer={customer} />}
      <LinesEditor
        offerPackages
        form={linesFormOf(form)}
        taxRatePct={taxRatePct}
        action={maySend && pack}
      />
      <Columns
        side={
          <>
            <DayField
              form={form}
              name="validUntil"
              label="Valid until"
              earliest={today}
            />
            <DepositFields form={form} taxRatePct={taxRatePct} />
          </>
        }
      >
        <MultilineField
          optional
          form={form}
          name="terms"
          label="Terms"
          lines={5}
        />
      </Columns>
      {packing && (
        <SavePackageSheet
          items={packing}
          onClose={() => setPacking(undefined)}
        />
      )}
    </Page>
  );
}
