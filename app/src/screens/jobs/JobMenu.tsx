import { STAGE_LABELS } from '@vanbook/core/records/labels';
import {
  hasReached,
  nextStage,
  previousStage,
} from '@vanbook/core/rules/stages';
import { useState, type ReactElement } from 'react';
import {
  markLostLabel,
  MarkLostSheet,
} from '../../components/jobs/MarkLostSheet';
import { useStageMove } from '../../components/jobs/useStageMove';
import { askToConfirm, OverflowMenu, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { JobDetail } from '../../projections/jobs/jobDetail';
import { edit, newId } from '../../usecases/edit';

export function JobMenu({ detail }: { detail: JobDetail }): ReactElement {
  const { job, deletable } = detail;
  const jobId = job.id;
  const navigation = useAppNavigation();
  const move = useStageMove();
  const [losing, setLosing] = useState(false);
  const onward = !job.lost && nextStage(job.stage);
  const back = !job.lost && previousStage(job.stage);
  const over = job.lost || hasReached(job, 'completed');
  const whyKept = over
    ? 'It has been invoiced. Void its invoice instead.'
    : `Its invoice was sent or took a payment. ${hasReached(job, 'confirmed') ? 'Cancel it' : 'Mark it lost'} instead.`;

  async function bookAgain(): Promise<void> {
    const id = newId();
    await edit('job.bookAgain', { id, jobId });
    navigation.push('Job', { jobId: id });
    toast('Copied to a new enquiry');
  }

  async function remove(): Promise<void> {
    const booked = job.stage === 'confirmed' && !job.lost;
    const sure = await askToConfirm({
      title: 'Delete this job?',
      message: `${booked ? 'The customer will not be told. ' : ''}Its quotes, notes, photos and queued messages go with it. This cannot be undone.`,
      confirmLabel: 'Delete job',
      cancelLabel: 'Keep it',
      danger: true,
      instead: booked && {
        icon: 'close-circle-outline',
        label: 'Cancel the job instead',
        onPress: () => setLosing(true),
      },
    });
    if (!sure) return;
    await edit('job.delete', { id: jobId });
    navigation.goBack();
    toast('Job deleted');
  }

  return (
    <>
      <OverflowMenu
        items={[
          onward && {
            icon: 'arrow-forward',
            label: `Move to ${STAGE_LABELS[onward]}`,
            onPress: () => move(job, onward),
          },
          back && {
            icon: 'arrow-back',
            label: `Move back to ${STAGE_LABELS[back]}`,
            onPress: () => move(job, back),
          },
          {
            icon: 'time-outline',
            label: 'History',
            onPress: () => navigation.navigate('JobHistory', { jobId }),
          },
          over && { icon: 'repeat', label: 'Book again', onPress: bookAgain },
          !over && {
            icon: 'close-circle-outline',
            label: markLostLabel(detail),
            danger: true,
            onPress: () => setLosing(true),
          },
          {
            icon: 'trash-outline',
            label: 'Delete job',
            danger: true,
            disabledReason: deletable ? undefined : whyKept,
            onPress: remove,
          },
        ]}
      />
      {losing && (
        <MarkLostSheet summary={detail} onClose={() => setLosing(false)} />
      )}
    </>
  );
}
