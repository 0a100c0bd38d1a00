import { dayOf } from '@vanbook/core/rules/zones';
import { useEffect, useState } from 'react';
import { watchForeground } from '../services/foreground';
import { currentDevice } from '../sync/currentDevice';
import { useBusiness } from './useBusiness';

const TICK_MS = 30_000;

/** The present instant, to within half a minute. */
export function useNow(): string {
  const [{ client }] = useState(currentDevice);
  const [now, setNow] = useState(() => client.now());
  useEffect(() => {
    const tick = (): void => setNow(client.now());
    const timer = setInterval(tick, TICK_MS);
    const unwatch = watchForeground(tick);
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }, [client]);
  return now;
}

/** In the business's zone. */
export const useToday = (): string => dayOf(useNow(), useBusiness().timezone);
