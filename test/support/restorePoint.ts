import { Backups } from '../../server/src/backups/Backups.ts';
import { restoreBackup } from '../../server/src/backups/restoreBackup.ts';
import { Settings } from '../../server/src/config/Settings.ts';
import type { TestServer } from './server.ts';

/** Backs up a running server. What it gives stops the server, restores that backup and starts it again. */
export async function restorePoint(server: TestServer) {
  const settings = server.app.get(Settings);
  const { path } = await server.app.get(Backups).makeNow();
  return async () => {
    await server.halt();
    await restoreBackup(settings, server.clock, path, { force: true });
    await server.restart();
  };
}
