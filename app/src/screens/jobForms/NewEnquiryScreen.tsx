import { usualTitle } from '@vanbook/core/rules/enquiries';
import { SOURCE_LABELS } from '@vanbook/core/records/labels';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { BLANK_ADDRESS } from '../../components/customers/AddressFields';
import {
  ChipsField,
  FormPage,
  MultilineField,
  optionsOf,
  TextField,
  useAppForm,
} from '../../components/forms';
import { tradeWords } from '../../components/jobs/tradeWords';
import { Columns, toast } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { knownCaller } from '../../projections/customers/caller';
import { takeEnquiry } from '../../usecases/jobs/takeEnquiry';
import { CallerFields } from './CallerFields';
import { DateFields } from './DateFields';
import { enquirySchema } from './enquiryForm';
import { PlaceFields } from './PlaceFields';
import { readTypedDates, typedDatesOf } from './typedDates';

export function NewEnquiryScreen({
  navigation,
  route,
}: ScreenProps<'NewEnquiry'>): ReactElement {
  const business = useBusiness();
  const { country, timezone } = business;
  const words = tradeWords(business);
  const form = useAppForm({
    schema: enquirySchema,
    draft: `enquiry ${route.params?.customerId ?? ''}`,
    defaults: {
      ...typedDatesOf({ start: null, end: null, ongoing: false }, timezone),
      day: route.params?.day ?? null,
      customerId: route.params?.customerId ?? null,
      notCustomerId: null,
      phone: '',
      name: '',
      email: '',
      title: '',
      source: 'phone',
      note: '',
      from: BLANK_ADDRESS,
      to: BLANK_ADDRESS,
    },
    async onSubmit(values) {
      const dates = readTypedDates(values, timezone);
      const jobId = await takeEnquiry(
        { ...values, dates, title: values.title || usualTitle(business) },
        country,
      );
      navigation.replace('Job', { jobId });
      toast('Enquiry saved');
    },
  });
  const [customerId, notCustomerId, phone, email] = useWatch({
    control: form.control,
    name: ['customerId', 'notCustomerId', 'phone', 'email'],
  });
  const known = useProjection(
    knownCaller,
    { customerId, notCustomerId, phone: phone ?? '', email: email ?? '' },
    country,
  );

  return (
    <FormPage width="detail" form={form} submitLabel="Save enquiry">
      <Columns
        even
        side={
          <>
            <PlaceFields form={form} customerId={known?.id} />
            <MultilineField form={form} name="note" label="Note" optional />
            <ChipsField
              form={form}
              name="source"
              label="Came in by"
              options={optionsOf(SOURCE_LABELS)}
            />
          </>
        }
      >
        <CallerFields form={form} known={known} />
        <TextField
          form={form}
          name="title"
          label="Job"
          optional
          placeholder={words.moves ? 'Two-bedroom flat' : 'What needs doing'}
        />
        <DateFields form={form} optional />
      </Columns>
    </FormPage>
  );
}
