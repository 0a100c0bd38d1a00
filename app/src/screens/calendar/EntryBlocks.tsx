import { clockOf } from '@vanbook/core/rules/zones';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  Avatars,
  Box,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import type { CalendarEntry } from '../../projections/crew/calendar';
import { radius, space, target, useTheme } from '../../theme';
import { spansDays } from './days';
import { faceOf, flagsOf, hoursOf } from './entryLook';

interface EntryProps {
  entry: CalendarEntry;
  /** The day that it is shown on. A bar across several has none. */
  day?: string;
  style?: StyleProp<ViewStyle>;
}

const vehicleNames = ({ vehicles }: CalendarEntry): string =>
  vehicles.map(vehicle => vehicle.name).join(', ');

const dotted = (...parts: string[]): string =>
  parts.filter(Boolean).join(' · ');

function Block({
  entry,
  style,
  children,
}: EntryProps & { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      style={[styles.block, faceOf(entry, useTheme()), style]}
      onPress={() =>
        entry.stage
          ? navigation.navigate('Job', { jobId: entry.id })
          : navigation.navigate('TimeOff')
      }
    >
      {children}
    </Touchable>
  );
}

function Flags({ entry }: EntryProps): ReactNode {
  return flagsOf(entry).map(({ label, icon, tone }) => (
    <Row key={label} gap="xs">
      <Icon name={icon} size={13} tone={tone} />
      <Text
        variant="caption"
        weight="semibold"
        tone={tone}
        style={styles.shrink}
      >
        {label}
      </Text>
    </Row>
  ));
}

function Detail({ text }: { text: string }): ReactNode {
  return (
    !!text && (
      <Text
        variant="caption"
        weight="regular"
        colour="secondary"
        numberOfLines={1}
        style={styles.keep}
      >
        {text}
      </Text>
    )
  );
}

/** Across the width of a phone. Only its first day has the details. */
export function EntryRow({ entry, day }: EntryProps): ReactElement {
  const { timezone } = useBusiness();
  return (
    <Block entry={entry} style={styles.row}>
      <Stack fill gap="none">
        <Text variant="label" numberOfLines={1}>
          {entry.name}
        </Text>
        <Row wrap gap="none" style={styles.flags}>
          <Text figures variant="caption" colour="secondary">
            {hoursOf(entry, day, timezone)}
          </Text>
          <Flags entry={entry} />
        </Row>
        {day === entry.days.first && (
          <Detail
            text={dotted(vehicleNames(entry), entry.route || entry.title)}
          />
        )}
      </Stack>
      <Avatars members={entry.crew} size={24} most={3} />
    </Block>
  );
}

/** In a narrow column. What matters most comes first, since a short job is cut off at its end. */
export function EntryCard({
  entry,
  day,
  brief,
  style,
}: EntryProps & { brief?: boolean }): ReactElement {
  const { timezone } = useBusiness();
  return (
    <Block entry={entry} style={[styles.card, style]}>
      <Text figures variant="caption" colour="secondary">
        {hoursOf(entry, day, timezone)}
      </Text>
      <Text
        variant={brief ? 'caption' : 'label'}
        weight="semibold"
        numberOfLines={3}
        style={styles.keep}
      >
        {entry.name}
      </Text>
      <Flags entry={entry} />
      {!brief && (
        <>
          <Detail text={entry.title} />
          <Detail text={entry.route} />
          <Detail text={vehicleNames(entry)} />
          {!!entry.stage && <Avatars members={entry.crew} size={26} most={3} />}
        </>
      )}
    </Block>
  );
}

/** One line, at a desk: a bar across days, or a job in a month's square. */
export function EntryLine({ entry }: EntryProps): ReactElement {
  const { timezone } = useBusiness();
  const [flag] = flagsOf(entry);
  const bar = spansDays(entry);
  return (
    <Block entry={entry} style={styles.line}>
      {flag && (
        <Box accessible role="img" aria-label={flag.label}>
          <Icon name={flag.icon} size={13} tone={flag.tone} />
        </Box>
      )}
      <Text
        variant="caption"
        weight="regular"
        colour="secondary"
        numberOfLines={1}
        style={styles.fill}
      >
        <Text variant="caption" weight="semibold">
          {entry.name}
        </Text>
        {!bar && !!entry.stage && ` ${clockOf(entry.start, timezone)}`}
        {bar &&
          ` · ${dotted(hoursOf(entry, undefined, timezone), entry.title, vehicleNames(entry))}`}
      </Text>
      {bar && !!entry.stage && (
        <Avatars members={entry.crew} size={24} most={3} />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  keep: { flexShrink: 0 },
  shrink: { flexShrink: 1 },
  block: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  flags: { columnGap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.min,
    paddingLeft: space.sm,
    padding: space.xs,
  },
  card: {
    minHeight: target.min,
    gap: 1,
    paddingLeft: 5,
    paddingRight: 2,
    paddingVertical: space.xs,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.dense,
    paddingHorizontal: space.xs,
    borderRadius: 6,
  },
});
