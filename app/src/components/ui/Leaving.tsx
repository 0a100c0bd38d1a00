import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeOut, SlideOutDown } from 'react-native-reanimated';
import { MOTION_MS } from '../../theme';

const EXITS = {
  fading: FadeOut.duration(MOTION_MS),
  sliding: SlideOutDown.duration(MOTION_MS),
};

export interface LeavingProps {
  by: keyof typeof EXITS;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A layer that is seen to go, unless motion is reduced. It is no longer rendered by then, so nothing waits for it. */
export function Leaving({ by, ...view }: LeavingProps): ReactElement {
  return <Animated.View exiting={EXITS[by]} {...view} />;
}
