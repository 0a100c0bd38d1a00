import { canBeWorked } from '@vanbook/core/rules/stages';
import { memo, useState, type ReactElement } from 'react';
import { JobBilling } from '../../components/billing/JobBilling';
import { AssignCrewSheet } from '../../components/crew/AssignCrewSheet';
import { WorkButton } from '../../components/jobs/WorkButton';
import { MessageLog } from '../../components/messages/MessageLog';
import { JobPhotos } from '../../components/photos/JobPhotos';
import { JobSiteWork } from '../../components/site/JobSiteWork';
import { RunningTime } from '../../components/site/RunningTime';
import { TruckWarning } from '../../components/site/TruckWarning';
import { NotHere } from '../../components/states/NotHere';
import { Button, DetailPage, OutOfSight } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobDetail, type JobDetail } from '../../projections/jobs/jobDetail';
import { readSectionsAhead } from '../../projections/jobs/jobSections';
import { JobCrew } from './JobCrew';
import { JobCustomer, JobInstructions, JobPlaces } from './JobFacts';
import { JobHeader } from './JobHeader';
import { JobMenu } from './JobMenu';
import { JobNotes } from './JobNotes';
import { TellCustomer } from './TellCustomer';
import { useNextStep } from './useNextStep';
import { WhichQuoteSheet } from './WhichQuoteSheet';

/** Instructions come first, and the one button is Start or Complete. */
function CrewView({ detail }: { detail: JobDetail }): ReactElement {
  const { job } = detail;
  const navigation = useAppNavigation();
  return (
    <DetailPage
      actions={
        <Button
          variant="quiet"
          icon="time-outline"
          label="History"
          onPress={() => navigation.navigate('JobHistory', { jobId: job.id })}
        />
      }
      header={
        <>
          <JobHeader detail={detail} />
          <TruckWarning jobId={job.id} />
        </>
      }
      footer={
        canBeWorked(job) && (
          <>
            <RunningTime jobId={job.id} />
            <WorkButton job={job} />
          </>
        )
      }
      side={
        <OutOfSight>
          <JobNotes jobId={job.id} />
          <JobPhotos jobId={job.id} />
          <JobCrew detail={detail} />
          <JobBilling jobId={job.id} />
        </OutOfSight>
      }
    >
      <JobInstructions detail={detail} />
      <JobPlaces detail={detail} />
      <JobSiteWork jobId={job.id} />
      <JobCustomer detail={detail} />
    </DetailPage>
  );
}

type Booking = 'people' | 'vehicles';

interface OfficePageProps {
  detail: JobDetail;
  onAssign: (first: Booking) => void;
}

function OfficePage({ detail, onAssign }: OfficePageProps): ReactElement {
  const { job } = detail;
  const desk = useDesk();
  const assign = (): void => onAssign('people');
  const nextStep = useNextStep(detail, assign);
  // An enquiry's notes hold what was asked for. They keep their place while the screen is open, as one may be half typed.
  const [enquiring] = useState(job.stage === 'enquiry');
  const arrangements = (
    <>
      <JobCrew detail={detail} onAssign={assign} />
      <JobBilling jobId={job.id} />
      <JobSiteWork jobId={job.id} />
    </>
  );
  return (
    <DetailPage
      actions={<JobMenu detail={detail} />}
      header={
        <>
          <JobHeader detail={detail} onAssign={assign} />
          <TellCustomer job={job} customer={detail.customer} />
          <TruckWarning jobId={job.id} onChange={() => onAssign('vehicles')} />
        </>
      }
      footer={
        nextStep ? (
          <Button large {...nextStep} />
        ) : (
          canBeWorked(job) && <WorkButton job={job} />
        )
      }
      side={
        <OutOfSight>
          {desk && arrangements}
          <MessageLog customerId={job.customerId} jobId={job.id} />
        </OutOfSight>
      }
    >
      <JobCustomer editable detail={detail} />
      {enquiring && <JobNotes jobId={job.id} />}
      <JobPlaces editable detail={detail} />
      <OutOfSight>
        {!desk && arrangements}
        <JobInstructions editable detail={detail} />
        {!enquiring && <JobNotes jobId={job.id} />}
        <JobPhotos jobId={job.id} />
      </OutOfSight>
    </DetailPage>
  );
}

/** It is left alone while the sheet opens and closes. */
const StillOfficePage = memo(OfficePage);

function OfficeView({ detail }: { detail: JobDetail }): ReactElement {
  const [assigning, setAssigning] = useState<Booking>();
  return (
    <>
      <StillOfficePage detail={detail} onAssign={setAssigning} />
      {assigning && (
        <AssignCrewSheet
          jobId={detail.job.id}
          vehiclesFirst={assigning === 'vehicles'}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </>
  );
}

export function JobScreen({
  route,
  navigation,
}: ScreenProps<'Job'>): ReactElement {
  const detail = useProjection(jobDetail, route.params.jobId);
  useProjection(readSectionsAhead, route.params.jobId);
  const isCrew = useMe().role === 'crew';
  if (!detail) return <NotHere noun="job" found={detail} />;
  if (isCrew) return <CrewView detail={detail} />;
  return (
    <>
      <OfficeView detail={detail} />
      {route.params.ask === 'whichQuote' && (
        <WhichQuoteSheet
          job={detail.job}
          onClose={() => navigation.setParams({ ask: undefined })}
        />
      )}
    </>
  );
}
