import { useCallback, useEffect, useState } from 'react';
import { useOnline } from './useOnline';

interface Fetched<T> {
  /** The latest, which outlasts a later failure. */
  answer?: T;
  error?: unknown;
}

/** Something that only the server knows. It is asked again when the connection comes or goes. `ask` must not change. */
export function useFetched<T>(ask: () => Promise<T>): Fetched<T> & {
  reload: () => Promise<void>;
  setAnswer: (answer: T) => void;
} {
  const [fetched, setFetched] = useState<Fetched<T>>({});
  const online = useOnline();
  const reload = useCallback(
    () =>
      ask().then(
        answer => setFetched({ answer }),
        error => setFetched(({ answer }) => ({ answer, error })),
      ),
    [ask],
  );
  useEffect(() => void reload(), [reload, online]);
  return { ...fetched, reload, setAnswer: answer => setFetched({ answer }) };
}
