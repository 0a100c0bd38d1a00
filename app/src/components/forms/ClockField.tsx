import { useState, type ReactElement } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Box, Chip, IconButton, Row, Sheet } from '../ui';
import { readClock } from './readClock';
import { ReadField } from './ReadField';
import type { TextFieldProps } from './TextFields';

/** Every half hour from 06:00 to 19:30. Any other time is typed. */
const USUAL_TIMES = Array.from(
  { length: 28 },
  (_, index) =>
    `${String(6 + Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

/** Holds HH:mm, or null. */
export function ClockField<In extends FieldValues, Out>(
  props: TextFieldProps<In, Out>,
): ReactElement {
  const { form, name, label } = props;
  const [picking, setPicking] = useState(false);

  function pick(clock: string): void {
    form.shownFields.set(name, undefined);
    form.setValue(name, clock as PathValue<In, Path<In>>, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setPicking(false);
  }

  return (
    <>
      <ReadField<string, In, Out>
        read={readClock}
        write={String}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            icon="time-outline"
            label="Pick from a list"
            colour="muted"
            onPress={() => setPicking(true)}
          />
        }
        {...props}
      />
      {picking && (
        <Sheet width="card" title={label} onClose={() => setPicking(false)}>
          <Row wrap role="radiogroup">
            {USUAL_TIMES.map(clock => (
              <Box key={clock} style={styles.time}>
                <Chip
                  exclusive
                  label={clock}
                  selected={clock === form.getValues(name)}
                  onPress={() => pick(clock)}
                />
              </Box>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, minWidth: '22%' } });
