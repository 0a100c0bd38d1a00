import {
  householdItemSchema,
  type HouseholdItem,
} from '@vanbook/core/records/site';
import { groupedBy } from '@vanbook/core/rules/grouping';
import { roomsOf, sameName } from '@vanbook/core/rules/household';
import { LIMITS } from '@vanbook/core/rules/limits';
import {
  formatVolume,
  VOLUME_UNIT_LABELS,
  volumeIn,
} from '@vanbook/core/rules/volumes';
import { useState, type ReactElement } from 'react';
import {
  DecimalField,
  FormSheet,
  SelectField,
  SwitchField,
  TextField,
  useAppForm,
} from '../../components/forms';
import { typedVolume } from '../../components/site/typedVolume';
import { LoadingPage } from '../../components/states/LoadingPage';
import {
  Badge,
  Chip,
  ChipRow,
  EmptyState,
  MenuRow,
  Page,
  SearchField,
  Section,
  Split,
  Text,
  toast,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import {
  householdItems,
  itemsMatching,
} from '../../projections/site/household';
import { edit, newId } from '../../usecases/edit';

/** A listed item, or the beginnings of a new one. */
type Draft = Pick<HouseholdItem, 'room' | 'name'> & Partial<HouseholdItem>;

function ItemSheet({
  item,
  list,
  onClose,
}: {
  item: Draft;
  list: HouseholdItem[];
  onClose: () => void;
}): ReactElement {
  const { volumeUnit } = useBusiness();
  const others = list.filter(other => other.id !== item.id);
  const form = useAppForm({
    schema: householdItemSchema
      .omit({ id: true })
      .extend({ litres: typedVolume(volumeUnit, LIMITS.itemLitres) })
      .refine(
        ({ room, name }) =>
          !others.some(
            other => other.room === room && sameName(other.name, name),
          ),
        { path: ['name'], error: 'That room already lists this item.' },
      ),
    defaults: {
      room: item.room,
      name: item.name,
      litres:
        item.litres === undefined ? null : volumeIn(item.litres, volumeUnit),
      hidden: !!item.hidden,
    },
    async onSubmit(typed, changed) {
      // The field shows a rounded volume, so one that was left alone is not saved from it.
      await edit('householdItem.save', {
        id: newId(),
        ...typed,
        ...item,
        ...changed,
      });
      toast('Item saved');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={item.id ? 'Edit item' : 'New item'}
      subtitle={item.id && 'Surveys keep what they have already counted.'}
      submitLabel="Save item"
      onClose={onClose}
    >
      <TextField autoFocus={!item.name} form={form} name="name" label="Name" />
      <Split>
        <SelectField
          form={form}
          name="room"
          label="Room"
          options={roomsOf(list).map(room => ({ value: room, label: room }))}
        />
        <DecimalField
          form={form}
          name="litres"
          label="Volume"
          unit={VOLUME_UNIT_LABELS[volumeUnit]}
        />
      </Split>
      {!!item.id && (
        <SwitchField form={form} name="hidden" label="Hide from surveys" />
      )}
    </FormSheet>
  );
}

export function HouseholdItemsScreen(): ReactElement {
  const { volumeUnit } = useBusiness();
  const list = useProjection(householdItems);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string>();
  const [open, setOpen] = useState<Draft>();
  if (!list) return <LoadingPage />;

  const rooms = roomsOf(list);
  const room = chosen ?? rooms[0] ?? '';
  const sought = search.trim();
  const shown = sought
    ? itemsMatching(list, sought)
    : list.filter(item => item.room === room);
  const shownIn = groupedBy(shown, 'room');
  return (
    <Page
      add={{
        label: 'Add item',
        onPress: () => setOpen({ room, name: sought }),
      }}
      toolbar={
        <>
          <SearchField
            label="Search all items"
            value={search}
            onChange={setSearch}
          />
          {!sought && (
            <ChipRow>
              {rooms.map(one => (
                <Chip
                  exclusive
                  key={one}
                  label={one}
                  selected={one === room}
                  onPress={() => setChosen(one)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
    >
      {!shown.length && (
        <EmptyState
          tone="neutral"
          icon="search-outline"
          title="No such item"
          message="Try another word, or add it to the list."
        />
      )}
      {roomsOf(shown).map(title => (
        <Section ruled key={title} title={title}>
          {shownIn(title).map(item => (
            <MenuRow
              key={item.id}
              label={item.name}
              trailing={
                item.hidden ? (
                  <Badge label="Hidden" />
                ) : (
                  <Text figures colour="secondary">
                    {formatVolume(item.litres, volumeUnit)}
                  </Text>
                )
              }
              onPress={() => setOpen(item)}
            />
          ))}
        </Section>
      ))}
      {open && (
        <ItemSheet item={open} list={list} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  );
}
