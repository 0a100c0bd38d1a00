import { refuse } from '@vanbook/core/engine/Refusal';
import { hasReached } from '@vanbook/core/rules/stages';
import type { ReactElement } from 'react';
import { FormPage, useAppForm } from '../../components/forms';
import { offerToUnassign } from '../../components/jobs/offerToUnassign';
import { NotHere } from '../../components/states/NotHere';
import { Text, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary, type JobSummary } from '../../projections/jobs/jobCards';
import { setJobDates } from '../../usecases/jobs/setJobDates';
import { DateFields } from './DateFields';
import { readTypedDates, typedDatesOf, typedDatesSchema } from './typedDates';

function DatesForm({
  job,
  customer,
  confirm,
}: JobSummary & { confirm: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { timezone } = useBusiness();
  const optional = !confirm && !hasReached(job, 'confirmed');
  const form = useAppForm({
    schema: typedDatesSchema,
    draft: `dates ${job.id}`,
    defaults: typedDatesOf(job, timezone),
    async onSubmit(values) {
      if (!optional && !values.day)
        throw refuse('needs_start', 'Choose a date.', 'day');
      const dates = readTypedDates(values, timezone);
      await offerToUnassign('Move and unassign', unassignClashes =>
        setJobDates(job.id, dates, { unassignClashes, confirm }),
      );
      navigation.goBack();
      toast(confirm ? 'Job confirmed' : 'Date saved');
    },
  });
  return (
    <FormPage
      form={form}
      subtitle={customer?.name}
      submitLabel={confirm ? 'Save and confirm' : 'Save date'}
    >
      <DateFields form={form} jobId={job.id} optional={optional} />
      {job.stage === 'confirmed' && !job.lost && (
        <Text variant="small" colour="muted">
          The crew are told of a change, and the reminder moves with it. You
          choose whether to tell the customer.
        </Text>
      )}
    </FormPage>
  );
}

export function JobDatesScreen({
  route,
}: ScreenProps<'JobDates'>): ReactElement {
  const summary = useProjection(jobSummary, route.params.jobId);
  return summary ? (
    <DatesForm {...summary} confirm={route.params.next === 'confirm'} />
  ) : (
    <NotHere noun="job" found={summary} />
  );
}
