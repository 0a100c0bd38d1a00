import { LIMITS } from '@vanbook/core/rules/limits';

export const UNREADABLE_PICTURE =
  'That picture could not be read. Choose a JPEG or PNG.';

const SHARP_LOGO_EDGE = 640;
/** Within the limit even when the picture does not compress at all. */
const SAFE_LOGO_EDGE = 340;

/** The sharpest PNG data URI that a business's record has room for. */
export async function fitLogo(
  drawAt: (edge: number) => Promise<string>,
): Promise<string> {
  const sharp = await drawAt(SHARP_LOGO_EDGE);
  return sharp.length <= LIMITS.logoLength ? sharp : drawAt(SAFE_LOGO_EDGE);
}
