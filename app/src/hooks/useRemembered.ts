import { useEffect, useState } from 'react';
import type { ZodType } from 'zod';
import { readPreference, writePreference } from '../services/preferences';
import { toastError } from '../store/toasts';

/** A choice that this device keeps, undefined until it has been read. `schema` and `usual` must not change. */
export function useRemembered<T>(
  name: string,
  schema: ZodType<T>,
  usual: T,
): [T | undefined, (choice: T) => void] {
  const [choice, setChoice] = useState<T>();
  useEffect(() => {
    void readPreference(name)
      .then(saved => schema.parse(JSON.parse(saved ?? 'null')))
      .catch(() => usual)
      .then(saved => setChoice(chosen => chosen ?? saved));
  }, [name, schema, usual]);

  function choose(chosen: T): void {
    setChoice(chosen);
    writePreference(name, JSON.stringify(chosen)).catch(toastError);
  }
  return [choice, choose];
}
