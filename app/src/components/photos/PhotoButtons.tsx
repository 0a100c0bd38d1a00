import { LIMITS } from '@vanbook/core/rules/limits';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { watchForeground } from '../../services/foreground';
import {
  isCameraDenied,
  openSystemSettings,
  pickPhotos,
  type PickedPhoto,
} from '../../services/photoPicker';
import { Button, Callout, counted, Row, Text, toast } from '../ui';

interface PhotoButtonsProps {
  /** How many more photos the job can take. */
  spare: number;
  onPicked: (photos: PickedPhoto[]) => unknown;
}

const LIMIT = `A job holds up to ${LIMITS.photosPerJob} photos.`;

export function PhotoButtons({
  spare,
  onPicked,
}: PhotoButtonsProps): ReactElement {
  const atComputer = useDesk() && Platform.OS === 'web';
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const check = (): void => void isCameraDenied().then(setDenied);
    check();
    return watchForeground(active => active && check());
  }, []);

  async function pick(from: 'camera' | 'library'): Promise<void> {
    const picked = await pickPhotos(from, spare);
    if ('cameraDenied' in picked) return setDenied(true);
    await onPicked(picked.photos);
    if (picked.leftOut)
      toast(
        `${counted(picked.leftOut, 'photo was', 'photos were')} left out. ${LIMIT}`,
        { tone: 'warning' },
      );
  }

  if (spare <= 0)
    return (
      <Text variant="small" colour="muted">
        {LIMIT} Delete one to make room.
      </Text>
    );
  return (
    <>
      {denied && (
        <Callout
          icon="camera-outline"
          title="Camera access is off"
          message="Allow it in Settings to take photos. You can still choose them from your library."
          actions={[{ label: 'Open Settings', onPress: openSystemSettings }]}
        />
      )}
      <Row wrap>
        {!denied && !atComputer && (
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Take photo"
            onPress={() => pick('camera')}
            style={styles.wide}
          />
        )}
        <Button
          variant="secondary"
          icon="images-outline"
          label={atComputer ? 'Add photo' : 'From library'}
          spokenLabel="Add photo from library"
          onPress={() => pick('library')}
          style={!atComputer && styles.wide}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
