import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProjection } from '../../hooks/useProjection';
import { LOGGED_AT_FIRST, messageLog } from '../../projections/messages';
import { space } from '../../theme';
import { Box, Button, Section, Text, Touchable } from '../ui';
import { FailureActions } from './FailureActions';
import { LogContactSheet } from './LogContactSheet';
import { MessageSheet } from './MessageSheet';
import { MessageSummary } from './MessageSummary';
import { hasFailed } from './messageWords';

const PAGE_SIZE = 20;

interface MessageLogProps {
  customerId: string;
  jobId?: string;
}

/** All that has passed, or is due to pass, between the business and a customer: on one job, if that is given. */
export function MessageLog({
  customerId,
  jobId,
}: MessageLogProps): ReactElement {
  const [limit, setLimit] = useState(LOGGED_AT_FIRST);
  const [logging, setLogging] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const page = useProjection(messageLog, { customerId, jobId }, limit);
  const open = page?.entries.find(({ lead }) => lead.groupId === openId);
  return (
    <>
      <Section
        ruled
        title="Messages"
        action={{
          label: 'Log a call or reply',
          onPress: () => setLogging(true),
        }}
      >
        {page?.entries.length === 0 && (
          <Text colour="muted" style={styles.empty}>
            Emails, texts and logged calls appear here.
          </Text>
        )}
        {page?.entries.map(entry => (
          <Box key={entry.lead.groupId}>
            <Touchable
              style={styles.entry}
              onPress={() => setOpenId(entry.lead.groupId)}
            >
              <MessageSummary entry={entry} />
            </Touchable>
            {entry.channels.some(hasFailed) && (
              <Box style={styles.actions}>
                <FailureActions failed={entry.channels.filter(hasFailed)} />
              </Box>
            )}
          </Box>
        ))}
        {page?.more && (
          <Button
            variant="quiet"
            label="Show more messages"
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </Section>
      {open && (
        <MessageSheet entry={open} onClose={() => setOpenId(undefined)} />
      )}
      {logging && (
        <LogContactSheet
          customerId={customerId}
          jobId={jobId}
          onClose={() => setLogging(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.md, paddingBottom: space.md },
  entry: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
  actions: { paddingHorizontal: space.sm, marginTop: -space.sm },
});
