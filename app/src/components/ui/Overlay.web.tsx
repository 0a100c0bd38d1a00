import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import { useOverlayCovered } from './openOverlays';
import type { OverlayProps } from './Overlay';

/** The browser's modal keeps the focus inside, gives it back afterwards, and closes on Escape. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const covered = useOverlayCovered();
  return (
    <Modal
      transparent
      aria-hidden={covered}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return createPortal(
    <div className="top-layer">{children}</div>,
    document.body,
  );
}
