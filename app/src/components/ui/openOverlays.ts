import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Their ids, with the topmost last. */
export const useOpenOverlays = create<string[]>(() => []);

/** Counts an overlay as open, and tells whether another lies over it, when screen readers should skip it. */
export function useOverlayCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenOverlays.setState(open => [...open, id], true);
    return () =>
      useOpenOverlays.setState(
        open => open.filter(other => other !== id),
        true,
      );
  }, [id]);
  return useOpenOverlays(open => open.slice(0, -1).includes(id));
}
