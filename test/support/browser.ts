import axe from 'axe-core';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  chromium,
  type Browser,
  type BrowserContext,
  type Page,
  type WebSocketRoute,
} from 'playwright-core';
import type { Site } from './api.ts';
import { startTestServer, type TestServerOptions } from './server.ts';
import { waitFor } from './waitFor.ts';

export const WEB_DIR =
  process.env.VANBOOK_WEB_DIR ??
  fileURLToPath(new URL('../../dist/web', import.meta.url));

export const SIZES = {
  small: { width: 360, height: 720 },
  phone: { width: 390, height: 844 },
  desk: { width: 1440, height: 900 },
};

export interface VisitOptions {
  size?: keyof typeof SIZES;
  scheme?: 'light' | 'dark';
  timezone?: string;
  /** Pixels to a point. */
  density?: number;
  /** After /app/. */
  path?: string;
  /** Lets the service worker install, for a test that reloads offline. */
  serviceWorker?: boolean;
}

export function chromiumPath() {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      process.env.PATH!.split(delimiter).map(folder => join(folder, name)),
    )
    .find(path => existsSync(path));
  if (!executablePath)
    throw new Error('These tests need Chromium on the PATH.');
  return executablePath;
}

export const launchChromium = () =>
  chromium.launch({ executablePath: chromiumPath() });

/** One person's browser, with the app open in it. */
export class Visitor {
  /** Console errors and uncaught exceptions. A call that is refused or cannot get through is neither. */
  readonly errors: string[] = [];
  readonly page: Page;
  readonly context: BrowserContext;
  private readonly site: Site;
  private readonly sockets: WebSocketRoute[] = [];
  private offline = false;

  protected constructor(site: Site, page: Page) {
    this.site = site;
    this.page = page;
    this.context = page.context();
    page.on('pageerror', error =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !/^(Failed to load resource|WebSocket connection)/.test(message.text())
      ) {
        this.errors.push(message.text());
      }
    });
  }

  static async open(
    browser: Browser,
    site: Site,
    {
      size = 'phone',
      scheme = 'light',
      timezone = 'America/Los_Angeles',
      density,
      path = '',
      serviceWorker,
    }: VisitOptions = {},
  ) {
    const context = await browser.newContext({
      viewport: SIZES[size],
      deviceScaleFactor: density,
      hasTouch: size !== 'desk',
      colorScheme: scheme,
      timezoneId: timezone,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
      serviceWorkers: serviceWorker ? 'allow' : 'block',
    });
    context.setDefaultTimeout(20_000);
    const visitor = new Visitor(site, await context.newPage());
    // Chromium's offline mode leaves open sockets alone, so they pass through here to be cut.
    await context.routeWebSocket(/\/events/, socket =>
      visitor.offline
        ? socket.close()
        : visitor.sockets.push(socket, socket.connectToServer()),
    );
    await visitor.goto(path);
    return visitor;
  }

  /** Loads the app afresh at this path. */
  async goto(path: string) {
    await this.page.goto(`${this.site.url}/app/${path}`);
  }

  /** Goes to this path as the browser's Back and Forward do, with no reload. */
  async open(path: string) {
    await this.page.evaluate(
      `history.pushState(null, '', ${JSON.stringify(`/app/${path}`)}); dispatchEvent(new PopStateEvent('popstate'))`,
    );
  }

  async signIn(email: string) {
    await this.field('Email').fill(email);
    await this.button('Email me a code').click();
    const code = this.field('Six-digit code');
    await code.waitFor();
    await code.fill(await this.site.mail.code(email));
    await code.waitFor({ state: 'detached' });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name });
  }

  radio(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  checkbox(name: string | RegExp) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  group(name: string | RegExp) {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Leaves out covered screens, which stay in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** The sheet, dialog or menu on top. */
  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** The app fetches its other screens' code soon after it opens. */
  async screensLoaded() {
    await waitFor('the screens to load', () =>
      this.page.evaluate(
        "performance.getEntriesByName('screens-loaded')[0]?.name",
      ),
    );
  }

  async setOffline(offline: boolean) {
    if (offline) await this.screensLoaded();
    this.offline = offline;
    await this.context.setOffline(offline);
    if (offline)
      await Promise.allSettled(
        this.sockets.splice(0).map(socket => socket.close()),
      );
  }

  async restyle(
    size: keyof typeof SIZES,
    colorScheme: 'light' | 'dark' = 'light',
  ) {
    await this.page.setViewportSize(SIZES[size]);
    await this.page.emulateMedia({ colorScheme });
  }

  /** The serious and critical findings of axe-core. */
  async accessFaults() {
    if (!(await this.page.evaluate("'axe' in window")))
      await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      "axe.run({ resultTypes: ['violations'], iframes: false })",
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
  }

  close() {
    return this.context.close();
  }
}

/** The real server with the built app, and a browser. Share one between the tests of a file. */
export async function startBrowserRig(options: TestServerOptions = {}) {
  if (!existsSync(join(WEB_DIR, 'index.html')))
    throw new Error('Build the app first: npm run build');
  const server = await startTestServer({ webDir: WEB_DIR, ...options });
  const browser = await launchChromium();
  const visit = (visitOptions?: VisitOptions) =>
    Visitor.open(browser, server, visitOptions);
  return {
    server,
    browser,
    visit,
    /** Signs in through the screens, and waits for the first one behind them. */
    async visitAs({ email }: { email: string }, visitOptions?: VisitOptions) {
      const visitor = await visit(visitOptions);
      await visitor.signIn(email);
      await visitor.page.getByTestId('signed-in').waitFor();
      return visitor;
    },
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}

export type BrowserRig = Awaited<ReturnType<typeof startBrowserRig>>;
