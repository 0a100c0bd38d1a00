import { mkdir, writeFile } from 'node:fs/promises';
import type { BrowserRig } from '../../test/support/browser.ts';
import { seedFirm } from '../seedFirm.ts';
import { compose, DENSITY, type Shot } from './compose.ts';
import { whenStill } from './whenStill.ts';

const FOLDER = new URL('../../docs/images/', import.meta.url);
const WINDOWS = {
  desk: { width: 1400, height: 820 },
  phone: { width: 390, height: 784 },
};
const STILL_MS = 700;
const PATIENCE_MS = 120_000;

/** Opens a screen, and waits until it shows this text and has stopped changing. */
type Camera = (path: string, text: string) => Promise<Shot>;

async function openCamera(
  rig: BrowserRig,
  login: { email: string },
  device: Shot['device'],
): Promise<Camera> {
  const app = await rig.visitAs(login, {
    size: device,
    density: DENSITY,
    timezone: 'Australia/Sydney',
  });
  app.page.setDefaultTimeout(PATIENCE_MS);
  await app.page.setViewportSize(WINDOWS[device]);
  // The crew's first screen offers notifications.
  if (device === 'phone') await app.button('Not now').click();

  return async (path, text) => {
    await app.open(path);
    await app.page.mouse.move(0, 0);
    await app.text(text).first().waitFor();
    await app.text('Loading older records').waitFor({ state: 'hidden' });
    await whenStill(app.page, STILL_MS);
    return {
      device,
      width: WINDOWS[device].width,
      png: await app.page.screenshot(),
    };
  };
}

export async function takeManualPictures(rig: BrowserRig): Promise<void> {
  const { logins, jobs } = await seedFirm(rig.server);
  const desk = await openCamera(rig, logins.owner, 'desk');
  const phone = await openCamera(rig, logins.crew, 'phone');
  const { today, draftQuote, completed } = jobs;
  const job = `jobs/${today.jobId}`;

  const pictures = {
    overview: [
      await desk('pipeline', 'Whitlock'),
      await phone('schedule', 'Start job'),
    ],
    job: [await desk(job, 'Balance')],
    quote: [
      await desk(
        `jobs/${draftQuote.jobId}/quote/${draftQuote.quoteId}`,
        'Send by email',
      ),
    ],
    invoices: [await desk('invoices', 'Debts by age')],
    calendar: [await desk('calendar', 'Big Blue')],
    reports: [await desk('reports', 'Jobs per stage')],
    crew: [
      await phone(job, 'When and where'),
      await phone(`${job}/load-list`, 'Dining table'),
      await phone(`jobs/${completed.jobId}/sign-off`, 'Signed by'),
    ],
  };
  await mkdir(FOLDER, { recursive: true });
  for (const [name, shots] of Object.entries(pictures)) {
    await writeFile(
      new URL(`${name}.png`, FOLDER),
      await compose(rig.browser, shots),
    );
    console.log(`docs/images/${name}.png`);
  }
}
