import { groupedBy } from '@vanbook/core/rules/grouping';
import { oldestFirst } from '@vanbook/core/rules/ordering';
import type { ReactElement } from 'react';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { DamageBadge } from '../../components/site/DamageBadge';
import { Badge, Row, Section, Stack, Text } from '../../components/ui';
import { useMoment } from '../../hooks/useDates';
import { useProjection } from '../../hooks/useProjection';
import { jobNotes } from '../../projections/jobs/jobDetail';
import { jobPhotos } from '../../projections/site/photos';
import { NoteDamageButton } from './NoteDamage';

export function DamageNotes({
  jobId,
  signedAt,
}: {
  jobId: string;
  signedAt?: string;
}): ReactElement {
  const when = useMoment();
  const notes = useProjection(jobNotes, jobId)?.filter(note => note.damage);
  const photosOf = groupedBy(
    useProjection(jobPhotos, jobId)?.photos ?? [],
    'noteId',
  );
  return (
    <Section title="Damage">
      {notes?.length === 0 && <Text colour="muted">No damage noted.</Text>}
      {oldestFirst(notes ?? []).map(note => (
        <Stack key={note.id} gap="sm">
          <Row wrap>
            <DamageBadge damage={note.damage} />
            {!!signedAt && note.createdAt > signedAt && (
              <Badge label="Noted after signing" />
            )}
            <Text variant="caption" colour="muted">
              {when(note.createdAt)}
            </Text>
          </Row>
          <Text selectable>{note.body}</Text>
          <PhotoGrid photos={photosOf(note.id)} />
        </Stack>
      ))}
      <NoteDamageButton jobId={jobId} />
    </Section>
  );
}
