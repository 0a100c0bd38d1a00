import type * as Phone from './backgroundSync';

const INTERVAL_MS = 15 * 60_000;

export const scheduleBackgroundSync: typeof Phone.scheduleBackgroundSync =
  task => {
    setInterval(() => {
      if (!document.hidden) return;
      task().catch(error => console.warn('Background sync failed', error));
    }, INTERVAL_MS);
  };
