import type { Locator } from 'playwright-core';
import sharp from 'sharp';
import type { Visitor } from './browser.ts';

type Point = [x: number, y: number];

/** Answers the camera or the library that the button opens, with pictures larger than the app keeps. */
export async function givePhotos(
  { page }: Visitor,
  button: Locator,
  count = 1,
) {
  const buffer = await sharp({
    create: { width: 2400, height: 1800, channels: 3, background: 'peru' },
  })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(
    Array.from({ length: count }, (_, n) => ({
      name: `IMG_${n}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Real touches, which would scroll the page if it let them. Each finger's points are measured from the target's corner. */
export async function touch(
  { page, context }: Visitor,
  target: Locator,
  ...fingers: Point[][]
) {
  const box = (await target.boundingBox())!;
  const screen = await context.newCDPSession(page);
  for (const step of fingers[0]!.keys()) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: fingers.map((points, id) => ({
        id,
        x: box.x + points[step]![0],
        y: box.y + points[step]![1],
      })),
    });
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
