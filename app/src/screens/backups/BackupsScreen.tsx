import type { ReactElement } from 'react';
import { Button, EmptyState, Page, Section, Text } from '../../components/ui';
import { useMe } from '../../hooks/useBusiness';
import { useOnline } from '../../hooks/useOnline';
import { useProjection } from '../../hooks/useProjection';
import { rescuedCounts } from '../../projections/device/rescued';
import { downloadEverything } from '../../usecases/server/backups';
import { BackupStanding } from './BackupStanding';
import { KeyReminder } from './KeyReminder';
import { RescuedRecords } from './RescuedRecords';

function OwnCopy(): ReactElement {
  const online = useOnline();
  return (
    <Section title="Your own copy">
      <Text variant="small" colour="muted">
        One zip file with every customer, job, quote, invoice, message and
        photo. It is not encrypted, so keep it somewhere safe.
      </Text>
      <Button
        label="Download everything"
        icon="download-outline"
        disabledReason={online ? undefined : 'Needs a connection'}
        onPress={downloadEverything}
      />
    </Section>
  );
}

/** Office staff see only what their device has kept after a restore. */
export function BackupsScreen(): ReactElement {
  const isOwner = useMe().role === 'owner';
  const counts = useProjection(rescuedCounts);
  const anyRescued = counts && Object.keys(counts).length > 0;
  return (
    <Page width="form">
      {anyRescued && <RescuedRecords counts={counts} />}
      {isOwner && (
        <>
          <BackupStanding />
          <KeyReminder />
          <OwnCopy />
        </>
      )}
      {!isOwner && anyRescued === false && (
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing to recover"
          message="The owner looks after backups. If the server is ever restored from one, any newer records on this device will be kept here."
        />
      )}
    </Page>
  );
}
