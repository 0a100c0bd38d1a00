import type { Quote } from '@vanbook/core/records/billing';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import { formatDay, formatInstant } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { LinesSection } from '../../components/billing/LinesSection';
import {
  JobLink,
  PaperHeader,
  PreviewButton,
} from '../../components/billing/PaperParts';
import { saySent } from '../../components/billing/saySent';
import {
  SendNotices,
  useWhyNotSend,
} from '../../components/billing/SendNotices';
import { quoteName, quoteStanding } from '../../components/billing/standing';
import {
  AmountRow,
  askToConfirm,
  Button,
  ButtonRow,
  DetailPage,
  OverflowMenu,
  Section,
  Text,
  type MenuItem,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import { useToday } from '../../hooks/useNow';
import type { QuoteDetail } from '../../projections/billing/billing';
import { edit } from '../../usecases/edit';
import { AnswerNotice } from './QuoteNotices';
import { DeclineSheet, ExtendSheet } from './QuoteSheets';

interface SentQuoteProps {
  detail: QuoteDetail;
  quote: Quote;
  onEdit: () => void;
}

/** A quote as the customer has it, and what can be done about their answer. */
export function SentQuote({
  detail: { job, customer, lines },
  quote,
  onEdit,
}: SentQuoteProps): ReactElement {
  const navigation = useAppNavigation();
  const { timezone } = useBusiness();
  const money = useMoney();
  const today = useToday();
  const whyNotSend = useWhyNotSend(customer);
  const [sheet, setSheet] = useState<'decline' | 'extend'>();
  const close = (): void => setSheet(undefined);
  const status = quoteStatusOn(quote, today);
  const seen = { id: quote.id, revision: quote.revision };

  const accept: MenuItem = {
    label: 'Mark accepted',
    async onPress() {
      const sure = await askToConfirm({
        title: `Accepted at ${money(quote.totalCents)}?`,
        message:
          'This makes a draft invoice. The quote can then no longer be changed.',
        confirmLabel: 'Yes, accepted',
      });
      if (sure) await edit('quote.accept', seen);
    },
  };
  const convert: MenuItem = {
    icon: 'receipt-outline',
    label: 'Convert to invoice',
    onPress: async () =>
      navigation.navigate('Invoice', await edit('quote.accept', seen)),
  };
  const sendAgain: MenuItem = {
    label: 'Send again',
    disabledReason: whyNotSend,
    async onPress() {
      await edit('quote.send', seen);
      void saySent('Quote', customer);
    },
  };
  const decline: MenuItem = {
    label: 'Mark declined',
    onPress: () => setSheet('decline'),
  };
  const extend: MenuItem = {
    label: 'Extend',
    onPress: () => setSheet('extend'),
  };
  const next = {
    draft: sendAgain,
    sent: accept,
    expired: extend,
    declined: sendAgain,
    accepted: convert,
  }[status];
  const undecided = status === 'sent' || status === 'expired';
  const dates = [
    quote.sentAt &&
      `Sent ${formatInstant(quote.sentAt, timezone, 'D MMM YYYY')}`,
    undecided && `Valid until ${formatDay(quote.validUntil)}`,
  ];

  return (
    <DetailPage
      title={quoteName(quote)}
      actions={
        <>
          <PreviewButton
            onPress={() =>
              navigation.navigate('Preview', { kind: 'quote', id: quote.id })
            }
          />
          <OverflowMenu
            items={[
              (status === 'sent' || status === 'accepted') && {
                ...sendAgain,
                icon: 'mail-outline',
              },
              status === 'sent' && { ...extend, icon: 'calendar-outline' },
            ]}
          />
        </>
      }
      header={
        <>
          <PaperHeader
            job={job}
            customer={customer}
            standing={quoteStanding(quote, today)}
            label="Quote total"
            cents={quote.totalCents}
            detail={dates.filter(Boolean).join(' · ')}
          />
          <AnswerNotice quote={quote} job={job} />
          {status !== 'accepted' && (
            <SendNotices customer={customer} sent={quote} />
          )}
        </>
      }
      footer={
        <ButtonRow>
          {undecided && <Button large variant="secondary" {...decline} />}
          <Button large {...next} />
        </ButtonRow>
      }
      side={
        <>
          {!!quote.terms && (
            <Section title="Terms">
              <Text selectable variant="small" colour="secondary">
                {quote.terms}
              </Text>
            </Section>
          )}
          <Section ruled>
            <JobLink job={job} />
          </Section>
        </>
      }
    >
      <LinesSection
        priced={quote}
        lines={lines}
        action={
          status !== 'accepted' && { label: 'Edit quote', onPress: onEdit }
        }
      >
        {quote.depositCents > 0 && (
          <AmountRow
            label={
              quote.depositPct ? `Deposit ${quote.depositPct}%` : 'Deposit'
            }
            value={money(quote.depositCents)}
          />
        )}
      </LinesSection>
      {sheet === 'decline' && <DeclineSheet quote={quote} onClose={close} />}
      {sheet === 'extend' && <ExtendSheet quote={quote} onClose={close} />}
    </DetailPage>
  );
}
