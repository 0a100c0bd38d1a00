import { LIMITS } from '@vanbook/core/rules/limits';
import { chooseFiles } from './browserFiles.web';
import type * as Phone from './photoPicker';
import { fitLogo, UNREADABLE_PICTURE } from './pictureSizes';

export const pickPhotos: typeof Phone.pickPhotos = async (from, limit) => {
  const files = await chooseFiles({
    accept: 'image/*',
    ...(from === 'camera'
      ? { capture: 'environment' }
      : { multiple: limit > 1 }),
  });
  const photos: Phone.PickedPhoto[] = [];
  for (const file of files.slice(0, limit)) photos.push(await toPhoto(file));
  return { photos, leftOut: files.length - photos.length };
};

export const pickLogo: typeof Phone.pickLogo = async () => {
  const [file] = await chooseFiles({ accept: 'image/*' });
  if (!file) return null;
  return fitLogo(async edge =>
    (await draw(file, edge, 'transparent')).toDataURL('image/png'),
  );
};

// A file input hands over to the system's camera, so the page has no permission to lose or restore.
export const isCameraDenied: typeof Phone.isCameraDenied = async () => false;
export const openSystemSettings: typeof Phone.openSystemSettings =
  async () => {};

async function toPhoto(file: File): Promise<Phone.PickedPhoto> {
  // JPEG has no transparency, and would turn it black.
  const canvas = await draw(file, LIMITS.photoEdge, 'white');
  const jpeg = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', LIMITS.photoQualityPct / 100),
  );
  if (!jpeg) throw new Error(UNREADABLE_PICTURE);
  const { width, height } = canvas;
  return { uri: URL.createObjectURL(jpeg), width, height };
}

async function draw(
  file: File,
  edge: number,
  ground: string,
): Promise<HTMLCanvasElement> {
  const image = await decode(file);
  const scale = Math.min(1, edge / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error(UNREADABLE_PICTURE);
  context.fillStyle = ground;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

async function decode(file: File): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await image.decode();
    return image;
  } catch (cause) {
    throw new Error(UNREADABLE_PICTURE, { cause });
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
