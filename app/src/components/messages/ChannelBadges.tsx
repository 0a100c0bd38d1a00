import type { Message } from '@vanbook/core/records/messages';
import type { ReactElement } from 'react';
import { Badge, Row } from '../ui';
import { CHANNEL_WORDS, progressOf } from './messageWords';

/** How far each of a message's channels has got. */
export function ChannelBadges({
  channels,
}: {
  channels: readonly Message[];
}): ReactElement {
  return (
    <Row wrap gap="xs">
      {channels.map(message => {
        const { label, icon } = CHANNEL_WORDS[message.channel];
        const { word, tone } = progressOf(message);
        return (
          <Badge
            key={message.id}
            icon={icon}
            tone={tone}
            label={`${label} ${word}`}
          />
        );
      })}
    </Row>
  );
}
