import type { ComponentType, ReactElement } from 'react';
import { useDesk } from '../../hooks/useDesk';
import { useLoaded } from '../../hooks/useLoaded';
import { useOnShow } from '../../hooks/useOnShow';
import { Dialog, type DialogProps } from './Dialog';
import { Overlay } from './Overlay';

/** Its animation and gesture libraries are large, and no first screen needs them. */
export const loadSlidingPanel = async (): Promise<ComponentType<DialogProps>> =>
  (await import('./SlidingPanel')).SlidingPanel;

function PhoneSheet(props: DialogProps): ReactElement | null {
  const SlidingPanel = useLoaded(loadSlidingPanel);
  if (!useOnShow() || !SlidingPanel) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SlidingPanel {...props} />
    </Overlay>
  );
}

/** A bottom sheet on a phone and a dialog at a desk. Open for as long as it is rendered. */
export function Sheet(props: DialogProps): ReactElement {
  return useDesk() ? <Dialog {...props} /> : <PhoneSheet {...props} />;
}
