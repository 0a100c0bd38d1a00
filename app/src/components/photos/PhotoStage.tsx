import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import type { JobPhoto } from '../../projections/site/photos';
import { space, useTheme } from '../../theme';
import { EmptyState, IconButton, Row } from '../ui';
import { useKeys } from './useKeys';
import { usePhotoFile } from './usePhotoFile';
import { Zoom } from './Zoom';

interface PhotoStageProps {
  photo: JobPhoto;
  previousId?: string;
  nextId?: string;
  onShow: (photoId: string | undefined) => void;
}

const ZOOM_STEP = 1.6;

/** One photo at full size, with the ways to zoom it and to leave it for its neighbours. Key it by the photo. */
export function PhotoStage({
  photo,
  previousId,
  nextId,
  onShow,
}: PhotoStageProps): ReactElement {
  const { colours } = useTheme();
  const { uri, problem } = usePhotoFile(photo.id);
  const [zoom] = useState(() => new Zoom(photo));
  const gestures = useMemo(
    () => zoom.gestures(step => onShow(step > 0 ? nextId : previousId)),
    [zoom, onShow, nextId, previousId],
  );
  const back = (): void => onShow(previousId);
  const onward = (): void => onShow(nextId);
  const zoomIn = (): void => zoom.by(ZOOM_STEP);
  const zoomOut = (): void => zoom.by(1 / ZOOM_STEP);
  useKeys({
    ArrowLeft: back,
    ArrowRight: onward,
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
  });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={event => zoom.fitTo(event.nativeEvent.layout)}
          style={styles.frame}
        >
          {!!uri && (
            <Animated.Image
              role="img"
              accessibilityLabel="The photo"
              source={{ uri }}
              resizeMode="contain"
              style={[
                StyleSheet.absoluteFill,
                {
                  transform: [
                    ...zoom.offset.getTranslateTransform(),
                    { scale: zoom.scale },
                  ],
                },
              ]}
            />
          )}
          {!!problem && (
            <EmptyState
              tone="neutral"
              icon="cloud-offline-outline"
              title="This photo is not on this device"
              message={problem}
            />
          )}
          {!uri && !problem && (
            <ActivityIndicator aria-label="Loading" color={colours.muted} />
          )}
        </View>
      </GestureDetector>
      <Row gap="lg" style={styles.controls}>
        <IconButton
          filled
          icon="chevron-back"
          label="Previous photo"
          disabled={!previousId}
          onPress={back}
        />
        <IconButton
          icon="remove-circle-outline"
          label="Zoom out"
          disabled={!uri}
          onPress={zoomOut}
        />
        <IconButton
          icon="add-circle-outline"
          label="Zoom in"
          disabled={!uri}
          onPress={zoomIn}
        />
        <IconButton
          filled
          icon="chevron-forward"
          label="Next photo"
          disabled={!nextId}
          onPress={onward}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  controls: { justifyContent: 'center', padding: space.md },
});
