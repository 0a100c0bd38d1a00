import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useId, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, radius, space, themedStyles, widths } from '../../theme';
import type { DialogProps } from './Dialog';
import { Box } from './elements';
import { Leaving } from './Leaving';
import { Backdrop, Panel } from './Panel';

const GRIP_HEIGHT = 20;
const SLIDE = { duration: MOTION_MS };

function Grip(): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.grip}>
      <Box style={styles.gripBar} />
    </Box>
  );
}

export function SlidingPanel({ tall, ...panel }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  // The overlay shrinks when the keyboard opens, so any field can be used inside.
  const [room, setRoom] = useState(screen.height);
  const maxHeight = room - insets.top - GRIP_HEIGHT - space.lg;

  // Its owner may keep it open, to ask about unsaved typing.
  function draggedShut(): void {
    sheet.current?.expand();
    panel.onClose();
  }

  return (
    <GestureHandlerRootView
      id={`sheet${useId()}`}
      style={styles.fill}
      onLayout={event => setRoom(event.nativeEvent.layout.height)}
    >
      <Leaving by="fading" style={StyleSheet.absoluteFill}>
        <Backdrop onPress={panel.onClose} />
      </Leaving>
      <Leaving by="sliding" style={styles.slider}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enablePanDownToClose
          enableOverDrag={false}
          enableContentPanningGesture={false}
          handleComponent={Grip}
          backgroundComponent={null}
          onClose={draggedShut}
          style={[
            styles.sheet,
            { marginHorizontal: Math.max(0, (screen.width - widths.form) / 2) },
          ]}
        >
          <BottomSheetView>
            <Box
              style={[
                { maxHeight, paddingBottom: insets.bottom },
                tall && { height: maxHeight },
              ]}
            >
              <Panel {...panel} />
            </Box>
          </BottomSheetView>
        </BottomSheet>
      </Leaving>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  slider: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colours.raised,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  gripBar: {
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colours.outline,
  },
}));
