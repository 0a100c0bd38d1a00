import { surveyItemSchema, type SurveyItem } from '@vanbook/core/records/site';
import { LIMITS } from '@vanbook/core/rules/limits';
import { VOLUME_UNIT_LABELS, volumeIn } from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import {
  DecimalField,
  FormSheet,
  SwitchField,
  TextField,
  useAppForm,
  WholeNumberField,
} from '../../components/forms';
import { typedVolume } from '../../components/site/typedVolume';
import { Split } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { countItem } from '../../usecases/site/countItem';

/** A counted item, or the beginnings of a custom one. */
export type ItemDraft = Pick<SurveyItem, 'jobId' | 'room' | 'name'> &
  Partial<SurveyItem>;

interface CountedItemSheetProps {
  item: ItemDraft;
  onSaved: () => void;
  onClose: () => void;
}

const fields = surveyItemSchema.pick({
  name: true,
  count: true,
  fragile: true,
  dismantle: true,
});

export function CountedItemSheet({
  item,
  onSaved,
  onClose,
}: CountedItemSheetProps): ReactElement {
  const { volumeUnit } = useBusiness();
  const { jobId, room } = item;
  const form = useAppForm({
    schema: fields.extend({
      litres: typedVolume(volumeUnit, LIMITS.itemLitres),
    }),
    defaults: {
      name: item.name,
      count: item.count ?? 1,
      litres:
        item.litres === undefined ? null : volumeIn(item.litres, volumeUnit),
      fragile: !!item.fragile,
      dismantle: !!item.dismantle,
    },
    async onSubmit(typed, { litres, fragile, dismantle }) {
      await countItem(
        { jobId, room, name: typed.name, litres: typed.litres },
        typed.count - (item.count ?? 0),
        { litres, fragile, dismantle },
      );
      onSaved();
    },
  });
  return (
    <FormSheet
      form={form}
      title={item.id ? item.name : 'Custom item'}
      subtitle={room}
      submitLabel="Save item"
      onClose={onClose}
    >
      {!item.id && (
        <TextField
          autoFocus={!item.name}
          form={form}
          name="name"
          label="Name"
        />
      )}
      <Split>
        <WholeNumberField
          selectTextOnFocus
          form={form}
          name="count"
          label="How many"
        />
        <DecimalField
          selectTextOnFocus
          form={form}
          name="litres"
          label="Volume of one"
          unit={VOLUME_UNIT_LABELS[volumeUnit]}
        />
      </Split>
      <SwitchField form={form} name="fragile" label="Fragile" />
      <SwitchField form={form} name="dismantle" label="Dismantle" />
    </FormSheet>
  );
}
