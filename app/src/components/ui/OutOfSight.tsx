import { useDeferredValue, type ReactNode } from 'react';
import { useDesk } from '../../hooks/useDesk';

/** For a part that begins off a phone's screen. It mounts just after the rest has been drawn, and gives way to any tap. */
export function OutOfSight({
  when = true,
  children,
}: {
  when?: boolean;
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, useDesk() || !when) && children;
}
