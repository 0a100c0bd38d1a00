import { declineQuote } from '@vanbook/core/operations/quoteAnswers';
import {
  packageSchema,
  quoteSchema,
  type Line,
  type Quote,
} from '@vanbook/core/records/billing';
import { usualValidUntil } from '@vanbook/core/rules/quotes';
import { formatDay, later } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { packageContents } from '../../components/billing/priceWords';
import { quoteName } from '../../components/billing/standing';
import {
  DayField,
  FormSheet,
  TextField,
  useAppForm,
} from '../../components/forms';
import { toast } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import { edit, newId, now } from '../../usecases/edit';

interface QuoteSheetProps {
  quote: Quote;
  onClose: () => void;
}

const reasonSchema = declineQuote.args.pick({ reason: true });
const validitySchema = quoteSchema.pick({ validUntil: true });
const nameSchema = packageSchema.pick({ name: true });

export function DeclineSheet({
  quote,
  onClose,
}: QuoteSheetProps): ReactElement {
  const form = useAppForm({
    schema: reasonSchema,
    defaults: { reason: '' },
    async onSubmit({ reason }) {
      await edit('quote.decline', {
        id: quote.id,
        revision: quote.revision,
        reason,
      });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Mark declined"
      subtitle={quoteName(quote)}
      submitLabel="Mark declined"
      onClose={onClose}
    >
      <TextField
        optional
        form={form}
        name="reason"
        label="Reason"
        hint="The job stays open, so you can change the quote and send it again."
      />
    </FormSheet>
  );
}

export function ExtendSheet({ quote, onClose }: QuoteSheetProps): ReactElement {
  const today = useToday();
  const form = useAppForm({
    schema: validitySchema,
    defaults: {
      validUntil: later(
        quote.validUntil,
        usualValidUntil(useBusiness(), now()),
      ),
    },
    async onSubmit({ validUntil }) {
      await edit('quote.extend', { id: quote.id, validUntil });
      toast(`Extended to ${formatDay(validUntil)}`);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Extend quote"
      subtitle={quoteName(quote)}
      submitLabel="Extend quote"
      onClose={onClose}
    >
      <DayField
        form={form}
        name="validUntil"
        label="Valid until"
        earliest={today}
      />
    </FormSheet>
  );
}

export function SavePackageSheet({
  items,
  onClose,
}: {
  items: Line[];
  onClose: () => void;
}): ReactElement {
  const form = useAppForm({
    schema: nameSchema,
    defaults: { name: '' },
    async onSubmit({ name }) {
      await edit('package.save', { id: newId(), name, items });
      toast('Package saved');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Save as package"
      subtitle={packageContents(items)}
      submitLabel="Save package"
      onClose={onClose}
    >
      <TextField
        autoFocus
        form={form}
        name="name"
        label="Package name"
        hint="One tap will put these lines on a new quote."
      />
    </FormSheet>
  );
}
