import { mayDeletePhoto } from '@vanbook/core/rules/crewRights';
import { formatInstant } from '@vanbook/core/rules/zones';
import { useCallback, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PhotoStage } from '../../components/photos/PhotoStage';
import { DamageBadge } from '../../components/site/DamageBadge';
import {
  askToConfirm,
  Badge,
  EmptyState,
  IconButton,
  Overlay,
  Row,
  Stack,
  Text,
  toast,
} from '../../components/ui';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useOnShow } from '../../hooks/useOnShow';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobNotes } from '../../projections/jobs/jobDetail';
import { jobPhotos, type JobPhoto } from '../../projections/site/photos';
import { space } from '../../theme';
import { DARK } from '../../theme/palettes';
import { CurrentTheme } from '../../theme/useTheme';
import { deletePhoto } from '../../usecases/site/photos';

function Caption({ photo }: { photo: JobPhoto }): ReactElement {
  const { timezone } = useBusiness();
  const me = useMe();
  const note = useProjection(jobNotes, photo.jobId)?.find(
    ({ id }) => id === photo.noteId,
  );
  const taken = [
    photo.waiting ? me.name : photo.authorName,
    formatInstant(photo.createdAt, timezone),
  ];
  return (
    <Stack gap="xs" align="center" style={styles.caption}>
      <Text variant="small" colour="secondary" align="center">
        {taken.filter(Boolean).join(' · ')}
      </Text>
      <Row>
        {photo.waiting && <Badge tone="warning" label="Waiting to upload" />}
        {note && <DamageBadge damage={note.damage} />}
      </Row>
      {note && (
        <Text variant="small" align="center" numberOfLines={2}>
          {note.body}
        </Text>
      )}
    </Stack>
  );
}

/** Dark in either theme, and over the side bar too. */
export function PhotoScreen({
  route,
  navigation,
}: ScreenProps<'Photo'>): ReactElement | null {
  const { jobId, photoId } = route.params;
  const me = useMe();
  const onShow = useOnShow();
  const album = useProjection(jobPhotos, jobId);
  const photos = album?.photos ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const previousId = photos[index - 1]?.id;
  const nextId = photos[index + 1]?.id;

  const show = useCallback(
    (id: string | undefined) => {
      if (id) navigation.setParams({ photoId: id });
    },
    [navigation],
  );
  const close = (): void =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace('Job', { jobId });

  async function remove({ id, waiting }: JobPhoto): Promise<void> {
    const sure = await askToConfirm({
      title: 'Delete this photo?',
      message: waiting
        ? 'This device holds the only copy.'
        : 'It is deleted for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!sure) return;
    await deletePhoto(id);
    if (photos.length > 1) show(nextId ?? previousId);
    else close();
    toast('Photo deleted');
  }

  if (!onShow) return null;
  return (
    <Overlay label="Photo" onClose={close}>
      <CurrentTheme value={DARK}>
        <StatusBar barStyle="light-content" />
        <SafeAreaView style={styles.ground}>
          <Row spread style={styles.bar}>
            <Row>
              <IconButton
                icon="close"
                label="Close"
                colour="text"
                onPress={close}
              />
              {photo && (
                <Text
                  role="heading"
                  aria-level={1}
                  aria-live="polite"
                  variant="strong"
                >
                  Photo {index + 1} of {photos.length}
                </Text>
              )}
            </Row>
            {photo && (photo.waiting || mayDeletePhoto(me, photo)) && (
              <IconButton
                icon="trash-outline"
                label="Delete photo"
                colour="text"
                onPress={() => remove(photo)}
              />
            )}
          </Row>
          {photo && (
            <>
              <Caption photo={photo} />
              <PhotoStage
                key={photo.id}
                photo={photo}
                previousId={previousId}
                nextId={nextId}
                onShow={show}
              />
            </>
          )}
          {album && !photo && (
            <EmptyState
              tone="neutral"
              icon="image-outline"
              title="This photo is not here"
              message="It has been deleted, or was not saved."
            />
          )}
        </SafeAreaView>
      </CurrentTheme>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: DARK.colours.page },
  bar: { padding: space.sm },
  caption: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
