import { AppState } from 'react-native';

/** Calls back when the app, or in a browser its tab, leaves the screen or returns to it. */
export function watchForeground(
  onChange: (active: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state => {
    // iOS is "inactive" under a permission prompt or Control Centre, with the app still in view.
    if (state !== 'inactive') onChange(state === 'active');
  });
  return () => subscription.remove();
}
