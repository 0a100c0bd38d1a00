import type { Stage } from '@vanbook/core/records/jobs';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Callout,
  IconButton,
  ListPage,
  Skeleton,
} from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import {
  PAGE_SIZE,
  pipeline,
  type PipelineColumn,
} from '../../projections/jobs/pipeline';
import { AttentionButton } from '../attention/AttentionButton';
import { DeskBoard } from './DeskBoard';
import { PhoneBoard } from './PhoneBoard';

export function PipelineScreen({
  navigation,
  route,
}: ScreenProps<'Pipeline'>): ReactElement {
  const desk = useDesk();
  const [limits, setLimits] = useState<Partial<Record<Stage, number>>>({});
  const columns = useProjection(pipeline, limits);
  const newEnquiry = (): void => navigation.navigate('NewEnquiry');
  const find = {
    icon: 'search-outline',
    label: 'Find a job',
    onPress: () => navigation.navigate('FindJob'),
  } as const;

  function showMore({ stage, count, cards }: PipelineColumn): void {
    if (cards.length < count)
      setLimits(held => ({ ...held, [stage]: cards.length + 2 * PAGE_SIZE }));
  }

  return (
    <ListPage
      width="full"
      scroll={!columns}
      add={{ label: 'New enquiry', onPress: newEnquiry }}
      actions={
        <>
          {desk ? (
            <Button variant="secondary" {...find} />
          ) : (
            <IconButton {...find} />
          )}
          {columns && <AttentionButton />}
          <IconButton
            icon="archive-outline"
            label="Lost and cancelled"
            onPress={() => navigation.navigate('LostJobs')}
          />
        </>
      }
      toolbar={
        columns?.every(column => !column.count) && (
          <Callout
            tone="success"
            icon="call-outline"
            title="Every job starts as an enquiry"
            message="Take one down, send a quote, and follow it from here to payment."
            actions={[{ label: 'Take an enquiry', onPress: newEnquiry }]}
          />
        )
      }
    >
      {!columns && <Skeleton />}
      {columns && desk && (
        <DeskBoard columns={columns} onEndReached={showMore} />
      )}
      {columns && !desk && (
        <PhoneBoard
          columns={columns}
          stage={route.params?.stage}
          onEndReached={showMore}
        />
      )}
    </ListPage>
  );
}
