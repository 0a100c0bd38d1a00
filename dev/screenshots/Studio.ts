import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import type { BrowserRig, Visitor } from '../../test/support/browser.ts';
import { ZONE } from '../sample/firm.ts';
import { LOOKS, unroll, wear, type Look } from './looks.ts';
import { take, type Scene, type Scenes } from './steps.ts';
import { whenStill } from './whenStill.ts';

/** Where the pictures go, and which are wanted. */
export interface Order {
  folder: string;
  scenes: RegExp;
  looks: RegExp;
}

/** Gives someone's browser, which opens when it is first needed. */
type Sitter = () => Promise<Visitor>;

const STILL_MS = 120;
const DESK_WIDTH = 1000;

export class Studio {
  constructor(
    readonly rig: BrowserRig,
    private readonly order: Order,
  ) {}

  /** With no login, nobody is signed in. */
  sitter(login?: { email: string }): Sitter {
    const options = { timezone: ZONE, size: 'desk' } as const;
    const open = async (): Promise<Visitor> => {
      if (!login) return this.rig.visit(options);
      const app = await this.rig.visitAs(login, options);
      await app.screensLoaded();
      await app
        .text('Loading older records')
        .waitFor({ state: 'hidden', timeout: 0 });
      return app;
    };
    let opened: Promise<Visitor>;
    return () => (opened ??= open());
  }

  /** A scene that cannot be set up is reported, and the rest go on. */
  async shoot(sitter: Sitter, tour: string, scenes: Scenes): Promise<void> {
    const looks = LOOKS.filter(({ name }) => this.order.looks.test(name));
    for (const [title, scene] of Object.entries(scenes)) {
      const name = `${tour}-${title}`;
      if (!this.order.scenes.test(name)) continue;
      const app = await sitter();
      try {
        // A menu stays where it opened, so a phone and a desk each set the scene afresh.
        for (const desk of [false, true])
          await this.shootScene(
            app,
            name,
            scene,
            looks.filter(({ width }) => width >= DESK_WIDTH === desk),
          );
        console.log(name);
      } catch (error) {
        if (app.page.isClosed()) throw error;
        console.error(`${name} failed: ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  }

  /** A picture of each page of the PDF at this address. */
  async shootPdf(name: string, url: string): Promise<void> {
    if (!this.order.scenes.test(name)) return;
    execFileSync(
      'pdftoppm',
      ['-png', '-r', '96', '-', join(this.order.folder, name)],
      { input: (await this.rig.server.get(url)).bytes },
    );
    console.log(name);
  }

  private async shootScene(
    app: Visitor,
    name: string,
    [path, ...steps]: Scene,
    looks: Look[],
  ): Promise<void> {
    const { page } = app;
    if (!looks[0]) return;
    await wear(page, looks[0]);
    if (URL.canParse(path)) await page.goto(path);
    else {
      await leave(app);
      await app.open(path);
    }
    for (const step of steps) await take(app, step);
    await page.mouse.move(0, 0);
    for (const look of looks) {
      await wear(page, look);
      await whenStill(page, STILL_MS);
      if (await unroll(page, look)) await whenStill(page, STILL_MS);
      await page.screenshot({
        path: join(this.order.folder, `${name}.${look.name}.png`),
      });
    }
  }
}

/** Closes whatever the last scene left open, and discards its typing. */
async function leave(app: Visitor): Promise<void> {
  await app.open('more');
  await pause(STILL_MS);
  while (await app.dialog.count()) {
    if (await app.button('Keep editing').count())
      await app.button('Discard').click();
    else await app.page.keyboard.press('Escape');
    await pause(STILL_MS);
  }
}
