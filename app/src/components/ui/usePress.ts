import { useRef, useState } from 'react';
import { toastError } from '../../store/toasts';

const DOUBLE_TAP_MS = 500;

interface Press {
  press: () => void;
  busy: boolean;
  locked: boolean;
}

/**
 * Runs a tap's work once. Work that returns a promise is busy until it settles, and a failure becomes a toast.
 * An edit saves faster than a finger taps twice, so the lock outlasts it.
 */
export function usePress(work: () => unknown): Press {
  const [phase, setPhase] = useState<'free' | 'busy' | 'resting'>('free');
  const held = useRef(false);

  async function follow(result: Promise<unknown>): Promise<void> {
    held.current = true;
    setPhase('busy');
    const rest = new Promise<void>(resolve =>
      setTimeout(resolve, DOUBLE_TAP_MS),
    );
    await result.catch(toastError);
    setPhase('resting');
    await rest;
    held.current = false;
    setPhase('free');
  }

  function press(): void {
    if (held.current) return;
    const result = work();
    if (result instanceof Promise) void follow(result);
  }

  return { press, busy: phase === 'busy', locked: phase !== 'free' };
}
