import { noteSchema } from '@vanbook/core/records/jobs';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import {
  ChipsField,
  FormSheet,
  MultilineField,
  optionsOf,
  useAppForm,
} from '../../components/forms';
import { PhotoButtons } from '../../components/photos/PhotoButtons';
import { PickedPhotos } from '../../components/photos/PhotoGrid';
import { Button, toast } from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import { jobPhotos } from '../../projections/site/photos';
import type { PickedPhoto } from '../../services/photoPicker';
import { noteDamage } from '../../usecases/site/photos';

// Neither answer is chosen beforehand: it decides who pays.
const schema = z.object({
  body: noteSchema.shape.body,
  damage: noteSchema.shape.damage.refine(
    Boolean,
    'Say whether it was already there.',
  ),
});

const KINDS = optionsOf({ existing: 'Already there', new: 'New damage' });

function DamageSheet({
  jobId,
  onClose,
}: {
  jobId: string;
  onClose: () => void;
}): ReactElement {
  const album = useProjection(jobPhotos, jobId);
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const form = useAppForm({
    schema,
    defaults: { body: '', damage: null },
    draft: `damage ${jobId}`,
    async onSubmit(note) {
      await noteDamage({ ...note, jobId }, photos);
      toast('Damage noted');
      onClose();
    },
  });
  return (
    <FormSheet
      form={{ ...form, dirty: form.dirty || photos.length > 0 }}
      title="Note damage"
      submitLabel="Save damage note"
      onClose={onClose}
    >
      <ChipsField
        form={form}
        name="damage"
        label="When did it happen?"
        options={KINDS}
      />
      <MultilineField
        form={form}
        name="body"
        label="What is damaged"
        lines={2}
        hint="The customer sees this on the job sheet."
      />
      {album && (
        <PhotoButtons
          spare={album.spare - photos.length}
          onPicked={picked => setPhotos(held => [...held, ...picked])}
        />
      )}
      <PickedPhotos photos={photos} onChange={setPhotos} />
    </FormSheet>
  );
}

export function NoteDamageButton({
  jobId,
  large,
}: {
  jobId: string;
  large?: boolean;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        large={large}
        variant="secondary"
        icon="warning-outline"
        label="Note damage"
        onPress={() => setOpen(true)}
      />
      {open && <DamageSheet jobId={jobId} onClose={() => setOpen(false)} />}
    </>
  );
}
