import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Only iOS gives warning. A browser sends none of them. */
const EVENTS = ['WillShow', 'DidShow', 'WillHide', 'DidHide'] as const;

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = EVENTS.map(event =>
      Keyboard.addListener(`keyboard${event}`, () =>
        setOpen(event.endsWith('Show')),
      ),
    );
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return open;
}
