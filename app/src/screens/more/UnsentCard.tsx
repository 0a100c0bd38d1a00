import { formatInstant } from '@vanbook/core/rules/zones';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import {
  askToConfirm,
  Badge,
  Button,
  Card,
  ProgressBar,
  Row,
  Text,
  toast,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import type { UnsentItem } from '../../projections/device/unsentItems';
import { copyText } from '../../services/clipboard';
import { photoUri } from '../../services/photoFiles';
import { shareFile } from '../../services/shareSheet';
import { useConnection } from '../../store/connection';
import { radius } from '../../theme';
import {
  applyAgain,
  discardEdit,
  discardUpload,
  uploadAgain,
} from '../../usecases/device/unsent';
import { editContent } from './editContent';
import { EDIT_TITLES } from './editTitles';

function WaitingPhoto({ id }: { id: string }): ReactElement {
  const [uri, setUri] = useState<string | null>(null);
  const progress = useConnection(state => state.photoProgress[id]);
  useEffect(() => void photoUri(id).then(setUri), [id]);
  return (
    <>
      {!!uri && (
        <Image
          role="img"
          accessibilityLabel="The photo"
          source={{ uri }}
          style={styles.photo}
        />
      )}
      {progress !== undefined && progress < 1 && (
        <ProgressBar label="Uploading" value={progress} />
      )}
    </>
  );
}

async function sharePhoto(id: string): Promise<void> {
  const uri = await photoUri(id);
  if (!uri) throw new Error('This photo’s file is no longer on this device.');
  await shareFile({ name: 'Photo.jpg', mimeType: 'image/jpeg', uri });
}

async function tryAgain({ edit, photo }: UnsentItem): Promise<void> {
  await (edit ? applyAgain(edit) : uploadAgain(photo));
  toast('Applied again.');
}

async function discard({ edit, photo }: UnsentItem): Promise<void> {
  const sure = await askToConfirm({
    title: `Discard this ${edit ? 'change' : 'photo'}?`,
    message: 'This device holds the only copy.',
    confirmLabel: 'Discard',
    danger: true,
  });
  if (sure) await (edit ? discardEdit(edit) : discardUpload(photo));
}

export function UnsentCard({ item }: { item: UnsentItem }): ReactElement {
  const business = useBusiness();
  const { edit, photo, reason, subject } = item;
  const title = edit ? EDIT_TITLES[edit.type] : 'Add a photo';
  const content = edit ? editContent(edit.args, business).join('\n') : '';

  async function copy(): Promise<void> {
    await copyText([title, subject, content].filter(Boolean).join('\n'));
    toast('Copied.');
  }

  const actions = (
    <>
      <Button
        variant="quiet"
        label="Apply again"
        onPress={() => tryAgain(item)}
      />
      {edit ? (
        <Button variant="quiet" label="Copy" onPress={copy} />
      ) : (
        <Button
          variant="quiet"
          label="Save a copy"
          onPress={() => sharePhoto(photo.id)}
        />
      )}
      <Button
        danger
        variant="quiet"
        label="Discard"
        onPress={() => discard(item)}
      />
    </>
  );

  return (
    <Card tone={reason ? 'danger' : 'info'} actions={!!reason && actions}>
      <Row spread>
        <Text variant="overline" colour="muted">
          {formatInstant(item.at, business.timezone, 'ddd D MMM, HH:mm')}
        </Text>
        {reason ? (
          <Badge tone="danger" label="Not saved" />
        ) : (
          <Badge tone="info" label="Waiting" />
        )}
      </Row>
      <Text variant="strong">{title}</Text>
      {!!subject && (
        <Text variant="small" colour="muted">
          {subject}
        </Text>
      )}
      {!!content && (
        <Text selectable colour="secondary">
          {content}
        </Text>
      )}
      {photo && <WaitingPhoto key={photo.id} id={photo.id} />}
      {!!reason && (
        <Text variant="small" weight="medium" tone="danger">
          {reason}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 128, height: 96, borderRadius: radius.md },
});
