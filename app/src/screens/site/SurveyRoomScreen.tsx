import type { HouseholdItem, SurveyItem } from '@vanbook/core/records/site';
import { BOXES } from '@vanbook/core/rules/builtInHousehold';
import { groupedBy } from '@vanbook/core/rules/grouping';
import {
  kindOfRoom,
  kindsOfRoom,
  sameName,
} from '@vanbook/core/rules/household';
import { useState, type ReactElement } from 'react';
import { loadSize } from '../../components/site/loadWords';
import { NotHere } from '../../components/states/NotHere';
import {
  AmountRow,
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  IconButton,
  Page,
  SearchField,
  Section,
  Sheet,
  Text,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary } from '../../projections/jobs/jobCards';
import { itemsMatching, offeredItems } from '../../projections/site/household';
import { surveyItems } from '../../projections/site/site';
import { CountedItemSheet, type ItemDraft } from './CountedItemSheet';
import { CountRow } from './CountRow';
import { RoomChoices } from './RoomChoices';

type Thing = Pick<HouseholdItem, 'name' | 'litres'>;
type Group = [title: string, things: Thing[]];

interface RoomProps {
  jobId: string;
  room: string;
  /** Of the whole survey. */
  items: SurveyItem[];
  list: HouseholdItem[];
  onMove: (room: string) => void;
}

const named = <T extends Thing>(
  things: readonly T[],
  name: string,
): T | undefined => things.find(thing => sameName(thing.name, name));

const onceEach = (things: Thing[]): Thing[] =>
  things.filter(thing => named(things, thing.name) === thing);

/** Counting an item never moves it, so the next tap lands on the same row. */
function usualGroups(
  list: HouseholdItem[],
  kind: string,
  counted: Thing[],
): Group[] {
  const listedIn = groupedBy(list, 'room');
  const usual = [...listedIn(kind), ...listedIn(BOXES)];
  return [
    ['Also in this room', counted.filter(({ name }) => !named(usual, name))],
    ['Tap to count', listedIn(kind)],
    [BOXES, listedIn(BOXES)],
  ];
}

function Room({ jobId, room, items, list, onMove }: RoomProps): ReactElement {
  const navigation = useAppNavigation();
  const { volumeUnit } = useBusiness();
  const kinds = kindsOfRoom(list);
  const ownKind = kindOfRoom(room, kinds);
  const [kind, setKind] = useState(ownKind ?? kinds[0] ?? '');
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<ItemDraft>();
  const [moving, setMoving] = useState(false);

  const here = items.filter(item => sameName(item.room, room));
  const sought = search.trim();
  const all: Group[] = sought
    ? [['Tap to count', itemsMatching([...list, ...here], sought)]]
    : usualGroups(list, kind, here);
  const groups = all.filter(([, things]) => things.length);
  const addCustom = (): void => setOpen({ jobId, room, name: sought });

  return (
    <Page
      width="form"
      title={room}
      subtitle={loadSize(here, volumeUnit)}
      actions={
        <IconButton
          icon="add"
          label="New custom item"
          colour="action"
          onPress={addCustom}
        />
      }
      toolbar={
        <>
          <SearchField
            label="Search all items"
            value={search}
            onChange={setSearch}
          />
          {!ownKind && !sought && (
            <ChipRow>
              {kinds.map(one => (
                <Chip
                  exclusive
                  key={one}
                  label={one}
                  selected={one === kind}
                  onPress={() => setKind(one)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      summary={
        <AmountRow label="All rooms" value={loadSize(items, volumeUnit)} />
      }
      footer={
        <ButtonRow>
          <Button
            large
            variant="secondary"
            label="Done"
            onPress={() => navigation.popTo('Survey', { jobId })}
          />
          <Button large label="Next room" onPress={() => setMoving(true)} />
        </ButtonRow>
      }
    >
      {groups.map(([title, things]) => (
        <Section ruled key={title} title={title}>
          {onceEach(things).map(({ name, litres }) => (
            <CountRow
              key={name}
              jobId={jobId}
              room={room}
              name={name}
              litres={litres}
              item={named(here, name)}
              onDetails={() => setOpen(named(here, name))}
            />
          ))}
        </Section>
      ))}
      {!!sought && !groups.length && (
        <Text colour="muted" align="center">
          “{sought}” is not on the list.
        </Text>
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Add a custom item"
        onPress={addCustom}
      />
      {open && (
        <CountedItemSheet
          item={open}
          onClose={() => setOpen(undefined)}
          onSaved={() => {
            if (!open.id) setSearch('');
            setOpen(undefined);
          }}
        />
      )}
      {moving && (
        <Sheet title="Next room" onClose={() => setMoving(false)}>
          <RoomChoices
            items={items}
            onChoose={next => {
              setMoving(false);
              onMove(next);
            }}
          />
        </Sheet>
      )}
    </Page>
  );
}

export function SurveyRoomScreen({
  route,
  navigation,
}: ScreenProps<'SurveyRoom'>): ReactElement {
  const { jobId, room } = route.params;
  const summary = useProjection(jobSummary, jobId);
  const items = useProjection(surveyItems, jobId);
  const list = useProjection(offeredItems);
  if (!summary || !items || !list)
    return <NotHere noun="job" found={summary && undefined} />;
  return (
    <Room
      key={room}
      jobId={jobId}
      room={room}
      items={items}
      list={list}
      onMove={next => navigation.setParams({ room: next })}
    />
  );
}
