import { signOffSchema, type SignOff } from '@vanbook/core/records/site';
import { canBeWorked } from '@vanbook/core/rules/stages';
import { formatInstant } from '@vanbook/core/rules/zones';
import { useCallback, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { z } from 'zod';
import {
  Field,
  FormPage,
  TextField,
  useAppForm,
  useField,
  type FormOf,
} from '../../components/forms';
import { WorkButton } from '../../components/jobs/WorkButton';
import { NotHere } from '../../components/states/NotHere';
import {
  Button,
  Callout,
  FactRow,
  Page,
  Section,
  Text,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary, type JobSummary } from '../../projections/jobs/jobCards';
import { latestSignOff } from '../../projections/site/site';
import { edit, newId } from '../../usecases/edit';
import { DamageNotes } from './DamageNotes';
import { Signature, SignaturePad } from './Signature';

const schema = signOffSchema.pick({ name: true, signature: true });
type Values = z.infer<typeof schema>;

const SECTION = 'Customer’s sign-off';

function JobSheetButton({
  jobId,
  large,
}: {
  jobId: string;
  large?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      large={large}
      variant={large ? 'secondary' : 'quiet'}
      icon="document-text-outline"
      label="Job sheet"
      onPress={() =>
        navigation.navigate('Preview', { kind: 'jobSheet', id: jobId })
      }
    />
  );
}

function SignatureFields({
  form,
}: {
  form: FormOf<typeof schema>;
}): ReactElement {
  const { value, onChange, error } = useField<string, Values, Values>(
    form,
    'signature',
  );
  const addStroke = useCallback(
    (stroke: string) => {
      onChange(form.getValues('signature') + stroke);
    },
    [form, onChange],
  );
  return (
    <Section
      title={SECTION}
      action={!!value && { label: 'Clear', onPress: () => onChange('') }}
    >
      <Text variant="small" colour="secondary">
        Please check the damage noted above, then sign.
      </Text>
      <TextField
        form={form}
        name="name"
        label="Signed by"
        autoCapitalize="words"
      />
      <Field label="Signature" error={error}>
        <SignaturePad path={value} onStroke={addStroke} />
      </Field>
    </Section>
  );
}

function Signing({
  summary: { job, customer },
}: {
  summary: JobSummary;
}): ReactElement {
  const jobId = job.id;
  const form = useAppForm({
    schema,
    defaults: { name: customer?.name ?? '', signature: '' },
    draft: `sign-off ${jobId}`,
    onSubmit: signed => edit('job.signOff', { ...signed, id: newId(), jobId }),
  });
  return (
    <GestureHandlerRootView>
      <FormPage
        form={form}
        subtitle={customer?.name}
        actions={<JobSheetButton jobId={jobId} />}
        submitLabel="Save signature"
      >
        <DamageNotes jobId={jobId} />
        <SignatureFields form={form} />
      </FormPage>
    </GestureHandlerRootView>
  );
}

interface SignedProps {
  summary: JobSummary;
  signOff: SignOff;
  onSignAgain: () => void;
}

function Signed({
  summary: { job, customer },
  signOff,
  onSignAgain,
}: SignedProps): ReactElement {
  const { timezone } = useBusiness();
  return (
    <Page
      width="form"
      subtitle={customer?.name}
      footer={
        <>
          <JobSheetButton large jobId={job.id} />
          {!!job.startedAt && canBeWorked(job) && <WorkButton job={job} />}
        </>
      }
    >
      {!!job.completedAt && <Callout tone="success" title="This job is done" />}
      <Section
        title={SECTION}
        action={{ label: 'Sign again', onPress: onSignAgain }}
      >
        <FactRow
          icon="checkmark-circle-outline"
          label={formatInstant(signOff.createdAt, timezone)}
          value={`Signed by ${signOff.name}`}
        />
        <Signature path={signOff.signature} />
      </Section>
      <DamageNotes jobId={job.id} signedAt={signOff.createdAt} />
    </Page>
  );
}

export function SignOffScreen({ route }: ScreenProps<'SignOff'>): ReactElement {
  const summary = useProjection(jobSummary, route.params.jobId);
  const signOff = useProjection(latestSignOff, route.params.jobId);
  const [replacing, setReplacing] = useState<string>();
  if (!summary || signOff === undefined)
    return <NotHere noun="job" found={summary && undefined} />;
  return signOff && signOff.id !== replacing ? (
    <Signed
      summary={summary}
      signOff={signOff}
      onSignAgain={() => setReplacing(signOff.id)}
    />
  ) : (
    <Signing summary={summary} />
  );
}
