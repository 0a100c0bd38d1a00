import { formatAccess } from '@vanbook/core/documents/inventory';
import { accessSchema, type Access } from '@vanbook/core/records/site';
import { formatAddress } from '@vanbook/core/rules/contacts';
import { useState, type ReactElement } from 'react';
import {
  FormSheet,
  SwitchField,
  TextField,
  useAppForm,
  WholeNumberField,
} from '../../components/forms';
import { tradeWords } from '../../components/jobs/tradeWords';
import { MenuRow, Section, type IconName } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import type { JobDetail } from '../../projections/jobs/jobDetail';
import { edit } from '../../usecases/edit';

interface PlaceProps {
  icon: IconName;
  label: string;
  address: string;
  access?: Access | null;
  onSave: (access: Access) => Promise<void>;
}

function AccessSheet({
  label,
  address,
  access,
  onSave,
  onClose,
}: PlaceProps & { onClose: () => void }): ReactElement {
  const form = useAppForm({
    schema: accessSchema,
    defaults: access ?? { floor: 0, lift: false, parking: '' },
    onSubmit: values => onSave(values).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={label}
      subtitle={address}
      submitLabel="Save access"
      onClose={onClose}
    >
      <WholeNumberField
        signed
        selectTextOnFocus
        form={form}
        name="floor"
        label="Floor"
        hint="0 is the ground floor, and -1 a basement."
      />
      <SwitchField form={form} name="lift" label="There is a lift" />
      <TextField
        optional
        form={form}
        name="parking"
        label="Parking"
        hint="Where to stop, and how far it is to the door."
      />
    </FormSheet>
  );
}

function Place(place: PlaceProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={place.icon}
        label={place.label}
        detail={formatAccess(place.access) || 'Add the floor, lift and parking'}
        onPress={() => setOpen(true)}
      />
      {open && <AccessSheet {...place} onClose={() => setOpen(false)} />}
    </>
  );
}

export function SurveyAccess({
  detail: { job, from, to, survey },
}: {
  detail: JobDetail;
}): ReactElement {
  const words = tradeWords(useBusiness());
  const jobId = job.id;
  return (
    <Section ruled title="Access">
      <Place
        icon="location-outline"
        label={words.from}
        address={formatAddress(from)}
        access={survey?.fromAccess}
        onSave={fromAccess => edit('survey.save', { jobId, fromAccess })}
      />
      {(words.moves || to) && (
        <Place
          icon="flag-outline"
          label={words.to}
          address={formatAddress(to)}
          access={survey?.toAccess}
          onSave={toAccess => edit('survey.save', { jobId, toAccess })}
        />
      )}
    </Section>
  );
}
