import { log, logFailure } from '../config/log.ts';
import { Settings } from '../config/Settings.ts';
import { startServer, type RunningServer } from '../startServer.ts';
import { KeyRecords } from '../status/KeyRecords.ts';
import { PROGRAM, type Command } from './Command.ts';

const REMINDER_MS = 24 * 60 * 60_000;
const STOP_MS = 20_000;

function welcome({
  publicUrl,
  localUrl,
  givenPublicUrl,
  dataDir,
  databaseUrl,
  smtpUrl,
  signup,
}: Settings): void {
  log.log(
    `Vanbook is running at ${publicUrl}${givenPublicUrl ? ` (listening on ${localUrl})` : ''}`,
  );
  log.log(
    databaseUrl
      ? `Records are in PostgreSQL, and photos in ${dataDir}`
      : `Data is in ${dataDir}`,
  );
  if (!smtpUrl) {
    log.log(
      givenPublicUrl
        ? `SMTP_URL is not set, so no email can be sent. To sign in, run: ${PROGRAM} signin-code EMAIL`
        : 'SMTP_URL is not set, so no email can be sent. Sign-in codes will be printed here.',
    );
  }
  if (givenPublicUrl && !signup)
    log.log('VANBOOK_SIGNUP is not set, so nobody can create a new business.');
}

async function askForKeyCopy(keys: KeyRecords): Promise<void> {
  if (await keys.isSaved()) return;
  log.log(
    [
      '\nSave a copy of the encryption key. Without it, no backup can be restored.',
      `  1. Run: ${PROGRAM} key show`,
      '  2. Keep the key away from this computer, such as in a password manager.',
      `  3. Run: ${PROGRAM} key saved\n`,
    ].join('\n'),
  );
}

async function stop(server: RunningServer): Promise<void> {
  setTimeout(() => {
    log.warn('Stopped without waiting any longer for work in progress.');
    process.exit(1);
  }, STOP_MS).unref();
  await server.stop();
  log.log('Vanbook has stopped.');
}

export const serve: Command = {
  name: 'serve',
  summary: 'Serve the API and the app (the default)',
  async run() {
    // Node would print every field of the error, such as a query's parameters.
    process.on('uncaughtException', error => {
      logFailure('The server', error);
      process.exit(1);
    });
    const signalled = new Promise(resolve =>
      process.on('SIGTERM', resolve).on('SIGINT', resolve),
    );
    const server = await startServer({ env: process.env });
    const remind = (): Promise<void> =>
      askForKeyCopy(server.app.get(KeyRecords)).catch(error =>
        logFailure('Asking about the key', error),
      );

    welcome(server.app.get(Settings));
    await remind();
    setInterval(remind, REMINDER_MS).unref();
    await signalled;
    await stop(server);
  },
};
