import type { Visitor } from '../../test/support/browser.ts';

/** The name of something to press, or anything else to do. */
export type Step = string | RegExp | ((app: Visitor) => Promise<unknown>);

/** A screen's path, or a whole URL, and what is then done there. */
export type Scene = [path: string, ...steps: Step[]];
export type Scenes = Record<string, Scene>;

export const MENU = 'More actions';

export const type =
  (label: string | RegExp, text: string): Step =>
  app =>
    app
      .field(label)
      .or(app.page.getByRole('searchbox', { name: label }))
      .first()
      .fill(text);

export const pickFile =
  (name: string, text: string): Step =>
  async app => {
    const [chooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.button('Choose a file').click(),
    ]);
    await chooser.setFiles({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  };

/** For what cannot be done again when its scene is set a second time. */
export function once(work: (app: Visitor) => Promise<unknown>): Step {
  let done: Promise<unknown>;
  return app => (done ??= work(app));
}

/** For what a desk shows without being asked. */
export const onPhone =
  (step: Step): Step =>
  async app => {
    if (!(await app.page.getByRole('navigation').count()))
      await take(app, step);
  };

export function take(app: Visitor, step: Step): Promise<unknown> {
  if (typeof step === 'function') return step(app);
  return (['menuitem', 'radio', 'checkbox', 'switch'] as const)
    .reduce(
      (found, role) =>
        found.or(app.page.getByRole(role, { name: step, exact: true })),
      app.button(step),
    )
    .first()
    .click();
}
