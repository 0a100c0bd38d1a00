import type { Page } from 'playwright-core';

/** A running clock never stops. */
const LONGEST_MS = 8000;

/** Waits until nothing on the page is loading, and nothing has changed for this long. */
export const whenStill = (page: Page, ms: number): Promise<void> =>
  page.evaluate(`(async () => {
    const end = performance.now() + ${LONGEST_MS};
    let changed;
    const watcher = new MutationObserver(() => (changed = true));
    watcher.observe(document, { subtree: true, childList: true, attributes: true });
    do {
      changed = false;
      await new Promise(requestAnimationFrame);
      await new Promise(done => setTimeout(done, ${ms}));
      changed ||= !!document.querySelector('[aria-label=Loading]:not([inert] *)');
    } while (changed && performance.now() < end);
    watcher.disconnect();
  })()`);
