import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useToday } from '../../hooks/useNow';
import type { MessageEntry } from '../../projections/messages';
import { Row, Stack, Text } from '../ui';
import { ChannelBadges } from './ChannelBadges';
import { gistOf, hasFailed, timeOf, titleOf } from './messageWords';

interface MessageSummaryProps {
  entry: MessageEntry;
  /** Leads with whom it is for, in a list of many people's messages. */
  named?: boolean;
}

export function MessageSummary({
  entry: { lead, channels, name },
  named,
}: MessageSummaryProps): ReactElement {
  const time = timeOf(lead, useToday(), useBusiness().timezone);
  const errors = new Set(channels.filter(hasFailed).map(({ error }) => error));
  const desk = useDesk();
  const title = (
    <Text
      variant={named ? 'overline' : 'label'}
      colour={named ? 'muted' : 'text'}
      style={styles.title}
    >
      {titleOf(lead)}
      {!named && !!lead.memberId && ` to ${name}`}
    </Text>
  );
  const when = (
    <Text figures variant="caption" colour="muted" style={styles.when}>
      {time}
    </Text>
  );
  const whom = named && (
    <Text variant="strong" numberOfLines={2}>
      {name}
    </Text>
  );
  const gist = !!lead.body && (
    <Text variant="small" colour="secondary" numberOfLines={2}>
      {gistOf(lead)}
    </Text>
  );
  const badges = lead.kind !== 'manual_log' && (
    <ChannelBadges channels={channels} />
  );
  const reasons = [...errors].map(error => (
    <Text key={error} variant="small" colour="danger">
      {error}
    </Text>
  ));
  return named && desk ? (
    <Row gap="lg">
      <Stack fill gap="xs">
        {title}
        {whom}
      </Stack>
      <Stack gap="xs" style={styles.words}>
        {gist}
        {reasons}
      </Stack>
      <Stack gap="xs" style={styles.progress}>
        {when}
        {badges}
      </Stack>
    </Row>
  ) : (
    <Stack gap="sm">
      <Stack gap="xs">
        <Row spread>
          {title}
          {when}
        </Row>
        {whom}
        {gist}
      </Stack>
      {badges}
      {reasons}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, minWidth: 0 },
  when: { flexShrink: 0 },
  words: { flex: 2, minWidth: 0 },
  progress: { width: '28%' },
});
