import { jobSchema } from '@vanbook/core/records/jobs';
import { SOURCE_LABELS } from '@vanbook/core/records/labels';
import type { ReactElement } from 'react';
import {
  ChipsField,
  FormPage,
  MultilineField,
  optionsOf,
  TextField,
  useAppForm,
} from '../../components/forms';
import { NotHere } from '../../components/states/NotHere';
import { Columns } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary, type JobSummary } from '../../projections/jobs/jobCards';
import { editJob } from '../../usecases/jobs/editJob';
import { PlaceFields, placesSchema, typedAddressOf } from './PlaceFields';

const schema = jobSchema
  .pick({ title: true, instructions: true, source: true })
  .extend(placesSchema.shape);

function JobForm({ job, customer, from, to }: JobSummary): ReactElement {
  const navigation = useAppNavigation();
  const { title, instructions, source } = job;
  const form = useAppForm({
    schema,
    draft: `job ${job.id}`,
    defaults: {
      title,
      instructions,
      source,
      from: typedAddressOf(from),
      to: typedAddressOf(to),
    },
    async onSubmit(_values, changed) {
      if (Object.keys(changed).length) await editJob(job.id, changed);
      navigation.goBack();
    },
  });
  return (
    <FormPage
      width="detail"
      form={form}
      subtitle={customer?.name}
      submitLabel="Save"
    >
      <Columns
        even
        side={<PlaceFields form={form} customerId={job.customerId} />}
      >
        <TextField form={form} name="title" label="Job" />
        <MultilineField
          form={form}
          name="instructions"
          label="Instructions"
          optional
          hint="The first thing that the crew see."
        />
        <ChipsField
          form={form}
          name="source"
          label="Came in by"
          options={optionsOf(SOURCE_LABELS)}
        />
      </Columns>
    </FormPage>
  );
}

export function JobEditScreen({ route }: ScreenProps<'JobEdit'>): ReactElement {
  const summary = useProjection(jobSummary, route.params.jobId);
  return summary ? (
    <JobForm key={summary.job.id} {...summary} />
  ) : (
    <NotHere noun="job" found={summary} />
  );
}
