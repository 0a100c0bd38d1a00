import type { ReactElement } from 'react';
import {
  Callout,
  counted,
  ErrorState,
  FactRow,
  Section,
  Skeleton,
  Text,
} from '../../components/ui';
import { useMoment } from '../../hooks/useDates';
import { useFetched } from '../../hooks/useFetched';
import { useNow } from '../../hooks/useNow';
import { askBackupStatus } from '../../usecases/server/backups';

export function BackupStanding(): ReactElement {
  const now = useNow();
  const when = useMoment();
  const { answer, error, reload } = useFetched(askBackupStatus);
  if (!answer)
    return error ? (
      <ErrorState error={error} onRetry={reload} />
    ) : (
      <Skeleton cards={1} />
    );

  const { lastGoodAt, lostPhotos, nextAt, failure } = answer;
  return (
    <>
      {failure && (
        <Callout
          tone="danger"
          title="The last backup failed"
          message={`${failure.message} Last tried: ${when(failure.at)}. Tell whoever runs the server.`}
        />
      )}
      {lostPhotos > 0 && (
        <Callout
          tone="warning"
          title={`The last backup lacks ${counted(lostPhotos, 'photo')}`}
          message="The server could not read every photo’s file. If this is still here tomorrow, tell whoever runs the server."
        />
      )}
      <Section title="Daily backup">
        <FactRow
          icon="shield-checkmark-outline"
          label="Last good backup"
          value={lastGoodAt && when(lastGoodAt)}
          placeholder="None yet"
        />
        <FactRow
          icon="time-outline"
          label="Next backup"
          value={nextAt > now ? when(nextAt) : 'Due now'}
        />
        <Text variant="small" colour="muted">
          The server encrypts a copy of every record and photo, then reads it
          back to check it. It keeps older backups for a year.
        </Text>
      </Section>
    </>
  );
}
