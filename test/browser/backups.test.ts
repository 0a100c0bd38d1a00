import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Backups } from '../../server/src/backups/Backups.ts';
import { restoreBackup } from '../../server/src/backups/restoreBackup.ts';
import { Settings } from '../../server/src/config/Settings.ts';
import { KeyRecords } from '../../server/src/status/KeyRecords.ts';
import { addJob } from '../support/apiBuilders.ts';
import { startBrowserRig, type BrowserRig } from '../support/browser.ts';

let rig: BrowserRig;
beforeAll(async () => {
  rig = await startBrowserRig();
});
afterAll(() => rig.stop());

const path = 'settings/backups';
const backUp = () => rig.server.app.get(Backups).makeNow();

test('the owner sees a failure and the key reminder until each is seen to, and downloads everything', async () => {
  const folder = join(rig.server.dataDir, 'backups');
  writeFileSync(folder, 'in the way');
  const owner = await rig.server.signUp();
  await expect(backUp()).rejects.toThrow();
  const app = await rig.visitAs(owner, { path });
  for (const text of [
    'The last backup failed',
    'None yet',
    'Save your encryption key',
  ])
    await app.text(text).waitFor();
  expect(await app.accessFaults()).toEqual([]);

  rmSync(folder);
  await backUp();
  await rig.server.app.get(KeyRecords).markSaved();
  await app.goto(path);
  await app.text('Last good backup').waitFor();
  const download = app.context.waitForEvent('download');
  await app.button('Download everything').click();
  expect(unzipSync(readFileSync(await (await download).path()))).toHaveProperty(
    ['records/businesses.json'],
  );
  expect(await app.text(/failed|None yet|encryption key/).count()).toBe(0);
  expect(app.errors).toEqual([]);
  await app.close();
});

test('a warning that has been seen to is gone on coming back to the list', async () => {
  const folder = join(rig.server.dataDir, 'backups');
  rmSync(folder, { recursive: true, force: true });
  writeFileSync(folder, 'in the way');
  const owner = await rig.server.signUp();
  await expect(backUp()).rejects.toThrow();
  const app = await rig.visitAs(owner, { path: 'attention' });
  await app.button(/^The last backup failed/).click();
  await app.button('Download everything').waitFor();

  rmSync(folder);
  await backUp();
  await app.button('Back').click();
  await app.text('Needs attention').waitFor();
  await app.text('The last backup failed').waitFor({ state: 'hidden' });
  await app.close();
});

test('after a restore, office staff export what the server lost', async () => {
  const { server } = rig;
  const office = await (await server.signUp()).invite('office');
  const app = await rig.visitAs(office, { path: 'messages' });
  const backup = await backUp();
  await addJob(office, {
    stage: 'confirmed',
    customer: { name: 'Zoë Latecomer' },
  });
  await app.text('Zoë Latecomer').first().waitFor();

  await server.halt();
  await restoreBackup(new Settings(server.env), server.clock, backup.path, {
    force: true,
  });
  await server.restart();
  await app.goto(path);
  await app
    .text(/lacks 1 customer, 1 job, 1 quote, 1 invoice and \d+ other records/)
    .waitFor();
  const download = app.page.waitForEvent('download');
  await app.button('Export CSV').click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toContain(
    'Line items,Zoë Latecomer,Three-bedroom move,INV-0001,"Description: Tolls\nQuantity: 1\nUnit price: $50.00"',
  );

  await app.button('Discard').click();
  await app.button('Discard records').click();
  await app.text('Nothing to recover').waitFor();
  expect(app.errors).toEqual([]);
  await app.close();
});
