import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { formatJobDates } from '@vanbook/core/rules/calendar';
import { capacityLitres, formatVolume } from '@vanbook/core/rules/volumes';
import type { Business } from '@vanbook/core/records/business';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../hooks/useBusiness';
import type { BookingChoice } from '../../projections/crew/bookingChoices';
import { space, target, type Tone } from '../../theme';
import {
  Avatar,
  Badge,
  Box,
  Callout,
  Icon,
  Stack,
  Text,
  Touchable,
} from '../ui';
import { usePress } from '../ui/usePress';

interface BookingRowProps {
  choice: BookingChoice;
  /** Why the last tap on it was refused. */
  conflict?: string;
  onToggle: () => Promise<void>;
}

function availabilityOf({ assigned, clash, row }: BookingChoice): {
  label: string;
  tone: Tone;
} {
  if (!row.active || clash?.unavailability)
    return { label: 'Unavailable', tone: 'danger' };
  if (clash) return { label: 'Booked', tone: 'warning' };
  return assigned
    ? { label: 'On this job', tone: 'info' }
    : { label: 'Free', tone: 'success' };
}

function detailsOf(
  { row, clash, bookedFor }: BookingChoice,
  { timezone, volumeUnit }: Business,
): string[] {
  if (clash?.job)
    return [
      bookedFor ?? clash.job.title,
      formatJobDates(clash.job, timezone, 'D MMM'),
    ];
  if (clash?.unavailability) return [clash.unavailability.reason || 'Time off'];
  if ('role' in row)
    return [
      `${ROLE_LABELS[row.role]}${row.authUserId ? '' : ' · Not joined yet'}`,
    ];
  const litres = capacityLitres([row]);
  return litres ? [formatVolume(litres, volumeUnit)] : [];
}

export function BookingRow({
  choice,
  conflict,
  onToggle,
}: BookingRowProps): ReactElement {
  const { row, assigned } = choice;
  const details = detailsOf(choice, useBusiness());
  const tap = usePress(onToggle);
  return (
    <Box>
      <Touchable
        role="checkbox"
        aria-checked={assigned}
        disabled={tap.locked}
        onPress={tap.press}
        style={styles.row}
      >
        <Icon
          name={assigned ? 'checkbox' : 'square-outline'}
          size={24}
          colour={assigned ? 'action' : 'muted'}
        />
        {'colour' in row && (
          <Avatar name={row.name} colour={row.colour} size={32} />
        )}
        <Stack fill gap="none">
          <Text weight="medium">{row.name}</Text>
          {details.map((detail, line) => (
            <Text
              key={detail}
              variant="caption"
              colour="muted"
              numberOfLines={line ? undefined : 2}
            >
              {detail}
            </Text>
          ))}
        </Stack>
        <Badge {...availabilityOf(choice)} />
      </Touchable>
      {!!conflict && (
        <Box style={styles.conflict}>
          <Callout tone="danger" title="Not assigned" message={conflict} />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: target.main,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  conflict: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: 12,
  },
});
