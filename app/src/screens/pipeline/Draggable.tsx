import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PanResponder, View } from 'react-native';

/** In the window. */
export interface Point {
  x: number;
  y: number;
}

interface DraggableProps<T> {
  item: T;
  onDrag: (item: T, point: Point) => void;
  /** With no point when the system took the gesture away. */
  onDrop: (item: T, point?: Point) => void;
  children: ReactNode;
}

/** Less than this is a tap, and an upward or downward move is a scroll. */
const SIDEWAYS_SLOP = 10;

export function Draggable<T>(props: DraggableProps<T>): ReactElement {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const [responder] = useState(() => {
    // A list recycles its rows, so a live change during the drag may give this one another item.
    let picked = props.item;
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(SIDEWAYS_SLOP, Math.abs(dy)),
      onPanResponderGrant: () => {
        picked = latest.current.item;
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { moveX, moveY }) =>
        latest.current.onDrag(picked, { x: moveX, y: moveY }),
      onPanResponderRelease: (_, { moveX, moveY }) =>
        latest.current.onDrop(picked, { x: moveX, y: moveY }),
      onPanResponderTerminate: () => latest.current.onDrop(picked),
    });
  });
  return <View {...responder.panHandlers}>{props.children}</View>;
}
