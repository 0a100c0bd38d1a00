import {
  CHANNELS,
  TEMPLATE_KINDS,
  type Channel,
  type Template,
  type TemplateKind,
} from '@vanbook/core/records/messages';
import { DEFAULT_WORDING } from '@vanbook/core/rules/defaultWording';
import {
  carriesDocument,
  optionalChannelsOf,
} from '@vanbook/core/rules/templates';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormPage,
  SwitchField,
  useAppForm,
  WholeNumberField,
} from '../../components/forms';
import {
  CHANNEL_WORDS,
  KIND_LABELS,
} from '../../components/messages/messageWords';
import { NotHere } from '../../components/states/NotHere';
import { Columns, Section, Segmented, Stack, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { savedTemplates } from '../../projections/messages';
import {
  fieldsOf,
  saveFields,
  schemaFor,
  type TemplateForm,
} from './templateForm';
import { TIMINGS } from './timings';
import { WordingEditor } from './WordingEditor';
import { WordingPreview } from './WordingPreview';

const CHANNEL_OPTIONS = CHANNELS.map(value => ({
  value,
  ...CHANNEL_WORDS[value],
}));

function SendingSection({
  form,
  kind,
}: {
  form: TemplateForm;
  kind: TemplateKind;
}): ReactElement {
  const timing = TIMINGS[kind];
  const on = useWatch({ control: form.control, name: 'on' });
  return (
    <Section title="Sending">
      {timing?.chasing && (
        <SwitchField form={form} name="on" label={timing.chasing.label} />
      )}
      {on && timing && (
        <WholeNumberField
          form={form}
          name="wait"
          label={`How long ${timing.from}`}
          unit={`${timing.unit}s`}
          hint={timing.hint}
        />
      )}
      {on && (
        <Stack gap="none">
          {optionalChannelsOf(kind).includes('email') && (
            <SwitchField
              form={form}
              name="email.enabled"
              label="Send by email"
            />
          )}
          <SwitchField form={form} name="sms.enabled" label="Send by SMS" />
        </Stack>
      )}
    </Section>
  );
}

function TemplateEditor({
  kind,
  templates,
}: {
  kind: TemplateKind;
  templates: Template[];
}): ReactElement {
  const navigation = useAppNavigation();
  const [channel, setChannel] = useState<Channel>('email');
  const form = useAppForm({
    schema: schemaFor(kind),
    draft: `template ${kind}`,
    defaults: fieldsOf(useBusiness(), templates, kind),
    async onSubmit(values, changed) {
      await saveFields(kind, values, changed);
      toast(`${KIND_LABELS[kind]} saved`);
      if (navigation.canGoBack()) navigation.goBack();
    },
  });
  const body = useWatch({ control: form.control })[channel]?.body ?? '';
  const usual = DEFAULT_WORDING[kind][channel] ?? '';
  const restore = (): void =>
    form.setValue(`${channel}.body`, usual, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormPage
      title={`${KIND_LABELS[kind]}${carriesDocument(kind) ? ' email' : ''}`}
      width="detail"
      form={form}
      submitLabel="Save"
    >
      <Columns
        side={<WordingPreview kind={kind} channel={channel} body={body} />}
      >
        {!carriesDocument(kind) && <SendingSection form={form} kind={kind} />}
        <Section
          title="Wording"
          action={
            body !== usual && { label: 'Use the default', onPress: restore }
          }
        >
          {!carriesDocument(kind) && (
            <Segmented
              label="Channel"
              options={CHANNEL_OPTIONS}
              value={channel}
              onChange={setChannel}
            />
          )}
          <WordingEditor key={channel} form={form} channel={channel} />
        </Section>
      </Columns>
    </FormPage>
  );
}

export function TemplateScreen({
  route,
}: ScreenProps<'Template'>): ReactElement {
  const kind = TEMPLATE_KINDS.find(one => one === route.params.kind);
  const templates = useProjection(savedTemplates);
  if (kind && templates)
    return <TemplateEditor key={kind} kind={kind} templates={templates} />;
  return (
    <NotHere
      noun="message"
      found={kind ? undefined : null}
      icon="mail-outline"
      title="There is no such message"
      message="Choose one in Message settings."
    />
  );
}
