import type { Period } from '@vanbook/core/rules/calendar';
import { formatPeriod, type ReportFigures } from '@vanbook/core/rules/reports';
import { memo, type ReactElement } from 'react';
import { WholeHistory } from '../../components/states/WholeHistory';
import {
  Button,
  OutOfSight,
  Page,
  Skeleton,
  Split,
  Stack,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { useRemembered } from '../../hooks/useRemembered';
import type { ScreenProps } from '../../navigation/routes';
import { reportFigures } from '../../projections/reports/reports';
import { periodChoiceSchema, periodOf, PeriodPicker } from './PeriodPicker';
import {
  ConversionCard,
  Headlines,
  MembersCard,
  RevenueCard,
  StagesCard,
} from './ReportCards';

/** They are left alone while another period is being read. */
const Cards = memo(({ report }: { report: ReportFigures }): ReactElement => {
  const Halves = useDesk() ? Split : Stack;
  return (
    <>
      <Headlines report={report} />
      <Halves>
        <Stack>
          <RevenueCard report={report} />
          <OutOfSight>
            <StagesCard report={report} />
          </OutOfSight>
        </Stack>
        <Stack>
          <OutOfSight>
            <ConversionCard report={report} />
            <MembersCard report={report} />
          </OutOfSight>
        </Stack>
      </Halves>
    </>
  );
});

function Figures({ period }: { period: Period }): ReactElement {
  const report = useProjection(reportFigures, {
    period,
    zone: useBusiness().timezone,
    today: useToday(),
  });
  return report ? <Cards report={report} /> : <Skeleton />;
}

export function ReportsScreen({
  navigation,
}: ScreenProps<'Reports'>): ReactElement {
  const today = useToday();
  const [choice, choose] = useRemembered(
    'reportPeriod',
    periodChoiceSchema,
    'month',
  );
  if (!choice) return <Page width="detail" />;
  const period = periodOf(choice, today);
  return (
    <Page
      width="detail"
      subtitle={formatPeriod(period)}
      actions={
        <Button
          variant="quiet"
          icon="share-outline"
          label="Export"
          onPress={() =>
            navigation.navigate('Export', { dataSet: 'summary', ...period })
          }
        />
      }
    >
      <PeriodPicker choice={choice} onChange={choose} />
      <WholeHistory>
        <Figures period={period} />
      </WholeHistory>
    </Page>
  );
}
