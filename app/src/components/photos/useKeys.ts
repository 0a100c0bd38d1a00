import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, answers to single keys, by their names. The browser keeps its own shortcuts. */
export function useKeys(actions: Record<string, () => void>): void {
  const answer = useEffectEvent((event: KeyboardEvent) => {
    if (!event.altKey && !event.ctrlKey && !event.metaKey)
      actions[event.key]?.();
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => answer(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
