import { useEffect, useEffectEvent } from 'react';
import type * as Phone from './useKeys';

export const useKeys: typeof Phone.useKeys = actions => {
  const answer = useEffectEvent((key: string) => actions[key]?.());
  useEffect(() => {
    function listener({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void {
      // The browser keeps its own shortcuts.
      if (!altKey && !ctrlKey && !metaKey) answer(key);
    }
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
};
