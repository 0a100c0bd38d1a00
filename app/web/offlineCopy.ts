import { useConnection } from '../src/store/connection';
import { toast } from '../src/store/toasts';

/** Asks the browser to keep the app's code and its data, so that both are there with no connection. */
export function keepAppOffline(): void {
  void navigator.storage.persist();
  // A private window may have no service workers. The app then still works until it is reloaded.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers) return;

  let installed = !!workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (installed)
      toast('A new version of Vanbook is ready.', {
        action: { label: 'Reload', onPress: () => window.location.reload() },
      });
    installed = true;
  });

  // A server that has been away may have been updated. A failed try is made again at the next change.
  const refresh = (): void =>
    void workers
      .register('/app/sw.js')
      .then(registration => registration.update())
      .catch(() => {});
  useConnection.subscribe(({ status }, before) => {
    if (
      status !== before.status &&
      (status === 'online' || status === 'outdated')
    )
      refresh();
  });
  refresh();
}
