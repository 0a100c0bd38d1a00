import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import { create } from 'zustand';
import type { OverlayProps } from './Overlay';

const useOpenOverlays = create<string[]>(() => []);

/** The browser's modal keeps the focus inside, gives it back afterwards, and closes on Escape. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const id = useId();
  const covered = useOpenOverlays(open => open.slice(0, -1).includes(id));
  useEffect(() => {
    useOpenOverlays.setState(open => [...open, id], true);
    return () =>
      useOpenOverlays.setState(
        open => open.filter(other => other !== id),
        true,
      );
  }, [id]);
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
