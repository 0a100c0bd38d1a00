import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { MOTION_MS } from '../../theme';
import type { LeavingProps } from './Leaving';

const EXITS = {
  fading: { opacity: 0 },
  sliding: { transform: 'translateY(100%)' },
};

/** Reanimated's exits are lost with the modal that holds them, so a lifeless copy plays the part. */
export function Leaving({ by, ...view }: LeavingProps): ReactElement {
  const ref = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const layer = ref.current;
    if (!layer || matchMedia('(prefers-reduced-motion)').matches) return;
    return () => {
      const stage = document.createElement('div');
      stage.className = 'top-layer';
      stage.inert = true;
      stage.append(layer.cloneNode(true));
      document.body.append(stage);
      stage.animate(EXITS[by], {
        duration: MOTION_MS,
        easing: 'ease-in',
      }).onfinish = () => stage.remove();
    };
  }, [by]);
  return <View ref={ref} {...view} />;
}
