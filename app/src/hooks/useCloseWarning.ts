import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before its tab is closed or reloaded. A phone gives an app no such chance. */
export function useCloseWarning(needed: boolean): void {
  useEffect(() => {
    if (!needed || Platform.OS !== 'web') return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [needed]);
}
