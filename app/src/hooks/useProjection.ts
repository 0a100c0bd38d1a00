import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/query-core';
import { useContext, useLayoutEffect, useRef, useState } from 'react';
import type { Projection } from '../repositories/Reader';
import { currentDevice } from '../sync/currentDevice';
import { Errand } from '../sync/Errand';

/**
 * A projection's result, kept up to date: undefined until it is first read, then read again whenever a table that its
 * SQL names is written to. When the arguments change, which must be plain data, the last result stays until the next
 * is ready. Whatever has not changed keeps its identity, so it is not drawn again. A covered screen catches up when it
 * is shown again. A failure goes to the screen's error boundary.
 */
export function useProjection<Args extends unknown[], Result>(
  projection: Projection<Args, Result>,
  ...args: Args
): Result | undefined {
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState<{ result?: Result; failure?: unknown }>(
    {},
  );
  const shown = useRef(state);
  const key = JSON.stringify(args);

  // The query leaves before the screen is painted, so that the database works meanwhile.
  useLayoutEffect(() => {
    const { replica } = currentDevice();
    const statements = new Set<string>();
    let mounted = true;
    let stale = false;

    const reading = new Errand(async () => {
      if (!mounted) return;
      const reader = replica.reader((sql, parameters) => {
        statements.add(sql);
        return replica.database.query(sql, parameters);
      });
      const next = await projection(reader, ...args).then(
        result => ({ result }),
        (failure: unknown) => ({ failure }),
      );
      const merged = replaceEqualDeep(shown.current, next);
      if (!mounted || merged === shown.current) return;
      shown.current = merged;
      setState(merged);
    });
    const catchUp = (): void => {
      if (!stale || navigation?.isFocused() === false) return;
      stale = false;
      void reading.run();
    };

    const stopWatching = replica.database.onChange(tables => {
      stale ||= [...tables].some(table =>
        [...statements].some(sql => sql.includes(table)),
      );
      catchUp();
    });
    const stopListening = navigation?.addListener('focus', catchUp);
    void reading.run();
    return () => {
      mounted = false;
      stopWatching();
      stopListening?.();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the arguments.
  }, [projection, key, navigation]);

  if (state.failure) throw state.failure;
  return state.result;
}
