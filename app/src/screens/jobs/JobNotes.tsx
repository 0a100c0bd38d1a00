import { noteSchema } from '@vanbook/core/records/jobs';
import { useState, type ReactElement } from 'react';
import { FormSheet, MultilineField, useAppForm } from '../../components/forms';
import { DamageBadge } from '../../components/site/DamageBadge';
import { Section, Stack, Text } from '../../components/ui';
import { useMoment } from '../../hooks/useDates';
import { useProjection } from '../../hooks/useProjection';
import { jobNotes } from '../../projections/jobs/jobDetail';
import { edit, newId } from '../../usecases/edit';

const schema = noteSchema.pick({ body: true });

function NoteSheet({
  jobId,
  onClose,
}: {
  jobId: string;
  onClose: () => void;
}): ReactElement {
  const form = useAppForm({
    schema,
    defaults: { body: '' },
    draft: `note ${jobId}`,
    async onSubmit({ body }) {
      await edit('note.add', { id: newId(), jobId, body });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Add note"
      submitLabel="Save note"
      onClose={onClose}
    >
      <MultilineField
        autoFocus
        form={form}
        name="body"
        label="Note"
        lines={4}
        hint="The office and this job’s crew see it. The customer does not."
      />
    </FormSheet>
  );
}

export function JobNotes({ jobId }: { jobId: string }): ReactElement {
  const when = useMoment();
  const notes = useProjection(jobNotes, jobId);
  const [writing, setWriting] = useState(false);
  return (
    <Section
      title="Notes"
      action={{ label: 'Add note', onPress: () => setWriting(true) }}
    >
      {notes?.length === 0 && <Text colour="muted">No notes yet.</Text>}
      {notes?.map(note => (
        <Stack key={note.id} gap="xs">
          <Text variant="caption" colour="muted">
            {note.authorName ?? 'From the customer'} · {when(note.createdAt)}
          </Text>
          <DamageBadge damage={note.damage} />
          <Text selectable>{note.body}</Text>
        </Stack>
      ))}
      {writing && <NoteSheet jobId={jobId} onClose={() => setWriting(false)} />}
    </Section>
  );
}
