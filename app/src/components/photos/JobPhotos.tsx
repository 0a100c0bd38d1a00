import { LIMITS } from '@vanbook/core/rules/limits';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProjection } from '../../hooks/useProjection';
import { jobPhotos } from '../../projections/site/photos';
import { addPhotos } from '../../usecases/site/photos';
import { Callout, counted, Section, Stack, Text } from '../ui';
import { PhotoButtons } from './PhotoButtons';
import { PhotoGrid } from './PhotoGrid';

export function JobPhotos({ jobId }: { jobId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const album = useProjection(jobPhotos, jobId);
  if (!album) return null;
  const { photos, spare, notSaved } = album;
  return (
    <Section title="Photos">
      {notSaved > 0 && (
        <Callout
          tone="danger"
          title={`${counted(notSaved, 'photo was', 'photos were')} not saved`}
          message="This device holds the only copy."
          actions={[
            { label: 'See why', onPress: () => navigation.navigate('Unsent') },
          ]}
        />
      )}
      <PhotoButtons
        spare={spare}
        onPicked={picked => addPhotos(jobId, picked)}
      />
      {photos.length > 0 && (
        <Stack gap="sm">
          <PhotoGrid photos={photos} />
          <Text variant="caption" colour="muted">
            {photos.length} of {LIMITS.photosPerJob} photos
          </Text>
        </Stack>
      )}
    </Section>
  );
}
