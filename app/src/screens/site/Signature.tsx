import { SIGNATURE_BOX } from '@vanbook/core/rules/signature';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/ui';
import { radius, space, themedStyles, useTheme } from '../../theme';

const { width, height } = SIGNATURE_BOX;

const inside = (value: number, most: number): number =>
  Math.round(Math.min(most, Math.max(0, value)) * 10) / 10;

const pointOf = ({ x, y }: { x: number; y: number }): string =>
  `${inside(x, width)} ${inside(y, height)}`;

/** It takes the touch from its very first movement, before the page can begin to scroll. */
function pen(
  onMove: (stroke: string) => void,
  onLift: (stroke: string) => void,
): PanGesture {
  let stroke = '';
  const draw = (path: string): void => {
    stroke = path;
    onMove(path);
  };
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(touch => draw(`M${pointOf(touch)}L${pointOf(touch)}`))
    .onUpdate(touch => draw(`${stroke}L${pointOf(touch)}`))
    .onFinalize(() => {
      onLift(stroke);
      draw('');
    });
}

function Ink({ path }: { path: string }): ReactElement {
  const { colours } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colours.text}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Signature({ path }: { path: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="The customer’s signature"
      style={[styles.box, styles.saved]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Ink path={path} />
      </Svg>
    </View>
  );
}

interface SignaturePadProps {
  path: string;
  /** Must keep its identity while a stroke is being drawn. */
  onStroke: (stroke: string) => void;
}

/**
 * A narrow screen shows the left part of the box at full height, which gives a finger more room than the whole box
 * shrunk. The `GestureHandlerRootView` must lie outside the page's scroll view.
 */
export function SignaturePad({
  path,
  onStroke,
}: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [stroke, setStroke] = useState('');
  const gesture = useMemo(() => pen(setStroke, onStroke), [onStroke]);
  const drawn = path + stroke;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label="Sign here"
        style={[styles.box, styles.pad]}
      >
        <View style={styles.line}>
          <Text variant="caption" colour="muted" selectable={false}>
            Sign here
          </Text>
        </View>
        <View style={styles.ink}>
          <Svg width="100%" height="100%">
            {!!drawn && <Ink path={drawn} />}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  box: {
    maxWidth: width,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.page,
    overflow: 'hidden',
  },
  pad: { height },
  saved: { aspectRatio: width / height },
  ink: { flex: 1, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colours.outline,
    pointerEvents: 'none',
  },
}));
