import { hoursToApply } from '@vanbook/core/rules/hours';
import { dueCents, isEditable } from '@vanbook/core/rules/invoices';
import { useState, type ReactElement } from 'react';
import { LinesSection } from '../../components/billing/LinesSection';
import {
  JobLink,
  PaperHeader,
  PreviewButton,
} from '../../components/billing/PaperParts';
import { saySent } from '../../components/billing/saySent';
import { useWhyNotSend } from '../../components/billing/SendNotices';
import {
  dueWords,
  invoiceName,
  invoiceStanding,
  quoteName,
} from '../../components/billing/standing';
import { NotHere } from '../../components/states/NotHere';
import {
  AmountRow,
  askToConfirm,
  Button,
  ButtonRow,
  DetailPage,
  MenuRow,
  OverflowMenu,
  Section,
  type MenuItem,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  invoiceDetail,
  type InvoiceDetail,
} from '../../projections/billing/billing';
import { emailInvoice } from '../../usecases/billing';
import { InvoiceNotices } from './InvoiceNotices';
import { Payments } from './Payments';
import { RecordPaymentSheet, RefundSheet } from './PaymentSheets';
import { ReissueButton, VoidSheet } from './Voiding';

/** The first sending fixes the lines, so it asks. */
function useSend(detail: InvoiceDetail): MenuItem {
  const { invoice, customer } = detail;
  const money = useMoney();
  const unapplied = hoursToApply(detail, useBusiness())
    ? 'The hours worked have not been applied. '
    : '';
  const ask = (): Promise<boolean> =>
    askToConfirm({
      title: `Send the invoice for ${money(invoice.totalCents)}?`,
      message: `${unapplied}It goes to ${customer?.email}, and its lines can then no longer be changed.`,
      confirmLabel: 'Send invoice',
    });
  return {
    label: invoice.sentAt ? 'Send again' : 'Send by email',
    disabledReason: useWhyNotSend(customer),
    async onPress() {
      if (!invoice.sentAt && !(await ask())) return;
      await emailInvoice(invoice);
      void saySent('Invoice', customer);
    },
  };
}

function Links({
  detail: { invoice, invoices, job, quote },
}: {
  detail: InvoiceDetail;
}): ReactElement {
  const navigation = useAppNavigation();
  const replaced = invoices.find(({ id }) => id === invoice.replacesId);
  return (
    <Section ruled>
      <JobLink job={job} />
      {quote && (
        <MenuRow
          icon="document-text-outline"
          label={quoteName(quote)}
          onPress={() =>
            navigation.push('Quote', { jobId: job.id, quoteId: quote.id })
          }
        />
      )}
      {replaced && (
        <MenuRow
          icon="receipt-outline"
          label={`Replaces ${replaced.number ?? 'a void draft'}`}
          onPress={() => navigation.push('Invoice', { invoiceId: replaced.id })}
        />
      )}
    </Section>
  );
}

function OpenInvoice({ detail }: { detail: InvoiceDetail }): ReactElement {
  const { invoice, invoices, job, customer, lines } = detail;
  const navigation = useAppNavigation();
  const money = useMoney();
  const today = useToday();
  const send = useSend(detail);
  const [sheet, setSheet] = useState<'pay' | 'refund' | 'void'>();
  const close = (): void => setSheet(undefined);
  const refund = (): void => setSheet('refund');
  const pay = { label: 'Record payment', onPress: () => setSheet('pay') };

  const live = invoice.status !== 'void';
  const due = dueCents(invoice);
  const editable = isEditable(invoice);
  const sendIsNext = editable && (!!job.completedAt || !due);
  const footer = live
    ? (editable || due > 0) && (
        <ButtonRow>
          {editable && due > 0 && (
            <Button large variant="secondary" {...(sendIsNext ? pay : send)} />
          )}
          <Button large {...(sendIsNext ? send : pay)} />
        </ButtonRow>
      )
    : !invoices.some(other => other.replacesId === invoice.id) && (
        <ReissueButton invoice={invoice} />
      );

  return (
    <DetailPage
      title={invoiceName(invoice)}
      actions={
        <>
          <PreviewButton
            onPress={() =>
              navigation.navigate('Preview', {
                kind: 'invoice',
                id: invoice.id,
              })
            }
          />
          {live && (
            <OverflowMenu
              items={[
                !editable && { ...send, icon: 'mail-outline' },
                !due && { ...pay, icon: 'cash-outline' },
                invoice.paidCents > 0 && {
                  icon: 'arrow-undo-outline',
                  label: 'Record refund',
                  onPress: refund,
                },
                {
                  icon: 'ban-outline',
                  label: 'Void',
                  danger: true,
                  onPress: () => setSheet('void'),
                },
              ]}
            />
          )}
        </>
      }
      header={
        <>
          <PaperHeader
            job={job}
            customer={customer}
            standing={invoiceStanding(invoice, today)}
            label="Amount due"
            cents={due}
            detail={dueWords(invoice, today)}
          />
          <InvoiceNotices detail={detail} onRefund={refund} />
        </>
      }
      footer={footer}
      side={
        <>
          <Payments detail={detail} />
          <Links detail={detail} />
        </>
      }
    >
      <LinesSection
        priced={invoice}
        lines={lines}
        action={
          editable && {
            label: 'Edit invoice',
            onPress: () =>
              navigation.navigate('InvoiceEdit', { invoiceId: invoice.id }),
          }
        }
      >
        {invoice.paidCents > 0 && (
          <AmountRow label="Paid so far" value={money(invoice.paidCents)} />
        )}
      </LinesSection>
      {sheet === 'pay' && (
        <RecordPaymentSheet detail={detail} onClose={close} />
      )}
      {sheet === 'refund' && <RefundSheet detail={detail} onClose={close} />}
      {sheet === 'void' && <VoidSheet invoice={invoice} onClose={close} />}
    </DetailPage>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactElement {
  const detail = useProjection(invoiceDetail, route.params.invoiceId);
  return detail ? (
    <OpenInvoice detail={detail} />
  ) : (
    <NotHere noun="invoice" found={detail} />
  );
}
