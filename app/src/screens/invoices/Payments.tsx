import type { Payment } from '@vanbook/core/records/billing';
import {
  PAYMENT_KIND_LABELS,
  PAYMENT_METHOD_LABELS,
} from '@vanbook/core/records/labels';
import { formatDay } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DepositRow } from '../../components/billing/DepositRow';
import { saySent } from '../../components/billing/saySent';
import { useWhyNotSend } from '../../components/billing/SendNotices';
import {
  askToConfirm,
  Box,
  OverflowMenu,
  Row,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoney } from '../../hooks/useMoney';
import type { InvoiceDetail } from '../../projections/billing/billing';
import { space, target } from '../../theme';
import { edit } from '../../usecases/edit';
import { CorrectionSheet } from './PaymentSheets';

interface PaymentRowProps {
  detail: InvoiceDetail;
  payment: Payment;
  onCorrect: () => void;
}

function PaymentRow({
  detail: { invoice, customer, payments },
  payment,
  onCorrect,
}: PaymentRowProps): ReactElement {
  const { id, kind } = payment;
  const navigation = useAppNavigation();
  const amount = useMoney()(payment.amountCents);
  const whyNotSend = useWhyNotSend(customer);
  const corrected = payments.some(other => other.correctsId === id);
  const received = kind === 'payment' && !corrected;
  const correctable =
    kind !== 'moved' && !corrected && invoice.status !== 'void';
  const facts = [
    formatDay(payment.paidOn),
    kind !== 'moved' && PAYMENT_METHOD_LABELS[payment.method],
  ];

  async function sendReceipt(): Promise<void> {
    await edit('payment.sendReceipt', { id });
    void saySent('Receipt', customer);
  }

  async function reverse(): Promise<void> {
    const sure = await askToConfirm({
      title: `Cross out this ${kind}?`,
      message:
        'Do this when it was entered by mistake and no money changed hands. It stays on record, but no longer counts.',
      confirmLabel: 'Cross out',
      danger: true,
    });
    if (sure) await edit('payment.correct', { id });
  }

  return (
    <Row gap="xs">
      <Stack fill gap="none">
        <Text weight="medium" colour={corrected ? 'muted' : 'text'}>
          {corrected ? `Corrected ${kind}` : PAYMENT_KIND_LABELS[kind]}
        </Text>
        <Text variant="small" colour="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Text
        figures
        colour={corrected ? 'muted' : 'text'}
        style={corrected && styles.crossedOut}
      >
        {amount}
      </Text>
      <Box style={styles.menu}>
        <OverflowMenu
          label={`Actions for ${amount}`}
          items={[
            received && {
              icon: 'eye-outline',
              label: 'Preview receipt',
              onPress: () =>
                navigation.navigate('Preview', { kind: 'receipt', id }),
            },
            received && {
              icon: 'mail-outline',
              label: 'Email receipt',
              disabledReason: whyNotSend,
              onPress: sendReceipt,
            },
            correctable && {
              icon: 'create-outline',
              label: `Correct ${kind}`,
              onPress: onCorrect,
            },
            correctable && {
              icon: 'close-circle-outline',
              label: 'Entered by mistake',
              danger: true,
              onPress: reverse,
            },
          ]}
        />
      </Box>
    </Row>
  );
}

/** A correction shows as a line through the entry that it reverses. */
export function Payments({ detail }: { detail: InvoiceDetail }): ReactElement {
  const { invoice, quote, payments } = detail;
  const [correcting, setCorrecting] = useState<Payment>();
  return (
    <Section title="Payments">
      <DepositRow quote={quote} invoice={invoice} />
      {!payments.length && <Text colour="muted">Nothing has been paid.</Text>}
      {payments
        .filter(payment => payment.kind !== 'correction')
        .map(payment => (
          <PaymentRow
            key={payment.id}
            detail={detail}
            payment={payment}
            onCorrect={() => setCorrecting(payment)}
          />
        ))}
      {correcting && (
        <CorrectionSheet
          payment={correcting}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  crossedOut: { textDecorationLine: 'line-through' },
  menu: { width: target.min, marginRight: -space.sm },
});
