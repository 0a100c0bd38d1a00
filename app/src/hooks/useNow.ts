import { dayOf } from '@vanbook/core/rules/zones';
import { useEffect, useState } from 'react';
import { watchForeground } from '../services/foreground';
import { useConnection } from '../store/connection';
import { currentDevice } from '../sync/currentDevice';
import { useBusiness } from './useBusiness';

const TICK_MS = 30_000;

/** The present instant, to within half a minute. */
export function useNow(): string {
  const [{ client }] = useState(currentDevice);
  const [first] = useState(() => client.now());
  const [now, setNow] = useState(first);
  useEffect(() => {
    const tick = (): void => setNow(client.now());
    const timer = setInterval(tick, TICK_MS);
    const unwatch = watchForeground(tick);
    // The server's first answer may show that the device's clock is wrong.
    const clockError = (): number => Date.parse(client.now()) - Date.now();
    let known = Date.parse(first) - Date.now();
    const correct = (): void => {
      if (Math.abs(clockError() - known) < TICK_MS) return;
      known = clockError();
      tick();
    };
    const unsubscribe = useConnection.subscribe(correct);
    correct();
    return () => {
      clearInterval(timer);
      unwatch();
      unsubscribe();
    };
  }, [client, first]);
  return now;
}

/** In the business's zone. */
export const useToday = (): string => dayOf(useNow(), useBusiness().timezone);
