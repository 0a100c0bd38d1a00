import { Refusal } from '@vanbook/core/engine/Refusal';
import { LIMITS } from '@vanbook/core/rules/limits';
import sharp, { type Sharp } from 'sharp';
import { withoutMetadata } from './jpegMetadata.ts';

const MOST_MEGAPIXELS = 65;
const FORMATS = ['jpeg', 'png', 'webp'];

interface Picture {
  jpeg: Buffer;
  width: number;
  height: number;
}

function unreadable(): never {
  throw new Refusal(400, {
    code: 'not_a_photo',
    message:
      'That file is damaged, or is not a photo. Choose a JPEG, PNG or WebP image.',
    field: 'file',
  });
}

async function encode(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .autoOrient()
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: LIMITS.photoQualityPct })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** What the app has already resized is kept as it is, since encoding a JPEG again blurs it. */
export async function preparePhoto(file: Buffer): Promise<Picture> {
  // Some phones write JPEGs that draw a warning and are whole.
  const image = sharp(file, { failOn: 'error', limitInputPixels: false });
  const {
    format,
    width,
    height,
    orientation = 1,
  } = await image.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new Refusal(413, {
      code: 'too_big',
      message: `A photo can have up to ${MOST_MEGAPIXELS} megapixels. Send a smaller one.`,
      field: 'file',
    });
  }
  if (
    format !== 'jpeg' ||
    orientation > 1 ||
    Math.max(width, height) > LIMITS.photoEdge
  )
    return encode(image).catch(unreadable);
  await image.raw().toBuffer().catch(unreadable);
  return { jpeg: withoutMetadata(file), width, height };
}
