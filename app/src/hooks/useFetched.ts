import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/query-core';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { watchForeground } from '../services/foreground';
import { useOnline } from './useOnline';

/** The screen that is returned to is drawn first. */
const RETURN_DELAY_MS = 300;

interface Fetched<T> {
  /** The latest, which outlasts a later failure. */
  answer?: T;
  error?: unknown;
}

/**
 * Something that only the server knows. It is asked again when its screen or the app is returned to, and when the
 * connection comes or goes. `ask` must not change.
 */
export function useFetched<T>(ask: () => Promise<T>): Fetched<T> & {
  reload: () => Promise<void>;
  setAnswer: (answer: T) => void;
} {
  const [fetched, setFetched] = useState<Fetched<T>>({});
  const online = useOnline();
  const navigation = useContext(NavigationContext);
  /** A slow reply must not replace a newer one. */
  const latest = useRef<unknown>(undefined);
  const reload = useCallback(async () => {
    const reply = ask().then<Fetched<T>, Fetched<T>>(
      answer => ({ answer }),
      error => ({ error }),
    );
    latest.current = reply;
    const news = await reply;
    if (latest.current === reply)
      setFetched(held =>
        replaceEqualDeep(held, { answer: held.answer, ...news }),
      );
  }, [ask]);
  useEffect(() => void reload(), [reload, online]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onReturn = (): void => {
      clearTimeout(timer);
      if (navigation?.isFocused() !== false)
        timer = setTimeout(reload, RETURN_DELAY_MS);
    };
    const stopListening = navigation?.addListener('focus', onReturn);
    const unwatch = watchForeground(active => active && onReturn());
    return () => {
      clearTimeout(timer);
      stopListening?.();
      unwatch();
    };
  }, [reload, navigation]);

  function setAnswer(answer: T): void {
    latest.current = undefined;
    setFetched({ answer });
  }
  return { ...fetched, reload, setAnswer };
}
