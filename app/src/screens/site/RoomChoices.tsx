import { surveyItemSchema, type SurveyItem } from '@vanbook/core/records/site';
import {
  kindsOfRoom,
  roomsOf,
  roomsToOffer,
  sameName,
} from '@vanbook/core/rules/household';
import { useState, type ReactElement } from 'react';
import { FormSheet, TextField, useAppForm } from '../../components/forms';
import { Chip, Row } from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import { offeredItems } from '../../projections/site/household';

const schema = surveyItemSchema.pick({ room: true });

function RoomNameSheet({
  onName,
  onClose,
}: {
  onName: (room: string) => void;
  onClose: () => void;
}): ReactElement {
  const form = useAppForm({
    schema,
    defaults: { room: '' },
    onSubmit({ room }) {
      onClose();
      onName(room);
    },
  });
  return (
    <FormSheet
      form={form}
      title="Other room"
      submitLabel="Count this room"
      onClose={onClose}
    >
      <TextField
        autoFocus
        form={form}
        name="room"
        label="Room name"
        hint="Such as Loft, Shed or Main bedroom."
      />
    </FormSheet>
  );
}

/** The rooms that are still to be counted. */
export function RoomChoices({
  items,
  onChoose,
}: {
  items: readonly SurveyItem[];
  onChoose: (room: string) => void;
}): ReactElement {
  const kinds = kindsOfRoom(useProjection(offeredItems) ?? []);
  const [naming, setNaming] = useState(false);
  const counted = roomsOf(items);
  return (
    <Row wrap>
      {roomsToOffer(kinds, counted).map(room => (
        <Chip key={room} label={room} onPress={() => onChoose(room)} />
      ))}
      <Chip icon="add" label="Other room" onPress={() => setNaming(true)} />
      {naming && (
        <RoomNameSheet
          onName={typed =>
            onChoose(counted.find(room => sameName(room, typed)) ?? typed)
          }
          onClose={() => setNaming(false)}
        />
      )}
    </Row>
  );
}
