import type { Locator } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { LOOKS, wear } from '../../dev/screenshots/looks.ts';
import { addJob, usualItems } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';

const NAME = 'Amara & Tom Castellanos';

let rig: BrowserRig;
let app: Visitor;
beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-09T23:00:00Z' });
  const owner = await rig.server.signUp();
  const { invoiceId } = await addJob(owner, {
    stage: 'confirmed',
    customer: { name: NAME },
    start: '2027-03-10T01:00:00Z',
    end: '2027-03-10T05:00:00Z',
    crew: [owner],
    quote: { items: [{ ...usualItems()[0], unitPriceCents: 5_000_000 }] },
  });
  await owner.must('invoice.send', { id: invoiceId });
  await addJob(owner, {
    stage: 'quoted',
    customer: { name: 'Wolfeschlegelsteinhausenbergerdorff' },
  });
  app = await rig.visitAs(owner);
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));
afterAll(() => rig.stop());

/** Opens a screen, and gives the first place where it shows this text. */
async function shownAt(look: string, path: string, text: string) {
  await wear(
    app.page,
    LOOKS.find(({ name }) => name === look)!,
  );
  await app.goto(path);
  const shown = app.text(text).first();
  await shown.waitFor();
  await wear(
    app.page,
    LOOKS.find(({ name }) => name === look)!,
  );
  return shown;
}

const isCut = (text: Locator) =>
  text.evaluate(
    box =>
      box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight,
  );

test.each(['pipeline', 'calendar?view=week', 'calendar?view=team'])(
  'a small desk shows a whole name at %s',
  async path => {
    expect(await isCut(await shownAt('1024-light', path, NAME))).toBe(false);
    expect(await app.accessFaults()).toEqual([]);
  },
);

test('a long word leaves a job’s price on its card', async () => {
  const price = await shownAt('360-light', 'pipeline?stage=quoted', '$380.00');
  await expect
    .poll(() => price.evaluate(box => box.getBoundingClientRect().right))
    .toBeLessThan(330);
});

test('large text leaves a sum on one line', async () => {
  const sum = await shownAt('360-large', 'invoices', '$110,000.00');
  await app.text('Outstanding').waitFor();
  expect((await sum.boundingBox())!.height).toBeLessThan(50);
});

test('a sheet slides away with its content, unless motion is reduced', async () => {
  async function movedOnChoosing() {
    await (await shownAt('390-light', 'calendar', 'All crew')).click();
    await app.page.evaluate(`{
      window.moved = [];
      new MutationObserver(() =>
        moved.push(...document.getAnimations().map(({ effect: { target } }) =>
          target.checkVisibility({ opacityProperty: true }) && target.firstChild.clientHeight && target.innerText)),
      ).observe(document.body, { childList: true });
    }`);
    await app.radio('All crew').click();
    await app.page
      .getByText('Show', { exact: true })
      .waitFor({ state: 'detached' });
    return app.page.evaluate('moved.join()');
  }
  expect(await movedOnChoosing()).not.toContain('Olive Owner');
  await app.page.emulateMedia({ reducedMotion: 'no-preference' });
  expect(await movedOnChoosing()).toContain('Olive Owner');
});
