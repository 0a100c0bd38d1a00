import type { Browser } from 'playwright-core';
import sharp from 'sharp';

export interface Shot {
  device: 'desk' | 'phone';
  png: Buffer;
  width: number;
}

/** Pixels to a point, so that text stays sharp on a dense screen. */
export const DENSITY = 1.5;

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; align-items: center; gap: 36px; padding: 44px; background: #e3f3ea }
  img { box-sizing: content-box }
  .desk { border: 1px solid #b9d3c4; border-radius: 14px }
  .phone { padding: 12px 0 8px; background: #fff; border: 9px solid #111827; border-radius: 38px }
`;

/** The shots side by side in their frames, as a small PNG. */
export async function compose(
  browser: Browser,
  shots: Shot[],
): Promise<Buffer> {
  const page = await browser.newPage({ deviceScaleFactor: DENSITY });
  const images = shots.map(
    ({ device, png, width }) =>
      `<img class="${device}" width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(
    `<style>${STYLE}</style><main>${images.join('')}</main>`,
  );
  const picture = await page.locator('main').screenshot();
  await page.close();
  return sharp(picture).png({ palette: true, dither: 0 }).toBuffer();
}
