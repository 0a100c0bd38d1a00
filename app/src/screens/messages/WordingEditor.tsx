import type { Channel } from '@vanbook/core/records/messages';
import { PLACEHOLDERS } from '@vanbook/core/rules/templates';
import { useRef, type ReactElement } from 'react';
import { MultilineField } from '../../components/forms';
import { CHANNEL_WORDS } from '../../components/messages/messageWords';
import { Chip, ChipRow, Stack, Text } from '../../components/ui';
import type { TemplateForm } from './templateForm';

export function WordingEditor({
  form,
  channel,
}: {
  form: TemplateForm;
  channel: Channel;
}): ReactElement {
  const name = `${channel}.body` as const;
  const selection = useRef<{ start: number; end: number }>(undefined);

  function insert(placeholder: string): void {
    const body = form.getValues(name) ?? '';
    const { start = body.length, end = body.length } = selection.current ?? {};
    form.setValue(name, body.slice(0, start) + placeholder + body.slice(end), {
      shouldDirty: true,
    });
    const after = start + placeholder.length;
    selection.current = { start: after, end: after };
  }

  return (
    <Stack gap="sm">
      <MultilineField
        hideLabel
        form={form}
        name={name}
        label={`${CHANNEL_WORDS[channel].label} wording`}
        lines={channel === 'sms' ? 4 : 11}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      <Text variant="small" colour="muted">
        These are filled in for each customer:
      </Text>
      <ChipRow>
        {PLACEHOLDERS.map(word => `{${word}}`).map(placeholder => (
          <Chip
            key={placeholder}
            label={placeholder}
            onPress={() => insert(placeholder)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
