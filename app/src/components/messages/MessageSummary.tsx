import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../hooks/useBusiness';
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
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Row spread>
          <Text
            variant={named ? 'overline' : 'label'}
            colour={named ? 'muted' : 'text'}
            style={styles.title}
          >
            {titleOf(lead)}
            {!named && !!lead.memberId && ` to ${name}`}
          </Text>
          <Text figures variant="caption" colour="muted">
            {time}
          </Text>
        </Row>
        {named && (
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        )}
        {!!lead.body && (
          <Text variant="small" colour="secondary" numberOfLines={2}>
            {gistOf(lead)}
          </Text>
        )}
      </Stack>
      {lead.kind !== 'manual_log' && <ChannelBadges channels={channels} />}
      {[...errors].map(error => (
        <Text key={error} variant="small" colour="danger">
          {error}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
