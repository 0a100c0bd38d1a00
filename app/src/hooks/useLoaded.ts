import { useEffect, useState } from 'react';

type Loader<T> = () => Promise<T>;

const loaded = new Map<Loader<unknown>, unknown>();

export async function preload(load: Loader<unknown>): Promise<void> {
  if (!loaded.has(load)) loaded.set(load, await load());
}

/**
 * Code that is fetched when first needed, or undefined until it arrives. A failure goes to the error boundary.
 * `React.lazy` would hold its fallback for 300 ms, even for code that is already here.
 */
export function useLoaded<T>(load: Loader<T>): T | undefined {
  const code = loaded.get(load) as T | undefined;
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    if (code) return;
    preload(load).then(
      () => setOutcome({}),
      error => setOutcome({ error }),
    );
  }, [load, code]);
  if (outcome?.error) throw outcome.error;
  return code;
}
