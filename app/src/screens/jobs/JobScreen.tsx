import { useState, type ReactElement } from 'react';
import { JobBilling } from '../../components/billing/JobBilling';
import { AssignCrewSheet } from '../../components/crew/AssignCrewSheet';
import { JobGone } from '../../components/jobs/JobGone';
import { canBeWorked, WorkButton } from '../../components/jobs/WorkButton';
import { MessageLog } from '../../components/messages/MessageLog';
import { Button, DetailPage } from '../../components/ui';
import { useMe } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobDetail, type JobDetail } from '../../projections/jobDetail';
import { JobCrew } from './JobCrew';
import { JobCustomer, JobInstructions, JobPlaces } from './JobFacts';
import { JobHeader } from './JobHeader';
import { JobMenu } from './JobMenu';
import { JobNotes } from './JobNotes';
import { useNextStep } from './useNextStep';

/** Instructions come first, and the one button is Start or Complete. */
function CrewView({ detail }: { detail: JobDetail }): ReactElement {
  const { job } = detail;
  return (
    <DetailPage
      header={<JobHeader detail={detail} />}
      footer={canBeWorked(job) && <WorkButton job={job} />}
      side={
        <>
          <JobNotes jobId={job.id} />
          <JobCrew detail={detail} />
          <JobBilling jobId={job.id} />
        </>
      }
    >
      <JobInstructions detail={detail} />
      <JobPlaces detail={detail} />
      <JobCustomer detail={detail} />
    </DetailPage>
  );
}

function OfficeView({ detail }: { detail: JobDetail }): ReactElement {
  const { job } = detail;
  const desk = useDesk();
  const [assigning, setAssigning] = useState(false);
  const assign = (): void => setAssigning(true);
  const nextStep = useNextStep(detail, assign);
  const arrangements = (
    <>
      <JobCrew detail={detail} onAssign={assign} />
      <JobBilling jobId={job.id} />
    </>
  );
  return (
    <DetailPage
      actions={<JobMenu detail={detail} />}
      header={<JobHeader detail={detail} onAssign={assign} />}
      footer={
        nextStep ? (
          <Button large {...nextStep} />
        ) : (
          canBeWorked(job) && <WorkButton job={job} />
        )
      }
      side={
        <>
          {desk && arrangements}
          <MessageLog customerId={job.customerId} jobId={job.id} />
        </>
      }
    >
      <JobCustomer editable detail={detail} />
      <JobPlaces editable detail={detail} />
      {!desk && arrangements}
      <JobInstructions editable detail={detail} />
      <JobNotes jobId={job.id} />
      {assigning && (
        <AssignCrewSheet jobId={job.id} onClose={() => setAssigning(false)} />
      )}
    </DetailPage>
  );
}

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const detail = useProjection(jobDetail, route.params.jobId);
  const isCrew = useMe().role === 'crew';
  if (!detail) return <JobGone found={detail} />;
  return isCrew ? <CrewView detail={detail} /> : <OfficeView detail={detail} />;
}
