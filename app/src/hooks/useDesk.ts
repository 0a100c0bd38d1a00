import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const DESK_WIDTH = 1000;

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the window is wide enough for the side bar and two columns. */
export const useDesk = (): boolean =>
  useSyncExternalStore(
    subscribe,
    () => Dimensions.get('window').width >= DESK_WIDTH,
  );
