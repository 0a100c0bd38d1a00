import { accountingDayPattern } from '@vanbook/core/exports/accountingTables';
import type { ExportFormat } from '@vanbook/core/exports/exportTable';
import { monthOf } from '@vanbook/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { periodSchema } from '../../components/calendar/PeriodFields';
import { Field, optionsOf, Select, Switch } from '../../components/forms';
import {
  Button,
  Callout,
  counted,
  FactRow,
  Page,
  ProgressBar,
  Section,
  Segmented,
  toast,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';
import {
  ALL_TIME,
  DATA_SET_LABELS,
  STILL_ARRIVING,
  type DataSet,
} from '../../projections/reports/exportFiles';
import { useConnection } from '../../store/connection';
import { shareExport } from '../../usecases/documents/shareExport';
import { ExportPeriod } from './ExportPeriod';

const DATA_SETS = optionsOf(DATA_SET_LABELS);
const FORMATS = optionsOf<ExportFormat>({ csv: 'CSV', pdf: 'PDF' });

const SALES =
  'Invoices issued in the period. Drafts and void ones are left out.';
const PERIOD_HINTS: Partial<Record<DataSet, string>> = {
  customers: 'Those who were added, or had a job, in the period.',
  jobs: 'A job with no date goes by the day of its enquiry.',
  invoices: 'Invoices go by their date, and payments by the day paid.',
  hours: 'Jobs go by the day on which they were completed.',
  xero: SALES,
  quickbooks: SALES,
};

function ExportChoices({
  route,
  navigation,
}: ScreenProps<'Export'>): ReactElement {
  const business = useBusiness();
  const today = useToday();
  const { status, historyProgress } = useConnection();
  const [dataSet, setDataSet] = useState(
    DATA_SETS.find(({ value }) => value === route.params?.dataSet)?.value ??
      'customers',
  );
  const [chosenFormat, setFormat] = useState<ExportFormat>('csv');
  const [taxColumns, setTaxColumns] = useState(false);
  // A customer list is whole until it is narrowed here, whatever period Reports was showing.
  const customersPeriod = useState(ALL_TIME);
  const workPeriod = useState(
    periodSchema.safeParse(route.params).data ?? monthOf(today),
  );
  const [period, setPeriod] =
    dataSet === 'customers' ? customersPeriod : workPeriod;
  const forAccounts = dataSet === 'xero' || dataSet === 'quickbooks';
  const format = forAccounts ? 'csv' : chosenFormat;

  async function share(): Promise<void> {
    const rows = await shareExport({ dataSet, format, period, taxColumns });
    if (rows) toast(`The file has ${counted(rows, 'row')}`);
    else
      toast('The file is empty: nothing falls in that period', {
        tone: 'warning',
      });
  }

  return (
    <Page
      width="form"
      footer={
        <Button
          large
          icon="share-outline"
          label={`Export ${format.toUpperCase()}`}
          disabled={historyProgress !== undefined}
          onPress={share}
        />
      }
    >
      {historyProgress !== undefined && (
        <Callout message={STILL_ARRIVING}>
          <ProgressBar
            label="Older records"
            value={historyProgress}
            tone="info"
          />
        </Callout>
      )}
      {historyProgress === undefined && status !== 'online' && (
        <Callout message="The file will hold what this device had when it last synced, with your own changes since." />
      )}
      <Select
        label="What to export"
        options={DATA_SETS}
        value={dataSet}
        onChange={setDataSet}
      />
      <ExportPeriod
        key={dataSet}
        period={period}
        onChange={setPeriod}
        hint={PERIOD_HINTS[dataSet]}
      />
      {forAccounts ? (
        <Section
          title="For your accounts"
          action={{
            label: 'Change',
            onPress: () => navigation.navigate('Accounting'),
          }}
        >
          {dataSet === 'xero' && (
            <FactRow
              icon="book-outline"
              label="Sales account code"
              value={business.accountCode}
            />
          )}
          {dataSet === 'quickbooks' && (
            <Switch
              label="QuickBooks tracks my tax"
              hint={
                taxColumns
                  ? 'Each line has its tax code and tax.'
                  : 'While this is off, an invoice’s tax is a line of its own.'
              }
              value={taxColumns}
              onChange={setTaxColumns}
            />
          )}
          {(dataSet === 'xero' || taxColumns) && (
            <FactRow
              icon="pricetags-outline"
              label="Tax names"
              value={[business.taxedTaxType, business.untaxedTaxType]
                .filter(Boolean)
                .join('\n')}
            />
          )}
          <FactRow
            icon="help-circle-outline"
            label="If the import asks"
            value={`Prices exclude tax, and dates are ${accountingDayPattern(business.country)}.`}
          />
        </Section>
      ) : (
        <Field
          label="Format"
          hint={
            format === 'csv'
              ? 'Every detail, for a spreadsheet.'
              : 'The main columns, to read or print.'
          }
        >
          <Segmented
            label="Format"
            options={FORMATS}
            value={format}
            onChange={setFormat}
          />
        </Field>
      )}
    </Page>
  );
}

export function ExportScreen(props: ScreenProps<'Export'>): ReactElement {
  return <ExportChoices key={JSON.stringify(props.route.params)} {...props} />;
}
