import { daysOf, weekOf } from '@vanbook/core/rules/calendar';
import { formatDay } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../ui';

/** The heads of a month's columns. */
export function Weekdays({ day }: { day: string }): ReactElement {
  return (
    <Row aria-hidden gap="none">
      {daysOf(weekOf(day)).map((one, place) => (
        <Text
          key={place}
          variant="caption"
          colour="muted"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {formatDay(one, 'ddd')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, paddingVertical: 6 } });
