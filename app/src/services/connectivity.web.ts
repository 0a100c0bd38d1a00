import type * as Phone from './connectivity';

export const watchConnectivity: typeof Phone.watchConnectivity = (
  _serverUrl,
  onChange,
) => {
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
};
