import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { JobPhoto } from '../../projections/site/photos';
import type { PickedPhoto } from '../../services/photoPicker';
import { useConnection } from '../../store/connection';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { Badge, Box, Icon, ProgressBar, Text, Touchable } from '../ui';
import { usePhotoFile } from './usePhotoFile';

interface TileProps {
  label: string;
  uri?: string;
  /** Lies over the foot of the picture. */
  mark?: ReactNode;
  onPress: () => void;
  /** Stands in for the picture. */
  children?: ReactNode;
}

function Tile({
  label,
  uri,
  mark,
  onPress,
  children,
}: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.cell}>
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        {uri ? (
          <Image
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          children
        )}
      </Touchable>
      {!!mark && <Box style={styles.mark}>{mark}</Box>}
    </Box>
  );
}

function UploadMark({ id }: { id: string }): ReactElement {
  const progress = useConnection(state =>
    state.status === 'online' ? state.photoProgress[id] : undefined,
  );
  if (progress === undefined) return <Badge tone="warning" label="Waiting" />;
  return (
    <>
      <Badge
        tone="info"
        icon="cloud-upload-outline"
        label={`${Math.round(progress * 100)}%`}
      />
      <ProgressBar label="Uploading" tone="info" value={progress} />
    </>
  );
}

function Thumbnail({
  photo: { id, jobId, waiting },
  label,
}: {
  photo: JobPhoto;
  label: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const { uri, problem } = usePhotoFile(id);
  return (
    <Tile
      label={problem ? `${label}: Not downloaded` : label}
      uri={uri}
      mark={waiting && <UploadMark id={id} />}
      onPress={() => navigation.navigate('Photo', { jobId, photoId: id })}
    >
      {problem ? (
        <>
          <Icon name="cloud-offline-outline" size={22} />
          <Text variant="caption" colour="secondary" align="center">
            Not downloaded
          </Text>
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colours.muted} />
      )}
    </Tile>
  );
}

export function PhotoGrid({
  photos,
}: {
  photos: readonly JobPhoto[];
}): ReactElement | null {
  const styles = useStyles();
  if (!photos.length) return null;
  return (
    <Box style={styles.grid}>
      {photos.map((photo, index) => (
        <Thumbnail key={photo.id} photo={photo} label={`Photo ${index + 1}`} />
      ))}
    </Box>
  );
}

/** Photos in a form that has not been saved yet. A tap takes one out. */
export function PickedPhotos({
  photos,
  onChange,
}: {
  photos: readonly PickedPhoto[];
  onChange: (photos: PickedPhoto[]) => void;
}): ReactElement | null {
  const styles = useStyles();
  if (!photos.length) return null;
  return (
    <Box style={styles.grid}>
      {photos.map((photo, index) => (
        <Tile
          key={photo.uri}
          label={`Remove photo ${index + 1}`}
          uri={photo.uri}
          mark={<Badge icon="close" label="Remove" />}
          onPress={() => onChange(photos.filter(other => other !== photo))}
        />
      ))}
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 150, padding: space.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.field,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    gap: space.xs,
    pointerEvents: 'none',
  },
}));
