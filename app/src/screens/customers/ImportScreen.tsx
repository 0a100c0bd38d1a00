import {
  hasNames,
  type ImportAnswer,
  type ImportChoices,
} from '@vanbook/core/protocol/imports';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Callout,
  counted,
  DetailPage,
  EmptyState,
  IconButton,
  messageOf,
  Page,
  ProgressBar,
  Section,
  Skeleton,
  Text,
} from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { customerCounts } from '../../projections/customers/customers';
import { pickSpreadsheet, type PickedFile } from '../../services/filePicker';
import { useConnection } from '../../store/connection';
import { space } from '../../theme';
import { importCustomers } from '../../usecases/customers/importCustomers';
import { read } from '../../usecases/edit';
import { ImportColumns } from './ImportColumns';
import { ImportCounts, ImportedRows, ImportProblems } from './ImportFindings';

interface Attempt {
  file?: PickedFile;
  answer?: ImportAnswer;
  waiting?: boolean;
  /** While importing, how many customers there were before. */
  countBefore?: number;
  failure?: string;
}

/** The server saves in chunks, and each reaches this device as it is saved, so the count here is the progress. */
function Progress({
  before,
  expected,
}: {
  before: number;
  expected: number;
}): ReactElement {
  const total = useProjection(customerCounts)?.total ?? before;
  const arrived = Math.max(0, Math.min(expected, total - before));
  return (
    <Section title="Importing">
      <Text figures variant="heading">
        {arrived} of {counted(expected, 'new customer')}
      </Text>
      <ProgressBar label="Customers imported" value={arrived / expected} />
      <Text variant="small" colour="muted">
        Your team can keep working meanwhile.
      </Text>
    </Section>
  );
}

export function ImportScreen({
  navigation,
}: ScreenProps<'ImportCustomers'>): ReactElement {
  const [{ file, answer, waiting, countBefore, failure }, setAttempt] =
    useState<Attempt>({});
  const offline =
    useConnection(state => state.status === 'offline') && 'Connect to import';
  const latest = useRef<Attempt>(undefined);

  async function send(
    attempt: Attempt & { file: PickedFile },
    choices: ImportChoices,
    dryRun = true,
  ): Promise<void> {
    latest.current = attempt;
    const before = dryRun ? undefined : (await read(customerCounts)).total;
    setAttempt({ ...attempt, waiting: true, countBefore: before });
    const outcome = await importCustomers(attempt.file, {
      ...choices,
      dryRun,
    }).then(
      fresh => ({ answer: fresh }),
      (error: unknown) => ({
        failure: dryRun
          ? messageOf(error)
          : `${messageOf(error)}\nSome rows may have been saved. Import again to finish: nobody is added twice.`,
      }),
    );
    if (latest.current === attempt) setAttempt({ ...attempt, ...outcome });
  }

  async function choose(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (picked) await send({ file: picked }, {});
  }

  const problem = !!failure && (
    <Callout tone="danger" title={file?.name} message={failure} />
  );
  if (!file || !answer) {
    return (
      <Page
        width="form"
        subtitle={waiting ? `Reading ${file?.name}…` : undefined}
      >
        {problem}
        {waiting ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="cloud-upload-outline"
            title="Bring your customer list"
            message="A CSV or Excel file of up to 50,000 rows: your own, or from Jobber, Xero or Google Contacts. You see a preview before anything is saved."
          >
            <Button
              icon="document-attach-outline"
              label="Choose a file"
              disabledReason={offline}
              onPress={choose}
              style={styles.choose}
            />
          </EmptyState>
        )}
      </Page>
    );
  }
  const { added, updated } = answer.counts;
  if (countBefore !== undefined) {
    return (
      <Page subtitle={file.name}>
        <Progress before={countBefore} expected={added} />
      </Page>
    );
  }

  const another = (
    <IconButton
      icon="document-attach-outline"
      colour="action"
      label="Choose another file"
      onPress={choose}
    />
  );
  if (!answer.dryRun) {
    return (
      <Page
        subtitle={file.name}
        actions={another}
        footer={
          <Button
            large
            label="See customers"
            onPress={() => navigation.popTo('Tabs', { screen: 'Customers' })}
          />
        }
      >
        <Callout
          tone="success"
          title="Import finished"
          message={`${counted(added, 'customer')} added${updated ? `, and ${updated} given new details` : ''}.`}
        />
        <ImportCounts answer={answer} />
        <ImportProblems answer={answer} />
      </Page>
    );
  }

  const named = hasNames(answer.columns);
  const choicesOf = ({ sheet, columns }: ImportAnswer): ImportChoices => ({
    sheet,
    columns: columns.map(({ use }) => use),
  });
  const nothingNew = named
    ? 'There is nothing new in this file'
    : 'Choose the column of names first';
  return (
    <DetailPage
      subtitle={file.name}
      actions={another}
      header={named && <ImportCounts answer={answer} />}
      side={
        <ImportColumns
          answer={answer}
          onSheet={sheet => send({ file, answer }, { sheet })}
          onColumns={columns =>
            send(
              { file, answer: { ...answer, columns } },
              choicesOf({ ...answer, columns }),
            )
          }
        />
      }
      footer={
        <>
          {problem}
          <Button
            large
            label={added ? `Import ${counted(added, 'customer')}` : 'Import'}
            busy={waiting}
            disabledReason={
              offline || (!waiting && added + updated === 0 && nothingNew)
            }
            onPress={() => send({ file, answer }, choicesOf(answer), false)}
          />
        </>
      }
    >
      <ImportProblems answer={answer} />
      <ImportedRows answer={answer} />
    </DetailPage>
  );
}

const styles = StyleSheet.create({ choose: { marginTop: space.md } });
