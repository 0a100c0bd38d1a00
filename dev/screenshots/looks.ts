import type { Page } from 'playwright-core';
import { SIZES } from '../../test/support/browser.ts';

export interface Look {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale: number;
}

const WINDOWS = [
  SIZES.small,
  SIZES.phone,
  { width: 1024, height: 720 },
  SIZES.desk,
];

export const LOOKS: Look[] = [
  // The largest of an iPhone's usual text sizes.
  { name: '360-large', ...SIZES.small, colorScheme: 'light', textScale: 1.35 },
  ...WINDOWS.flatMap(window =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${window.width}-${colorScheme}`,
      ...window,
      colorScheme,
      textScale: 1,
    })),
  ),
];

/** A browser has no setting like a phone's, so the style sheets are scaled. The tab bar keeps its size, as on a phone. */
const scaleText = (scale: number): string => `{
  const sheet = new CSSStyleSheet();
  for (const { selectorText, style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules]))
    for (const property of ['font-size', 'line-height']) {
      const size = style?.getPropertyValue(property);
      if (${scale} !== 1 && selectorText && size.endsWith('px'))
        sheet.insertRule(
          ':is(' + selectorText + '):where(:not([role=tablist] *)) { ' + property + ': ' + parseFloat(size) * ${scale} + 'px }',
          sheet.cssRules.length,
        );
    }
  document.adoptedStyleSheets = [sheet];
}`;

export async function wear(
  page: Page,
  { width, height, colorScheme, textScale }: Look,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(scaleText(textScale));
}

/** A list that loads as it scrolls has no end, so only a page's own scroller counts. */
const OUT_OF_SIGHT = `document.querySelector('[role=dialog]') ? 0 : Math.max(
    ...[...document.querySelectorAll('html, div[tabindex="0"]:not([inert] *), body:not(:has([data-testid=signed-in])) div')].map(box => box.scrollHeight - box.clientHeight),
)`;

/** Makes the window tall enough to show the whole page, and says whether it had to. */
export async function unroll(
  page: Page,
  { width, height }: Look,
): Promise<boolean> {
  const more = await page.evaluate<number>(OUT_OF_SIGHT);
  if (more) await page.setViewportSize({ width, height: height + more });
  return more > 0;
}
